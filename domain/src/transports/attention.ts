import * as z from "zod";
import type { Transport } from "../model/transports";

/** `position_stale` depends on `latestPositions`, so `listAttentionItems` does not produce it. */
export const attentionKindSchema = z.enum([
  "failed_reports",
  "open_incidents",
  "overdue",
  "waiting_exceeded",
  "unassigned",
  "not_accepted",
  "proof_missing",
  "deviations",
  "change_unseen",
  "duplicate",
  "position_stale",
]);
export type AttentionKind = z.infer<typeof attentionKindSchema>;

export interface AttentionItem {
  kind: AttentionKind;
  /** The item needs attention from this time on, which can be in the future. */
  due_at: string;
  /** Identifies the cause; a handled item returns when its fingerprint changes. */
  fingerprint: string;
}

type AttentionSource = Omit<Transport, "attention_kinds" | "figure_keys">;

/** The kinds that become due by the passing of time, without a write. */
const TIMED_KINDS: readonly AttentionKind[] = ["overdue", "waiting_exceeded"];

/** Lists the attention items of `transport`, handled or not, most urgent kind first. */
export function listAttentionItems(transport: AttentionSource): AttentionItem[] {
  const { is_open: isOpen, driver_id: driverId } = transport;
  const buildItem = (
    kind: AttentionKind,
    cause: string | number | false | null,
    dueAt?: string | null,
  ): AttentionItem[] =>
    cause ? [{ kind, fingerprint: String(cause), due_at: dueAt ?? transport.created_at }] : [];
  const isChangeUnseen =
    driverId !== null &&
    transport.revision > transport.seen_revision &&
    ["accepted", "in_progress", "cancelled"].includes(transport.status);
  return [
    ...buildItem("failed_reports", transport.failed_report_count),
    ...buildItem("open_incidents", transport.open_incident_count > 0 && transport.incident_count),
    ...buildItem("overdue", transport.overdue_at, transport.overdue_at),
    ...buildItem("waiting_exceeded", transport.free_waiting_ends_at, transport.free_waiting_ends_at),
    ...buildItem("unassigned", isOpen && driverId === null && "unassigned"),
    ...buildItem("not_accepted", transport.status === "requested" && driverId),
    ...buildItem("proof_missing", isOpen && transport.proof_missing_count),
    ...buildItem("deviations", transport.deviation_count),
    ...buildItem("change_unseen", isChangeUnseen && transport.revision),
    ...buildItem("duplicate", isOpen && transport.duplicate_of),
  ];
}

export function listUnhandledAttentionItems(transport: AttentionSource): AttentionItem[] {
  return listAttentionItems(transport).filter(
    (item) => transport.handled_attention[item.kind] !== item.fingerprint,
  );
}

/**
 * Lists the unhandled items that are due at `now`, most urgent kind first.
 * `stalePositionAt` is the `recorded_at` of the transport's latest position when that position is stale.
 */
export function listDueAttentionItems(
  transport: AttentionSource,
  now: string,
  stalePositionAt: string | null = null,
): AttentionItem[] {
  const items = listUnhandledAttentionItems(transport).filter(
    (item) => !TIMED_KINDS.includes(item.kind) || item.due_at <= now,
  );
  const hasStalePosition =
    stalePositionAt !== null &&
    transport.status === "in_progress" &&
    transport.handled_attention.position_stale !== stalePositionAt;
  return hasStalePosition
    ? [...items, { kind: "position_stale", fingerprint: stalePositionAt, due_at: stalePositionAt }]
    : items;
}

/** Drops the handled marks whose cause is gone, so that the same fingerprint raises the item again later. */
export function pruneHandledAttention(transport: AttentionSource): Transport["handled_attention"] {
  const items = listAttentionItems(transport);
  return Object.fromEntries(
    Object.entries(transport.handled_attention).filter(
      ([kind, fingerprint]) =>
        kind === "position_stale" ||
        items.some((item) => item.kind === kind && item.fingerprint === fingerprint),
    ),
  );
}
