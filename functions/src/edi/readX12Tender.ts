import { LIMITS } from "@tallyway/domain/limits";
import type { StopKind } from "@tallyway/domain/model/stops";
import type { LineRequest } from "@tallyway/domain/transports/transportRequest";
import type { OrderBody } from "../integration/orderBody";
import type { OrderBatch } from "../integration/orderCandidates";
import { joinNotes } from "./notes";
import { parseX12 } from "./parseX12";
import {
  buildLine,
  convertMeasure,
  CUBIC_METERS_PER_CUBIC_FOOT,
  KILOGRAMS_PER_POUND,
  parseNumber,
  type Measures,
} from "./quantities";
import { readInterchange, type EdiOrder, type EdiStop } from "./readInterchange";
import {
  filterSegments,
  findSegment,
  getValue,
  joinText,
  mapCode,
  SegmentError,
  splitGroups,
  type Segment,
  type SegmentGroup,
} from "./segments";
import { listTenderNotes } from "./x12Notes";
import { readStopWindow } from "./x12Times";

/** Element 353. */
const IS_CANCELLATION_BY_PURPOSE = {
  "00": false,
  "04": false,
  "05": false,
  "07": false,
  "01": true,
  "03": true,
};
/** Element 163. */
const KIND_BY_STOP_REASON: Record<string, StopKind> = {
  LD: "pickup",
  CL: "pickup",
  PL: "pickup",
  UL: "delivery",
  CU: "delivery",
  PU: "delivery",
};
const HEADER_PARTY_CODES: Record<StopKind, string[]> = { pickup: ["SF", "SH"], delivery: ["ST", "CN"] };
const KILOGRAMS_BY_UNIT = { K: 1, L: KILOGRAMS_PER_POUND, E: 1000 };
const CUBIC_METERS_BY_UNIT = { X: 1, E: CUBIC_METERS_PER_CUBIC_FOOT, V: 0.001, G: 0.003785411784 };

/** The element positions of each measure's value and unit. */
type MeasureLayout = Record<"count" | "weight" | "volume", [value: number, unit: number]>;
const S5_LAYOUT: MeasureLayout = { weight: [3, 4], count: [5, 6], volume: [7, 8] };
const OID_LAYOUT: MeasureLayout = { count: [5, 4], weight: [7, 6], volume: [9, 8] };
/** AT8 has no unit for its count, and no element has position 0. */
const AT8_LAYOUT: MeasureLayout = { weight: [3, 2], count: [4, 0], volume: [7, 6] };

function readMeasures(segment: Segment | undefined, { count, weight, volume }: MeasureLayout): Measures {
  return {
    count: parseNumber(segment, getValue(segment, count[0])),
    countUnit: getValue(segment, count[1]) === "PL" ? "pallets" : "pcs",
    kilograms: convertMeasure(
      segment,
      getValue(segment, weight[0]),
      getValue(segment, weight[1]),
      KILOGRAMS_BY_UNIT,
    ),
    cubicMeters: convertMeasure(
      segment,
      getValue(segment, volume[0]),
      getValue(segment, volume[1]),
      CUBIC_METERS_BY_UNIT,
    ),
  };
}

function readOrderLine({ header, segments }: SegmentGroup): LineRequest | null {
  const orderNumber = getValue(header, 1) || getValue(header, 2);
  const description = getValue(findSegment(segments, "L5"), 2) || `Order ${orderNumber}`;
  const line =
    buildLine(description, readMeasures(header, OID_LAYOUT)) ??
    buildLine(description, readMeasures(findSegment(segments, "AT8"), AT8_LAYOUT));
  return line && { ...line, external_id: orderNumber || null };
}

/** Returns a line per OID when each has a quantity, otherwise the stop's total, so that no goods are left out. */
function readGoodsLines({ header, segments }: SegmentGroup): LineRequest[] {
  const { leadingSegments, groups: orders } = splitGroups(segments, "OID");
  const orderLines = orders.flatMap((order) => readOrderLine(order) ?? []);
  if (orders.length > 0 && orderLines.length === orders.length) {
    const hasUniqueIds = new Set(orderLines.map((line) => line.external_id)).size === orderLines.length;
    return hasUniqueIds ? orderLines : orderLines.map((line) => ({ ...line, external_id: null }));
  }
  const description = getValue(findSegment(leadingSegments, "L5"), 2) || "Goods";
  const totalLine =
    buildLine(description, readMeasures(header, S5_LAYOUT)) ??
    buildLine(description, readMeasures(findSegment(leadingSegments, "AT8"), AT8_LAYOUT));
  if (!totalLine && orderLines.length > 0)
    throw new SegmentError(header, "Give a quantity or weight on each OID of the stop, or a total on S5");
  return totalLine ? [totalLine] : [];
}

