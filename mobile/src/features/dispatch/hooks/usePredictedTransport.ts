import type { Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import { predictTransport } from "@tallyway/domain/reports/pendingReports";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import { useCallback, useMemo, useState } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { useLicenceFlags, useProfile } from "../../../store/sessionStore";
import { watchStops } from "../api/pendingReportQueries";
import { usePendingReports } from "../pendingReportsStore";

/** Returns the stops in order, or null unless they are those that `transport` lists. */
function useStops({ id, stop_ids: stopIds }: Transport, isEnabled: boolean): Stop[] | null {
  const subscribe = useCallback((listener: WatchListener<Stop[]>) => watchStops(id, listener), [id]);
  const { data } = useSubscription(isEnabled ? subscribe : null);
  return useMemo(() => {
    const stops = stopIds.flatMap((stopId) => data?.find((stop) => stop.id === stopId) ?? []);
    return stops.length === stopIds.length ? stops : null;
  }, [data, stopIds]);
}

/** Applies the stored reports that the server has yet to process, so that a dispatcher does not wait for a trigger. */
export function usePredictedTransport(transport: Transport): Transport {
  const isDispatcher = useProfile().role === "dispatcher";
  const flags = useLicenceFlags(transport.principal_id);
  const stops = useStops(transport, isDispatcher && transport.is_open && transport.driver_id !== null);
  const reports = usePendingReports(transport.id);
  const predictedTransport = useMemo(
    () =>
      stops && flags
        ? predictTransport(transport, stops, reports, { flags, now: new Date().toISOString() })
        : transport,
    [flags, reports, stops, transport],
  );

  // Processed reports disappear before their transport renders, so the prediction lasts until that changes.
  const [retained, setRetained] = useState({ transport, predictedTransport, documentIds: [] as string[] });
  const documentIds = reports.flatMap(listReportDocuments).map(({ id }) => id);
  if (predictedTransport !== transport && documentIds.some((id) => !retained.documentIds.includes(id)))
    setRetained({ transport, predictedTransport, documentIds });
  return retained.transport === transport ? retained.predictedTransport : predictedTransport;
}
