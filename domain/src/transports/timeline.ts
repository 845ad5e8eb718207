import type {
  Attachment,
  EventType,
  Incident,
  Proof,
  QuantityChange,
  ReportDocument,
  TransportEvent,
} from "../model/reports";
import type { Line, Stop } from "../model/stops";
import type { TransportBundle } from "../model/transports";

/** Timelines show minutes, so a device clock that is ahead by less than this is not marked. */
const CLOCK_TOLERANCE_MS = 60_000;

/** The sentence that `buildReportDocuments` puts before the note of an out-of-order event. */
const OUT_OF_ORDER_PREFIX = /^Out of order: stop \d+ before stop (\d+)\. ?/;

/** A dispatcher takes these actions in their own right, not on the driver's behalf. */
const DISPATCHER_EVENT_TYPES: readonly EventType[] = ["accepted", "rejected", "cancelled", "stop_reopened"];

export type TimelineMark =
  "queued" | "on_behalf" | "detected" | "out_of_order" | "no_position" | "clock_ahead";

export interface TimelineQuantityChange extends QuantityChange {
  /** Null when the line has since left the order. */
  line: Line | null;
}

/** An event's stored note, split so that a reader can show its generated English sentence in any language. */
interface EventNote {
  /** What the author typed. */
  note: string | null;
  skippedStopSeq: number | null;
}

type TimelineContent =
  | ({ kind: "event"; document: TransportEvent; quantityChanges: TimelineQuantityChange[] } & EventNote)
  | { kind: "incident"; document: Incident; lines: Line[] }
  | { kind: "proof"; document: Proof };

export type TimelineEntry = TimelineContent & {
  stop: Stop | null;
  attachments: Attachment[];
  marks: TimelineMark[];
};

function parseEventNote({ note, is_out_of_order: isOutOfOrder }: TransportEvent): EventNote {
  const match = isOutOfOrder ? note?.match(OUT_OF_ORDER_PREFIX) : null;
  if (!match) return { note, skippedStopSeq: null };
  return { note: note?.slice(match[0].length) || null, skippedStopSeq: Number(match[1]) };
}

function isClockAhead({ occurred_at, received_at }: ReportDocument): boolean {
  return received_at !== null && Date.parse(occurred_at) - Date.parse(received_at) > CLOCK_TOLERANCE_MS;
}

function listMarks({ kind, document }: TimelineContent): TimelineMark[] {
  const isFromDriver = document.channel !== "dispatcher" && document.channel !== "integration";
  const isDispatcherAction = kind === "event" && DISPATCHER_EVENT_TYPES.includes(document.type);
  const marks: (TimelineMark | false)[] = [
    document.received_at === null && "queued",
    document.channel === "dispatcher" && !isDispatcherAction && "on_behalf",
    kind === "event" && document.is_detected && "detected",
    kind === "event" && document.is_out_of_order && "out_of_order",
    isFromDriver && document.lat === null && "no_position",
    isClockAhead(document) && "clock_ahead",
  ];
  return marks.filter((mark) => mark !== false);
}

/** Position of a document within its report: corrections, then the event or incident, then the proof. */
function getReportIndex({ kind, document }: TimelineContent): number {
  if (kind === "proof") return 2;
  return document.type === "deviation" ? 0 : 1;
}

function compareContents(left: TimelineContent, right: TimelineContent): number {
  return (
    Date.parse(left.document.occurred_at) - Date.parse(right.document.occurred_at) ||
    left.document.client_seq - right.document.client_seq ||
    getReportIndex(left) - getReportIndex(right)
  );
}

/** Lists the events, incidents and proofs of `bundle`, oldest first. Refused documents are left out. */
export function buildTimeline(bundle: TransportBundle): TimelineEntry[] {
  const stopsById = new Map<string | null, Stop>(bundle.stops.map((stop) => [stop.id, stop]));
  const linesById = new Map(bundle.lines.map((line) => [line.id, line]));
  const attachmentsByOwnerId = new Map<string, Attachment[]>();
  for (const attachment of [...bundle.attachments].sort(
    (left, right) => left.created_at.localeCompare(right.created_at) || left.seq - right.seq,
  )) {
    const { owner_id: ownerId } = attachment;
    attachmentsByOwnerId.set(ownerId, [...(attachmentsByOwnerId.get(ownerId) ?? []), attachment]);
  }

  const contents: TimelineContent[] = [
    ...bundle.events.map((document) => ({
      kind: "event" as const,
      document,
      ...parseEventNote(document),
      quantityChanges: document.qty_changes.map((change) => ({
        ...change,
        line: linesById.get(change.line_id) ?? null,
      })),
    })),
    ...bundle.incidents.map((document) => ({
      kind: "incident" as const,
      document,
      lines: document.line_ids.flatMap((lineId) => linesById.get(lineId) ?? []),
    })),
    ...bundle.proofs.map((document) => ({ kind: "proof" as const, document })),
  ];
  return contents
    .filter(({ document }) => document.failure_reason === null)
    .sort(compareContents)
    .map((content) => ({
      ...content,
      stop: stopsById.get(content.document.stop_id) ?? null,
      attachments: attachmentsByOwnerId.get(content.document.id) ?? [],
      marks: listMarks(content),
    }));
}
