import type { IncidentType } from "@tallyway/domain/model/reports";
import type { StopFailureReason } from "@tallyway/domain/model/stops";
import type { WebhookBody } from "@tallyway/domain/webhooks/webhookSchemas";
import { getEstimatedArrival, isTestMessage, listRemarks } from "./describeMessage";
import { convertToPrintableAscii, joinValues, splitText, splitTimestamp, type Envelope } from "./envelope";

const MAX_REFERENCE_LENGTH = 35;
const MAX_FTX_COUNT = 9;

/** A status event from code list 9011, and a reason from 9013. */
type Status = [event: string, reason?: string];

const STATUS_BY_TYPE: Partial<Record<WebhookBody["type"], Status>> = {
  accepted: ["6"],
  rejected: ["7", "3"],
  cancelled: ["7", "21"],
  arrived: ["1"],
  loaded: ["48"],
  pickup: ["13"],
  delivery: ["21"],
  departed: ["24"],
  position: ["31"],
  eta_changed: ["31"],
  test: ["31"],
  stop_reopened: ["76", "38"],
  proof_uploaded: ["41"],
};
const STATUS_BY_INCIDENT_TYPE: Partial<Record<IncidentType, Status>> = { damage: ["18"], delay: ["20"] };
const REASON_BY_STOP_FAILURE: Record<StopFailureReason, string> = {
  closed: "7",
  refused: "49",
  address_not_found: "30",
  goods_not_ready: "43",
  other: "6",
};

function getStatus(message: WebhookBody): Status | undefined {
  if (message.type === "completed") {
    if (message.outcome === "failed") return ["23"];
    return message.outcome === "full" ? ["14"] : ["14", "19"];
  }
  if (message.type === "incident") {
    const { incident_type, stop_failure_reason, stop_kind } = message;
    const failureEvent = stop_kind === "pickup" ? "55" : "56";
    if (stop_failure_reason) return [failureEvent, REASON_BY_STOP_FAILURE[stop_failure_reason]];
    return incident_type === "refused" ? [failureEvent] : STATUS_BY_INCIDENT_TYPE[incident_type];
  }
  const status = STATUS_BY_TYPE[message.type];
  return status && message.qty_changes.length > 0 ? [status[0], "19"] : status;
}

/** An element is a value or its components. Values must be printable ASCII. */
function writeSegment(tag: string, ...elements: (string | string[])[]): string {
  const escapeValue = (value: string): string => value.replace(/[?:+']/g, "?$&");
  const values = elements.map((element) => joinValues([element].flat().map(escapeValue), ":"));
  return `${joinValues([tag, ...values], "+")}'`;
}

function formatReference(value: string): string {
  return convertToPrintableAscii(value).slice(0, MAX_REFERENCE_LENGTH);
}

function writeReference(qualifier: string, value: string | null): string[] {
  return value ? [writeSegment("RFF", [qualifier, formatReference(value)])] : [];
}

function writeDateTime(qualifier: string, timestamp: string | null): string[] {
  if (timestamp === null) return [];
  const { date, time } = splitTimestamp(timestamp);
  return [writeSegment("DTM", [qualifier, `${date}${time}+00`, "303"])];
}

function writeRemarks(message: WebhookBody): string[] {
  return listRemarks(message)
    .flatMap((remark) => splitText(convertToPrintableAscii(remark), 5 * 70))
    .slice(0, MAX_FTX_COUNT)
    .map((text) => writeSegment("FTX", "AAI", "", "", splitText(text, 70)));
}

function writeStopLocation({ stop_kind, stop_seq, stop_external_id }: WebhookBody): string[] {
  if (stop_kind === null) return [];
  const name = convertToPrintableAscii(stop_external_id ?? "").slice(0, 70);
  return [writeSegment("LOC", stop_kind === "pickup" ? "9" : "7", [String(stop_seq), "", "", name])];
}

export function canWriteIftsta(message: WebhookBody): boolean {
  return getStatus(message) !== undefined;
}

/** Writes `message` as an interchange with one IFTSTA D.96A message. */
export function writeIftsta(message: WebhookBody, envelope: Envelope): string {
  const [event, reason = ""] = getStatus(message) ?? [];
  if (!event) throw new Error(`Message type ${message.type} has no IFTSTA status`);
  const controlReference = String(envelope.controlNumber);
  const segments = [
    writeSegment("UNH", "1", ["IFTSTA", "D", "96A", "UN"]),
    writeSegment("BGM", "77", formatReference(message.id.replaceAll("-", "")), "9"),
    ...writeDateTime("137", envelope.createdAt),
    ...(envelope.carrierCode ? [writeSegment("NAD", "CA", envelope.carrierCode)] : []),
    writeSegment("CNI", "1", formatReference(message.external_id ?? message.reference)),
    writeSegment("STS", "1", event, reason),
    ...writeReference("CU", message.reference),
    ...writeReference("AGJ", String(message.sequence_number)),
    ...writeDateTime("334", message.occurred_at),
    ...writeDateTime("132", getEstimatedArrival(message)),
    ...writeRemarks(message),
    ...writeStopLocation(message),
  ];
  const { date, time } = splitTimestamp(envelope.createdAt);
  const header = [
    ["UNOC", "3"],
    envelope.senderId,
    envelope.receiverId,
    [date.slice(2), time],
    controlReference,
  ];
  const testIndicator = isTestMessage(message) ? ["", "", "", "", "", "1"] : [];
  return [
    "UNA:+.? '",
    writeSegment("UNB", ...header, ...testIndicator),
    ...segments,
    writeSegment("UNT", String(segments.length + 1), "1"),
    writeSegment("UNZ", "1", controlReference),
  ].join("");
}
