import { X12parser, type FormattedSegment } from "x12-parser";
import { decodeText, type OrderBody } from "../integration/orderBody";
import { SegmentError, type Segment } from "./segments";

const ISA_LENGTH = 106;
const ISA_ELEMENT_COUNT = 16;

/** The mapped elements are all simple ones, so a component separator in them is text. */
function listElements(segment: FormattedSegment, componentSeparator: string): string[][] {
  const componentsByElement: string[][] = [];
  for (const [key, value] of Object.entries(segment)) {
    if (key !== "name") (componentsByElement[Number.parseInt(key) - 1] ??= []).push(value);
  }
  return componentsByElement.map((components) => [components.join(componentSeparator)]);
}

/** Splits an interchange by the separators that its ISA declares. */
export async function parseX12({ bytes, charset }: OrderBody): Promise<Segment[]> {
  const text = decodeText(bytes, charset).trimStart().replace(/\r\n?/g, "\n");
  const delimiters = X12parser.detectDelimiters(text);
  const headerValues = text.slice(0, ISA_LENGTH - 1).split(delimiters.element);
  if (text.length < ISA_LENGTH || headerValues[0] !== "ISA" || headerValues[ISA_ELEMENT_COUNT]?.length !== 1)
    throw new SegmentError(
      { tag: "ISA", position: 1 },
      `Expected an ISA segment of exactly ${ISA_LENGTH} characters at the start`,
    );

  const parser = new X12parser("utf8");
  // Line breaks are not data: senders put them after segments or wrap at a fixed width.
  parser.end(delimiters.segment === "\n" ? text : text.replaceAll("\n", ""));
  const segments: FormattedSegment[] = await parser.toArray();
  return segments
    .filter((segment) => segment.name !== "" || "1" in segment)
    .map((segment, index) => ({
      tag: segment.name,
      position: index + 1,
      elements: listElements(segment, delimiters.component),
    }));
}
