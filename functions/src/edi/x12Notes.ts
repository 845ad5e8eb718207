import { addLabel, buildNote, formatTemperature, isTemperatureUnit } from "./notes";
import { filterSegments, getValue, joinText, splitGroups, type Segment, type SegmentGroup } from "./segments";

/** N702 is mandatory, so a tender that names no particular trailer carries a placeholder. */
const EQUIPMENT_NUMBER_PLACEHOLDER = /^(0+|Z+)$/;

function listValues(segments: readonly Segment[], tag: string, elementPosition: number): string[] {
  return filterSegments(segments, tag).map((segment) => getValue(segment, elementPosition));
}

function describeDangerousGoods({ header, segments }: SegmentGroup): string {
  return buildNote("Dangerous goods", [
    getValue(header, 3),
    joinText([...listValues(segments, "LH3", 1), ...listValues(segments, "LFH", 2)], " "),
    addLabel("class", joinText(listValues(segments, "LH2", 1), "/")),
    addLabel("packing group", getValue(header, 10)),
  ]);
}

/** Returns an empty string for a segment that is no note. */
function describeRequirement(segment: Segment): string {
  const getElement = (position: number): string => getValue(segment, position);
  const describeRange = (unitCode: string): string[] => [
    addLabel("min", formatTemperature(getElement(5), unitCode)),
    addLabel("max", formatTemperature(getElement(6), unitCode)),
  ];
  switch (segment.tag) {
    case "AT5":
      return buildNote("Handling", [...[1, 2, 3].map(getElement), ...describeRange(getElement(4))]);
    case "MEA":
      return isTemperatureUnit(getElement(4))
        ? buildNote("Temperature", [
            formatTemperature(getElement(3), getElement(4)),
            ...describeRange(getElement(4)),
          ])
        : "";
    case "N7": {
      const number = getElement(2).replace(EQUIPMENT_NUMBER_PLACEHOLDER, "");
      return buildNote("Equipment", [
        joinText([getElement(11), getElement(1) + number], " "),
        addLabel("length", getElement(15)),
        addLabel("temperature", getElement(13)),
      ]);
    }
    case "M7":
      return buildNote("Seal", [1, 2, 3, 4].map(getElement));
    case "G61":
      return getElement(1) === "HM" ? buildNote("Dangerous goods contact", [2, 4].map(getElement)) : "";
    case "NTE":
      return getElement(2);
    default:
      return "";
  }
}

/** Describes what a driver must know from the `segments` of a tender's heading or of one stop. */
export function listTenderNotes(segments: readonly Segment[]): string[] {
  return [
    ...splitGroups(segments, "LH1").groups.map(describeDangerousGoods),
    ...segments.map(describeRequirement),
  ];
}
