import type { Transport, TransportBundle } from "@tallyway/domain/model/transports";
import { isPromptPending } from "@tallyway/domain/positions/stopPrompts";
import {
  getUnseenChange,
  groupTransports,
  TRANSPORT_GROUPS,
  type TransportGroup,
} from "@tallyway/domain/transports/transportGroups";
import { endOfDay } from "date-fns/endOfDay";
import { isSameDay } from "date-fns/isSameDay";
import { useMemo } from "react";
import { useLocationStore } from "../../../store/locationStore";
import { useProfile } from "../../../store/sessionStore";
import { applySeenRevision, useSeenRevisions } from "../seenRevisionStore";

export interface TransportOverview {
  sections: { key: TransportGroup; data: Transport[] }[];
  /** The transport with a detected arrival, else the most urgent open one. */
  currentBundle: TransportBundle | null;
  changedTransports: Transport[];
  remainingStopCount: number;
  requestedCount: number;
  completedTodayCount: number;
}

export function useTransportOverview(bundles: readonly TransportBundle[], now: string): TransportOverview {
  const seenRevisions = useSeenRevisions(useProfile().id);
  const detectedTransportId = useLocationStore(
    ({ trackers }) =>
      bundles.find((bundle) =>
        trackers[bundle.transport.id]?.prompts.some(
          (prompt) => prompt.type === "arrived" && isPromptPending(prompt, bundle),
        ),
      )?.transport.id,
  );
  const endOfToday = endOfDay(now).toISOString();

  return useMemo(() => {
    const groups = groupTransports(
      bundles.map(({ transport }) => applySeenRevision(transport, seenRevisions)),
      endOfToday,
    );
    const pendingTransports = [...groups.today, ...groups.upcoming];
    const transport =
      pendingTransports.find(({ id }) => id === detectedTransportId) ??
      pendingTransports.find((candidate) => candidate.is_open);
    const bundle = bundles.find((candidate) => candidate.transport.id === transport?.id);
    return {
      sections: TRANSPORT_GROUPS.map((key) => ({ key, data: groups[key] })).filter(
        ({ data }) => data.length > 0,
      ),
      currentBundle: bundle && transport ? { ...bundle, transport } : null,
      changedTransports: pendingTransports.filter(getUnseenChange),
      remainingStopCount: groups.today
        .filter((candidate) => candidate.is_open)
        .reduce((total, { stop_count, finished_stop_count }) => total + stop_count - finished_stop_count, 0),
      requestedCount: pendingTransports.filter(({ status }) => status === "requested").length,
      completedTodayCount: groups.done.filter(
        ({ status, closed_at }) =>
          status === "completed" && closed_at !== null && isSameDay(closed_at, endOfToday),
      ).length,
    };
  }, [bundles, seenRevisions, detectedTransportId, endOfToday]);
}
