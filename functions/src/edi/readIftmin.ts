import { LIMITS } from "@tallyway/domain/limits";
import type { StopKind } from "@tallyway/domain/model/stops";
import type { LineRequest } from "@tallyway/domain/transports/transportRequest";
import type { OrderBody } from "../integration/orderBody";
import type { OrderBatch } from "../integration/orderCandidates";
import { readFreeText, readGoodsItem, readTotals } from "./iftminGoods";
import { listEquipmentNotes, listHandlingNotes } from "./iftminNotes";
import { readPeriods } from "./iftminTimes";
import { joinNotes } from "./notes";
import { parseEdifact } from "./parseEdifact";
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
import { buildWindow } from "./timeWindows";

/** Code list 3035. The contract party's address is used when the message names no site. */
export const PARTY_QUALIFIERS: Record<StopKind, { sites: string[]; contractParty: string }> = {
  pickup: { sites: ["PW", "SF", "LP"], contractParty: "CZ" },
  delivery: { sites: ["DP", "ST", "UP"], contractParty: "CN" },
};
const INSTRUCTION_SUBJECTS: Record<StopKind, string[]> = {
  pickup: ["AAI", "HAN", "SIN", "LOI"],
  delivery: ["AAI", "HAN", "SIN", "DEL", "DIN"],
};
/** Code list 1225. */
const IS_CANCELLATION_BY_FUNCTION = {
  "": false,
  9: false,
  4: false,
  5: false,
  7: false,
  31: false,
  1: true,
  3: true,
};

interface GoodsItem extends SegmentGroup {
  line: LineRequest;
  parties: SegmentGroup[];
}

interface Instruction {
  message: Segment;
  /** The segments before the first party. */
  headerSegments: Segment[];
  parties: SegmentGroup[];
  goodsItems: GoodsItem[];
  equipment: SegmentGroup[];
}

function selectParties(parties: readonly SegmentGroup[], kind: StopKind): SegmentGroup[] {
  const { sites, contractParty } = PARTY_QUALIFIERS[kind];
  const siteParties = parties.filter(({ header }) => sites.includes(getValue(header, 1)));
  return siteParties.length > 0
    ? siteParties
    : parties.filter(({ header }) => getValue(header, 1) === contractParty);
}

function readAddress(party: Segment): string {
  const locality = joinText([getValue(party, 8), getValue(party, 6)], " ");
  const structuredLines = joinText([...(party.elements[4] ?? []), locality], ", ");
  const lines = structuredLines || joinText(party.elements[2] ?? [], ", ");
  return lines && joinText([lines, getValue(party, 7), getValue(party, 9)], ", ");
}

function readParty({ header, segments }: SegmentGroup, kind: StopKind): EdiStop {
  const phone = filterSegments(segments, "COM").find((segment) =>
    ["TE", "AL"].includes(getValue(segment, 1, 2)),
  );
  return {
    segment: header,
    request: {
      kind,
      address: readAddress(header),
      company_name: joinText(header.elements[3]?.slice(0, 5) ?? [], " "),
      contact_phone: getValue(phone, 1),
      customer_reference: getValue(findSegment(segments, "RFF", ["CR", "ON", "CO", "DQ"]), 1, 2),
      ...buildWindow(readPeriods(segments, kind)),
      lines: [],
    },
  };
}

/** A party without an address refers to another by its party id. */
function isSameSite(stop: EdiStop, other: EdiStop): boolean {
  if (other.request.address === "")
    return getValue(other.segment, 2) !== "" && getValue(other.segment, 2) === getValue(stop.segment, 2);
  return (
    stop.request.address === other.request.address && stop.request.company_name === other.request.company_name
  );
}

function getWindowKey({ request }: EdiStop): string {
  return joinText([request.window_from ?? "", request.window_to ?? ""], "/");
}

/** Returns the stop of `stops` where `item` is handled, adding one when the item names a new site or time. */
function resolveItemStop(
  stops: EdiStop[],
  defaultStops: readonly EdiStop[],
  item: GoodsItem,
  kind: StopKind,
): EdiStop {
  const [party, secondParty] = selectParties(item.parties, kind);
  if (secondParty) throw new SegmentError(secondParty.header, `A goods item can have only one ${kind} party`);
  if (!party) {
    if (defaultStops[0] && defaultStops.length === 1) return defaultStops[0];
    throw new SegmentError(
      item.header,
      `The message has ${defaultStops.length} ${kind} parties, so the goods item needs a NAD+${PARTY_QUALIFIERS[kind].sites[0]}`,
    );
  }
  const itemStop = readParty(party, kind);
  const { window_from, window_to } = itemStop.request;
  const siteStops = stops.filter((stop) => isSameSite(stop, itemStop));
  const matchingStop = siteStops.find((stop) => [getWindowKey(stop), ""].includes(getWindowKey(itemStop)));
  if (matchingStop) return matchingStop;
  const untimedStop = siteStops.find((stop) => getWindowKey(stop) === "");
  if (untimedStop) {
    Object.assign(untimedStop.request, { window_from, window_to });
    return untimedStop;
  }
  const newStop = {
    ...itemStop,
    request: { ...(siteStops[0] ?? itemStop).request, window_from, window_to, lines: [] },
  };
  stops.push(newStop);
  return newStop;
}

