import { X12parser, type FormattedSegment } from "x12-parser";
import { decodeText, type OrderBody } from "../integration/orderBody";
import { SegmentError, type Segment } from "./segments";

const ISA_LENGTH = 106;
const ISA_ELEMENT_COUNT = 16;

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

  // No mapped element is a composite. With the element separator as ISA16, the parser splits no text into components.
  const interchange = text.slice(0, ISA_LENGTH - 2) + delimiters.element + text.slice(ISA_LENGTH - 1);
  const segments: FormattedSegment[] = await new X12parser("utf8").end(interchange).toArray();
  return segments
    .map(({ name, ...values }) => ({ tag: name, elements: Object.values(values).map((value) => [value]) }))
    .filter(({ tag, elements }) => tag !== "" || elements.length > 0)
    .map((segment, index) => ({ ...segment, position: index + 1 }));
}
