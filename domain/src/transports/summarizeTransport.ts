import type { Stop } from "../model/stops";
import { figureKeySchema, type FigureKey, type Transport, type TransportCore } from "../model/transports";
import { listUnhandledAttentionItems, pruneHandledAttention } from "./attention";
import { buildSearchKeys, normalizeReference } from "./searchKeys";
import { getNextStop, isOpenStatus, isProofMissing, isStopFinished } from "./stopProgress";
import { getFreeWaitingEnd, getWaitingTime } from "./waitingTime";

function getEarliestTime(times: readonly (string | null)[]): string | null {
  return times.filter((time) => time !== null).sort()[0] ?? null;
}

/** Returns null when the stop has no `window_to` or was not reached. */
export function isStopOnTime(stop: Stop): boolean | null {
  const reachedAt = stop.arrived_at ?? stop.handover_at;
  return reachedAt === null || stop.window_to === null ? null : reachedAt <= stop.window_to;
}

/** Recomputes every derived field of a transport. `stops` is complete and in `seq` order. */
export function summarizeTransport(core: TransportCore, stops: readonly Stop[]): Transport {
  const isOpen = isOpenStatus(core.status);
  const nextStop = isOpen ? getNextStop(stops) : null;
  const onTimeResults = stops.map(isStopOnTime).filter((result) => result !== null);
  const waitingTimes = stops
    .map((stop) => getWaitingTime(stop, core.updated_at))
    .filter((time) => time !== null);
  const endedWaitingTimes = waitingTimes.filter((time) => !time.is_running);
  const runningWaitingTimes = waitingTimes.filter((time) => isOpen && time.is_running);
  const unreachedStops = stops.filter((stop) => isOpen && stop.status === "open");

  const transport = {
    ...core,
    is_open: isOpen,
    reference_key: normalizeReference(core.reference),
    search_keys: buildSearchKeys([core.reference, ...stops.flatMap((stop) => stop.customer_reference ?? [])]),
    stop_ids: stops.map((stop) => stop.id),
    origin: stops[0]?.address ?? "",
    destination: stops.at(-1)?.address ?? "",
    scheduled_at: getEarliestTime(stops.map((stop) => stop.window_from ?? stop.window_to)) ?? core.created_at,
    next_stop_id: nextStop?.id ?? null,
    next_stop_window_from: nextStop?.window_from ?? null,
    next_stop_window_to: nextStop?.window_to ?? null,
    next_stop_time_zone: nextStop?.time_zone ?? null,
    overdue_at: getEarliestTime(unreachedStops.map((stop) => stop.window_to)),
    free_waiting_ends_at: getEarliestTime(
      runningWaitingTimes.map((time) => getFreeWaitingEnd(time, core.free_waiting_minutes)),
    ),
    stop_count: stops.length,
    finished_stop_count: stops.filter(isStopFinished).length,
    deviation_count: stops.reduce((total, stop) => total + stop.deviation_count, 0),
    proof_missing_count: stops.filter(isProofMissing).length,
    proof_missing_stop_id: stops.find(isProofMissing)?.id ?? null,
    timed_stop_count: onTimeResults.length,
    on_time_stop_count: onTimeResults.filter(Boolean).length,
    waited_stop_count: endedWaitingTimes.length,
    waiting_minutes: endedWaitingTimes.reduce((total, time) => total + time.minutes, 0),
  };
  const attentionItems = listUnhandledAttentionItems(transport);
  const isInFigure: Record<FigureKey, boolean> = {
    late: transport.on_time_stop_count < transport.timed_stop_count,
    not_in_full: core.status === "completed" && core.outcome !== "full",
    incidents: core.incident_count > 0,
    waiting: transport.waiting_minutes > 0,
  };
  return {
    ...transport,
    handled_attention: pruneHandledAttention(transport),
    attention_kinds: attentionItems.map((item) => item.kind),
    figure_keys: figureKeySchema.options.filter((key) => isInFigure[key]),
  };
}
