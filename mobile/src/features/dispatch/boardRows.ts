import type { Transport } from "@tallyway/domain/model/transports";
import {
  attentionKindSchema,
  listAttentionItems,
  listDueAttentionItems,
  type AttentionItem,
} from "@tallyway/domain/transports/attention";
import { isAttentionView, type AttentionTopic, type BoardView } from "./boardFilters";
import type { Attention } from "./hooks/useAttention";
import type { StalePosition } from "./hooks/useStalePositions";

export interface BoardRowData {
  transport: Transport;
  /** Most urgent first. In the view of one kind, only that kind. */
  attentionItems: AttentionItem[];
}

function getUrgencyRank({ attentionItems }: BoardRowData): number {
  return attentionKindSchema.options.findIndex((kind) => kind === attentionItems[0]?.kind);
}

/** Joins the queried `transports` with their attention items. An attention view keeps due rows, most urgent first. */
export function buildBoardRows(
  view: BoardView,
  transports: readonly Transport[],
  stalePositions: readonly StalePosition[],
  now: string,
): BoardRowData[] {
  const staleTimes = new Map(stalePositions.map(({ transport, recordedAt }) => [transport.id, recordedAt]));
  const listItems = (transport: Transport): AttentionItem[] =>
    listDueAttentionItems(transport, now, staleTimes.get(transport.id));
  if (!isAttentionView(view))
    return transports.map((transport) => ({ transport, attentionItems: listItems(transport) }));

  const candidates = [...transports, ...stalePositions.map(({ transport }) => transport)];
  return [...new Map(candidates.map((transport) => [transport.id, transport])).values()]
    .map((transport) => ({
      transport,
      attentionItems: listItems(transport).filter((item) => view === "attention" || item.kind === view),
    }))
    .filter((row) => row.attentionItems.length > 0)
    .sort((left, right) => getUrgencyRank(left) - getUrgencyRank(right));
}

/** Drops the items whose cause is gone in `predictedTransport`, so that none contradicts the status beside it. */
export function listUnresolvedItems(items: AttentionItem[], predictedTransport: Transport): AttentionItem[] {
  if (items.length === 0) return items;
  const fingerprints = new Map(
    listAttentionItems(predictedTransport).map((item) => [item.kind, item.fingerprint]),
  );
  return items.filter(
    ({ kind, fingerprint }) => kind === "position_stale" || fingerprints.get(kind) === fingerprint,
  );
}

export type GeneralAttention = Pick<Attention, "failedScans" | "unreadChats" | "pendingUsers">;

/** Returns the items without a transport row that `view` lists, or null when there are none. */
export function getGeneralAttention(view: BoardView, attention: GeneralAttention): GeneralAttention | null {
  const selectItems = <T>(topic: AttentionTopic, items: T[]): T[] =>
    view === "attention" || view === topic ? items : [];
  const lists = {
    failedScans: selectItems("failed_reports", attention.failedScans),
    unreadChats: selectItems("unread_chats", attention.unreadChats),
    pendingUsers: selectItems("pending_users", attention.pendingUsers),
  };
  return Object.values(lists).some((items) => items.length > 0) ? lists : null;
}
