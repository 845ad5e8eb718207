import { readFreeText } from "./iftminGoods";
import { addLabel, buildNote, formatTemperature } from "./notes";
import {
  filterSegments,
  findSegment,
  getValue,
  joinText,
  splitGroups,
  type Segment,
  type SegmentGroup,
} from "./segments";

function describeDangerousGoods({ header, segments }: SegmentGroup): string {
  return buildNote("Dangerous goods", [
    addLabel("UN", getValue(header, 3)),
    readFreeText(segments, ["AAD", "AAC"]),
    addLabel("class", getValue(header, 2)),
    addLabel("packing group", getValue(header, 5)),
    getValue(header, 1),
    addLabel("contact", getValue(findSegment(segments, "COM"), 1)),
  ]);
}

function listTemperatureNotes(segments: readonly Segment[]): string[] {
  return segments.flatMap((segment, index) => {
    if (segment.tag !== "TMP") return [];
    const range = findSegment(segments.slice(index + 1, index + 2), "RNG");
    return buildNote("Temperature", [
      formatTemperature(getValue(segment, 2), getValue(segment, 2, 2)),
      addLabel("min", formatTemperature(getValue(range, 2, 2), getValue(range, 2))),
      addLabel("max", formatTemperature(getValue(range, 2, 3), getValue(range, 2))),
    ]);
  });
}

/** Describes the DGS, TMP and HAN segments of a GID or EQD group. */
export function listHandlingNotes({ segments }: SegmentGroup): string[] {
  return [
    ...splitGroups(segments, "DGS").groups.map(describeDangerousGoods),
    ...listTemperatureNotes(segments),
    ...filterSegments(segments, "HAN").map((segment) =>
      buildNote("Handling", [getValue(segment, 1, 4) || getValue(segment, 1), getValue(segment, 2)]),
    ),
  ];
}

export function listEquipmentNotes(equipment: SegmentGroup): string[] {
  const { header, segments } = equipment;
  const sizeAndType = getValue(header, 3, 4) || getValue(header, 3);
  return [
    buildNote("Equipment", [
      joinText([getValue(header, 1), getValue(header, 2), sizeAndType], " "),
      addLabel("count", getValue(findSegment(segments, "EQN"), 1)),
      ...filterSegments(segments, "SEL").map((seal) => addLabel("seal", getValue(seal, 1))),
    ]),
    ...listHandlingNotes(equipment),
  ];
}
