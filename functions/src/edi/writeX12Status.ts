import type { IncidentType } from "@tallyway/domain/model/reports";
import type { StopFailureReason } from "@tallyway/domain/model/stops";
import type { WebhookBody } from "@tallyway/domain/webhooks/webhookSchemas";
import { getEstimatedArrival, isTestMessage, listRemarks } from "./describeMessage";
import { convertToPrintableAscii, joinValues, splitText, splitTimestamp, type Envelope } from "./envelope";

const MAX_REFERENCE_LENGTH = 30;
const MAX_K1_COUNT = 10;
const UNKNOWN_CARRIER_CODE = "ZZZZ";

type Segment = string[];

const STATUS_BY_TYPE: Partial<Record<WebhookBody["type"], [atPickup: string, atDelivery: string]>> = {
  arrived: ["X3", "X1"],
  loaded: ["CP", "CP"],
  pickup: ["CP", "CP"],
  departed: ["AF", "CD"],
  delivery: ["D1", "D1"],
  cancelled: ["CA", "CA"],
  position: ["X6", "X6"],
  test: ["X6", "X6"],
};
const STATUS_BY_INCIDENT_TYPE: Partial<Record<IncidentType, string>> = {
  damage: "A9",
  delay: "SD",
  refused: "A7",
};
const REASON_BY_STOP_FAILURE: Record<StopFailureReason, string> = {
  closed: "B1",
  refused: "BS",
  address_not_found: "A2",
  goods_not_ready: "AM",
  other: "BG",
};
const RESPONSE_BY_TYPE: Partial<Record<WebhookBody["type"], string>> = { accepted: "A", rejected: "D" };

/** X12 has no escape character, so a separator in a value becomes a space. */
function formatText(text: string): string {
  return convertToPrintableAscii(text)
    .replace(/[*~>^]/g, " ")
    .trim();
}

function formatReference(text: string): string {
  return formatText(text).slice(0, MAX_REFERENCE_LENGTH);
}

function getStatusCode(message: WebhookBody): string | undefined {
  if (message.type !== "incident")
    return STATUS_BY_TYPE[message.type]?.[message.stop_kind === "pickup" ? 0 : 1];
  const isFailedStop = message.stop_failure_reason !== null && message.incident_type !== "refused";
  return isFailedStop ? "AP" : STATUS_BY_INCIDENT_TYPE[message.incident_type];
}

function getReasonCode(message: WebhookBody): string {
  return message.type === "incident" ? REASON_BY_STOP_FAILURE[message.stop_failure_reason ?? "other"] : "NS";
}

/** Formats the magnitude of `degrees` as DDDMMSS. */
function formatCoordinate(degrees: number): string {
  const seconds = Math.round(Math.abs(degrees) * 3600);
  const digits = Math.floor(seconds / 3600) * 10_000 + (Math.floor(seconds / 60) % 60) * 100 + (seconds % 60);
  return String(digits).padStart(7, "0");
}

function buildPositionSegments({ lat, lng }: WebhookBody): Segment[] {
  if (lat === null || lng === null) return [];
  return [
    [
      "MS1",
      "",
      "",
      "",
      formatCoordinate(lng),
      formatCoordinate(lat),
      lng < 0 ? "W" : "E",
      lat < 0 ? "S" : "N",
    ],
  ];
}

function buildStatusSegments(message: WebhookBody): Segment[] {
  const buildStatus = (code: string, timestamp: string): Segment => {
    const { date, time } = splitTimestamp(timestamp);
    return ["AT7", code, getReasonCode(message), "", "", date, time, "UT"];
  };
  const code = getStatusCode(message);
  // AG is the estimated delivery; release 4010 has no code for an estimated pickup.
  const estimatedDelivery = message.stop_kind === "pickup" ? null : getEstimatedArrival(message);
  return [
    ...(code ? [buildStatus(code, message.occurred_at), ...buildPositionSegments(message)] : []),
    ...(estimatedDelivery ? [buildStatus("AG", estimatedDelivery)] : []),
  ];
}

function buildRemarkSegments(message: WebhookBody): Segment[] {
  return listRemarks(message)
    .flatMap((remark) => splitText(formatText(remark), 2 * 30))
    .slice(0, MAX_K1_COUNT)
    .map((text) => ["K1", ...splitText(text, 30)]);
}

function buildTransactionSet(
  message: WebhookBody,
  carrierCode: string,
): { setId: string; groupId: string; body: Segment[] } {
  const shipmentId = formatReference(message.external_id ?? message.reference);
  const responseCode = RESPONSE_BY_TYPE[message.type];
  if (responseCode) {
    const response = ["B1", carrierCode, shipmentId, splitTimestamp(message.occurred_at).date, responseCode];
    return { setId: "990", groupId: "GF", body: [response, ...buildRemarkSegments(message)] };
  }
  const body = [
    ["B10", formatReference(message.reference), shipmentId, carrierCode],
    ["LX", "1"],
    ...buildStatusSegments(message),
    ...(message.stop_seq === null ? [] : [["L11", String(message.stop_seq), "QN"]]),
    ...buildRemarkSegments(message),
  ];
  return { setId: "214", groupId: "QM", body };
}

export function canWriteX12Status(message: WebhookBody): boolean {
  return message.type in RESPONSE_BY_TYPE || buildStatusSegments(message).length > 0;
}

/** Writes `message` as a 004010 interchange: a 990 for `accepted` and `rejected`, otherwise a 214. */
export function writeX12Status(message: WebhookBody, envelope: Envelope): string {
  if (!canWriteX12Status(message)) throw new Error(`Message type ${message.type} has no X12 status`);
  const { senderId, receiverId, carrierCode } = envelope;
  const { setId, groupId, body } = buildTransactionSet(message, carrierCode ?? UNKNOWN_CARRIER_CODE);
  const { date, time } = splitTimestamp(envelope.createdAt);
  const groupNumber = String(envelope.controlNumber);
  const interchangeNumber = groupNumber.padStart(9, "0");
  const noCredential = ["00", " ".repeat(10)];
  const parties = ["ZZ", senderId.padEnd(15), "ZZ", receiverId.padEnd(15)];
  const control = ["U", "00401", interchangeNumber, "0", isTestMessage(message) ? "T" : "P", ">"];
  const segments = [
    ["ISA", ...noCredential, ...noCredential, ...parties, date.slice(2), time, ...control],
    ["GS", groupId, senderId, receiverId, date, time, groupNumber, "X", "004010"],
    ["ST", setId, "0001"],
    ...body,
    ["SE", String(body.length + 2), "0001"],
    ["GE", "1", groupNumber],
    ["IEA", "1", interchangeNumber],
  ];
  return segments.map((segment) => `${joinValues(segment, "*")}~`).join("");
}
