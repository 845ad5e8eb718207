import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useNow } from "../../../components/useNow";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { idParamSchema, parseBoardFilters, type BoardFilters } from "../boardFilters";
import { buildBoardQueries } from "../boardQuery";
import { buildBoardRows, type BoardRowData } from "../boardRows";
import { startPendingReports } from "../pendingReportsStore";
import { getQueryHorizon } from "../queryHorizon";
import { useAttention, type Attention } from "./useAttention";
import { usePagedTransports, type PagedTransports } from "./usePagedTransports";
import { useStaffScope } from "./useStaffScope";

const CLOCK_INTERVAL_MS = 30_000;

export interface Board {
  filters: BoardFilters;
  /** Changes exactly when `filters` do. */
  listKey: string;
  /** The transport that is open beside the list. */
  selectedId: string | undefined;
  isDispatcher: boolean;
  page: PagedTransports;
  rows: BoardRowData[];
  attention: Attention;
}

export function useBoard(): Board {
  const params = useRouteParams("Board");
  const scope = useStaffScope();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isFocused = useIsFocused();
  const isDispatcher = scope.role === "dispatcher";
  const filters = parseBoardFilters(params, scope.role);
  const listKey = JSON.stringify(filters);
  const page = usePagedTransports(listKey, buildBoardQueries(scope, filters, getQueryHorizon(now)));

  // These queries start after the first rows, so that they do not compete with them.
  const [hasShownRows, setHasShownRows] = useState(false);
  if (!hasShownRows && page.status !== "loading") setHasShownRows(true);
  const isWatchingCarrier = isDispatcher && hasShownRows && isFocused;
  const attention = useAttention(now, isWatchingCarrier);
  useEffect(
    () => (isWatchingCarrier ? startPendingReports(scope.carrier_id) : undefined),
    [isWatchingCarrier, scope.carrier_id],
  );

  const { view } = filters;
  const rows = useMemo(
    () =>
      isDispatcher
        ? buildBoardRows(view, page.transports, attention.stalePositions, now)
        : page.transports.map((transport) => ({ transport, attentionItems: [] })),
    [attention.stalePositions, isDispatcher, now, page.transports, view],
  );
  return {
    filters,
    listKey,
    selectedId: idParamSchema.parse(params?.selected),
    isDispatcher,
    page,
    rows,
    attention,
  };
}
