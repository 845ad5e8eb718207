import type { LineRequest } from "@tallyway/domain/transports/transportRequest";
import {
  buildLine,
  convertMeasure,
  CUBIC_METERS_PER_CUBIC_FOOT,
  KILOGRAMS_PER_POUND,
  parseNumber,
} from "./quantities";
import {
  filterSegments,
  findSegment,
  getValue,
  joinText,
  SegmentError,
  type Segment,
  type SegmentGroup,
} from "./segments";

const KILOGRAMS_BY_UNIT = { KGM: 1, GRM: 0.001, TNE: 1000, LBR: KILOGRAMS_PER_POUND };
const CUBIC_METERS_BY_UNIT = { MTQ: 1, LTR: 0.001, DMQ: 0.001, FTQ: CUBIC_METERS_PER_CUBIC_FOOT };
const PALLET_PACKAGE_TYPES = ["PX", "PB", "PD", "PE", "AH", "200", "201", "202", "EP", "PAL"];

/** EDIFACT allows a comma as the decimal mark. */
function getDecimal(segment: Segment | undefined, elementPosition: number): string {
  return getValue(segment, elementPosition, 2).replace(",", ".");
}

export function readFreeText(segments: readonly Segment[], subjects: readonly string[]): string {
  const texts = filterSegments(segments, "FTX").filter((segment) => subjects.includes(getValue(segment, 1)));
  return joinText(
    texts.flatMap((segment) => segment.elements[3] ?? []),
    " ",
  );
}

/** Reads the gross measure: the MEA with one of `dimensions`, or with `purpose` and no other dimension. */
function readMeasure(
  segments: Segment[],
  purpose: string,
  dimensions: string[],
  factors: Record<string, number>,
): number {
  const measure = filterSegments(segments, "MEA").find(
    (segment) =>
      dimensions.includes(getValue(segment, 2)) ||
      (getValue(segment, 1) === purpose && getValue(segment, 2) === ""),
  );
  return convertMeasure(measure, getDecimal(measure, 3), getValue(measure, 3), factors);
}

export function readGoodsItem({ header, segments }: SegmentGroup): LineRequest {
  const itemNumber = getValue(header, 1);
  const line = buildLine(readFreeText(segments, ["AAA"]) || `Goods item ${itemNumber}`, {
    count: parseNumber(header, getValue(header, 2)),
    countUnit: PALLET_PACKAGE_TYPES.includes(getValue(header, 2, 2)) ? "pallets" : "pcs",
    kilograms: readMeasure(segments, "WT", ["G", "AAB", "AAD"], KILOGRAMS_BY_UNIT),
    cubicMeters: readMeasure(segments, "VOL", ["AAW", "ABJ"], CUBIC_METERS_BY_UNIT),
  });
  if (!line) throw new SegmentError(header, "The goods item has no package count, gross weight or volume");
  return { ...line, external_id: itemNumber || null };
}

/** Reads the CNT totals, which describe the goods of a message without GID. */
export function readTotals(segments: readonly Segment[]): LineRequest | null {
  const [count, weight, volume] = ["11", "7", "15"].map((qualifier) =>
    findSegment(segments, "CNT", [qualifier]),
  );
  return buildLine("Goods", {
    count: parseNumber(count, getDecimal(count, 1)),
    countUnit: "pcs",
    kilograms: convertMeasure(
      weight,
      getDecimal(weight, 1),
      getValue(weight, 1, 3) || "KGM",
      KILOGRAMS_BY_UNIT,
    ),
    cubicMeters: convertMeasure(
      volume,
      getDecimal(volume, 1),
      getValue(volume, 1, 3) || "MTQ",
      CUBIC_METERS_BY_UNIT,
    ),
  });
}