function readLines(stop: SegmentGroup): LineRequest[] {
  const lines = readGoodsLines(stop);
  const pallets = findSegment(stop.segments, "PLD");
  const palletCount = parseNumber(pallets, getValue(pallets, 1));
  return palletCount > 0 && lines.every((line) => line.unit !== "pallets")
    ? [...lines, { description: "Pallets", ordered_qty: palletCount, unit: "pallets" }]
    : lines;
}

function readAddress(segments: readonly Segment[]): string {
  const city = findSegment(segments, "N4");
  const region = joinText([getValue(city, 2), getValue(city, 3)], " ");
  const streetLines = filterSegments(segments, "N3").flatMap((segment) => segment.elements.flat());
  return joinText([...streetLines, getValue(city, 1), region, getValue(city, 4)], ", ");
}

function readStopKind({ header }: SegmentGroup): StopKind {
  return mapCode(header, "stop reason", getValue(header, 2), KIND_BY_STOP_REASON);
}

function readStop(stop: SegmentGroup, headerParty: SegmentGroup | undefined, headerNotes: string[]): EdiStop {
  const { header, segments } = stop;
  const { leadingSegments: stopSegments } = splitGroups(segments, "L5", "OID");
  const party = splitGroups(stopSegments, "N1").groups[0] ?? headerParty;
  const address = readAddress(party?.segments ?? []);
  if (!party || address === "")
    throw new SegmentError(header, "The stop has no address in an N1 loop with N3 or N4");
  const phone = filterSegments(party.segments, "G61").find((segment) => getValue(segment, 3) === "TE");
  return {
    segment: header,
    request: {
      seq: parseNumber(header, getValue(header, 1)),
      kind: readStopKind(stop),
      address,
      company_name: getValue(party.header, 2),
      contact_phone: getValue(phone, 4),
      instructions: joinNotes(header, [...headerNotes, ...listTenderNotes(segments)]),
      customer_reference:
        getValue(findSegment(segments, "OID"), 2) || getValue(findSegment(stopSegments, "L11"), 1),
      ...readStopWindow(stopSegments),
      lines: readLines(stop),
    },
  };
}

function readStops({ header, segments }: SegmentGroup): EdiStop[] {
  const { leadingSegments, groups } = splitGroups(segments, "S5");
  if (groups.length === 0 || groups.length > LIMITS.maxStopsPerTransport)
    throw new SegmentError(
      header,
      `Expected 1 to ${LIMITS.maxStopsPerTransport} S5 stops, found ${groups.length}`,
    );
  const headerParties = splitGroups(leadingSegments, "N1").groups;
  const kinds = groups.map(readStopKind);
  return groups.map((group, index) => {
    const kind = readStopKind(group);
    const [headerParty] = HEADER_PARTY_CODES[kind].flatMap((code) =>
      headerParties.filter((party) => getValue(party.header, 1) === code),
    );
    const isOnlyStopOfKind = kinds.indexOf(kind) === kinds.lastIndexOf(kind);
    const headerNotes = index === 0 ? listTenderNotes(leadingSegments) : [];
    return readStop(group, isOnlyStopOfKind ? headerParty : undefined, headerNotes);
  });
}

function getShipmentId({ segments }: SegmentGroup): string {
  return getValue(findSegment(segments, "B2"), 4);
}

function mapMessage(message: SegmentGroup): EdiOrder {
  const { header, segments } = message;
  mapCode(header, "transaction set", getValue(header, 1), { 204: true });
  const reference = getShipmentId(message);
  if (!reference)
    throw new SegmentError(findSegment(segments, "B2") ?? header, "The tender needs a shipment id in B204");
  const purpose = findSegment(segments, "B2A");
  if (!purpose) throw new SegmentError(header, "The tender has no B2A segment");
  const isCancellation = mapCode(purpose, "purpose", getValue(purpose, 1), IS_CANCELLATION_BY_PURPOSE);
  return { reference, stops: isCancellation ? null : readStops(message) };
}

export function readX12Orders(body: OrderBody): Promise<OrderBatch> {
  return readInterchange(body, {
    headerTag: "ST",
    trailerTag: "SE",
    envelopeTags: ["ISA", "GS", "GE", "IEA"],
    mappedTags: "B2 B2A S5 N1 N3 N4 G61 G62 NTE L11 OID L5 AT8 PLD AT5 MEA N7 M7 LH1 LH2 LH3 LFH".split(" "),
    isTestInterchange: (header) => getValue(header, 15) === "T",
    parseSegments: parseX12,
    getExternalId: getShipmentId,
    mapMessage,
  });
}
