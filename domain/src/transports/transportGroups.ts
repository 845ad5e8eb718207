import type { Transport } from "../model/transports";

export const TRANSPORT_GROUPS = ["today", "upcoming", "done"] as const;
export type TransportGroup = (typeof TRANSPORT_GROUPS)[number];

/** Returns the change that the assigned driver has not opened yet. */
export function getUnseenChange(
  transport: Pick<Transport, "revision" | "seen_revision" | "last_change">,
): Transport["last_change"] {
  return transport.revision > transport.seen_revision ? transport.last_change : null;
}

function getTransportGroup(transport: Transport, endOfToday: string): TransportGroup {
  // A cancellation stays in view until it is opened, or the driver would set off for it.
  if (!transport.is_open) return getUnseenChange(transport) === "cancelled" ? "today" : "done";
  return transport.status === "in_progress" || transport.scheduled_at <= endOfToday ? "today" : "upcoming";
}

function getUrgencyRank(transport: Transport): number {
  if (!transport.is_open) return 0;
  const isAtStop = transport.free_waiting_ends_at !== null;
  if (isAtStop) return 1;
  return transport.status === "in_progress" ? 2 : 3;
}

function getDueTime(transport: Transport): string {
  return transport.next_stop_window_from ?? transport.next_stop_window_to ?? transport.scheduled_at;
}

function compareByUrgency(left: Transport, right: Transport): number {
  return (
    getUrgencyRank(left) - getUrgencyRank(right) ||
    getDueTime(left).localeCompare(getDueTime(right)) ||
    left.reference.localeCompare(right.reference)
  );
}

/**
 * Groups a driver's transports. `today` also holds overdue and running ones, most urgent first;
 * `done` is newest first. `endOfToday` is the last instant of the viewer's calendar day.
 */
export function groupTransports(
  transports: readonly Transport[],
  endOfToday: string,
): Record<TransportGroup, Transport[]> {
  const groups: Record<TransportGroup, Transport[]> = { today: [], upcoming: [], done: [] };
  for (const transport of transports) groups[getTransportGroup(transport, endOfToday)].push(transport);
  groups.today.sort(compareByUrgency);
  groups.upcoming.sort(compareByUrgency);
  groups.done.sort((left, right) => (right.closed_at ?? "").localeCompare(left.closed_at ?? ""));
  return groups;
}