function readStops(
  { message, headerSegments, parties, goodsItems, equipment }: Instruction,
  kind: StopKind,
): EdiStop[] {
  const { sites, contractParty } = PARTY_QUALIFIERS[kind];
  const defaultStops = selectParties(parties, kind).map((party) => readParty(party, kind));
  const stops = [...defaultStops];
  const itemStops = goodsItems.map((item) => {
    if (stops.length > LIMITS.maxStopsPerTransport)
      throw new SegmentError(item.header, `A transport has at most ${LIMITS.maxStopsPerTransport} stops`);
    const stop = resolveItemStop(stops, defaultStops, item, kind);
    stop.request.lines.push(item.line);
    return stop;
  });
  // When all goods name their own sites, the truck does not visit the contract party.
  const visitedStops = stops.filter(
    ({ segment, request }) =>
      goodsItems.length === 0 || request.lines.length > 0 || getValue(segment, 1) !== contractParty,
  );
  if (visitedStops.length === 0)
    throw new SegmentError(
      message,
      `The message has no ${kind} party: a NAD with ${[...sites, contractParty].join(", ")}`,
    );

  const readRemarks = (segments: Segment[]): string => readFreeText(segments, INSTRUCTION_SUBJECTS[kind]);
  const commonNotes = joinNotes(message, [
    ...equipment.flatMap((group) => [...listEquipmentNotes(group), readRemarks(group.segments)]),
    readRemarks(headerSegments),
  ]);
  const defaultWindow = buildWindow(readPeriods(headerSegments, kind));
  return visitedStops.map((stop) => {
    if (stop.request.address === "") throw new SegmentError(stop.segment, "The party has no address");
    const goodsNotes = goodsItems
      .filter((_, index) => itemStops[index] === stop)
      .flatMap((item) => [...listHandlingNotes(item), readRemarks(item.segments)]);
    const instructions = joinNotes(stop.segment, [...goodsNotes, commonNotes]);
    return {
      ...stop,
      request: { ...stop.request, instructions, ...(getWindowKey(stop) ? {} : defaultWindow) },
    };
  });
}

function getDocumentNumber({ segments }: SegmentGroup): string {
  return getValue(findSegment(segments, "BGM"), 2);
}

function mapMessage(message: SegmentGroup): EdiOrder {
  mapCode(message.header, "message type", getValue(message.header, 2), { IFTMIN: true });
  const beginning = findSegment(message.segments, "BGM");
  if (!beginning || !getDocumentNumber(message))
    throw new SegmentError(beginning ?? message.header, "The message needs a BGM with a document number");

  const { leadingSegments, groups } = splitGroups(message.segments, "GID", "EQD");
  const { leadingSegments: headerSegments, groups: parties } = splitGroups(leadingSegments, "NAD");
  const reference = getValue(findSegment(headerSegments, "RFF", ["CU"]), 1, 2) || getDocumentNumber(message);
  if (mapCode(beginning, "message function", getValue(beginning, 3), IS_CANCELLATION_BY_FUNCTION))
    return { reference, stops: null };

  const unassignedSegment = leadingSegments.find(({ tag }) => ["DGS", "TMP", "HAN"].includes(tag));
  if (unassignedSegment) throw new SegmentError(unassignedSegment, "Expected GID or EQD before it");
  const excessGroup = groups[LIMITS.maxLinesPerTransport];
  if (excessGroup)
    throw new SegmentError(
      excessGroup.header,
      `A transport has at most ${LIMITS.maxLinesPerTransport} lines`,
    );
  const goodsItems: GoodsItem[] = groups
    .filter(({ header }) => header.tag === "GID")
    .map((group) => ({
      ...group,
      line: readGoodsItem(group),
      // The contact under a DGS is an emergency number, not the party's.
      parties: splitGroups(splitGroups(group.segments, "DGS").leadingSegments, "NAD").groups,
    }));
  const totalsLine = goodsItems.length === 0 ? readTotals(headerSegments) : null;
  if (totalsLine) goodsItems.push({ header: beginning, segments: [], line: totalsLine, parties: [] });
  const equipment = groups.filter(({ header }) => header.tag === "EQD");
  const instruction = { message: message.header, headerSegments, parties, goodsItems, equipment };
  return { reference, stops: [...readStops(instruction, "pickup"), ...readStops(instruction, "delivery")] };
}

export function readIftminOrders(body: OrderBody): Promise<OrderBatch> {
  return readInterchange(body, {
    headerTag: "UNH",
    trailerTag: "UNT",
    envelopeTags: ["UNB", "UNG", "UNE", "UNZ"],
    mappedTags: "BGM DTM FTX CNT RFF NAD COM GID MEA HAN TMP RNG DGS EQD EQN SEL".split(" "),
    isTestInterchange: (header) => !["", "0"].includes(getValue(header, 11)),
    parseSegments: parseEdifact,
    getExternalId: getDocumentNumber,
    mapMessage,
  });
}
