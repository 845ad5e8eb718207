import { decodeText, type OrderBody } from "../integration/orderBody";
import { mapCode, SegmentError, type Segment } from "./segments";

const DEFAULT_SERVICE_STRING = "UNA:+.? '";

const CHARSET_BY_SYNTAX_IDENTIFIER = {
  UNOA: "utf-8",
  UNOB: "utf-8",
  UNOC: "iso-8859-1",
  UNOD: "iso-8859-2",
  UNOE: "iso-8859-5",
  UNOF: "iso-8859-7",
  UNOG: "iso-8859-3",
  UNOH: "iso-8859-4",
  UNOI: "iso-8859-6",
  UNOJ: "iso-8859-8",
  UNOK: "iso-8859-9",
  UNOW: "utf-8",
  UNOY: "utf-8",
};

function getDeclaredCharset(bytes: Buffer): string {
  const identifier = /UNB.(\w{4})/.exec(bytes.toString("latin1", 0, 100))?.[1] ?? "UNOW";
  return mapCode(
    { tag: "UNB", position: 1, elements: [] },
    "syntax identifier",
    identifier,
    CHARSET_BY_SYNTAX_IDENTIFIER,
  );
}

/**
 * Splits an interchange by the separators that its UNA declares. The `edifact` package is not used here: it
 * refuses separators such as `^` and `\` and a syntax 4 UNA, and drops spaces when there is no release character.
 */
export function parseEdifact({ bytes, charset }: OrderBody): Segment[] {
  const text = decodeText(bytes, charset ?? getDeclaredCharset(bytes)).trimStart();
  if (!/^UN[ABH]/.test(text)) {
    const message =
      "Expected UNA, UNB or UNH at the start; for a file with a byte order mark, set charset in Content-Type";
    throw new SegmentError({ tag: "UNB", position: 1 }, message);
  }
  const interchange = text.startsWith("UNA") ? text : DEFAULT_SERVICE_STRING + text;
  const [componentSeparator, elementSeparator, , releaseCharacter, , terminator] = interchange.slice(3, 9);

  const segments: Segment[] = [];
  let elements: string[][] = [];
  let components: string[] = [];
  let value = "";
  let isReleased = false;
  for (const character of interchange.slice(DEFAULT_SERVICE_STRING.length)) {
    // Line breaks are not data: senders put them after segments or wrap at a fixed width.
    if ((character === "\n" || character === "\r") && character !== terminator) continue;
    if (!isReleased && character === releaseCharacter && character !== " ") {
      isReleased = true;
      continue;
    }
    if (
      isReleased ||
      (character !== componentSeparator && character !== elementSeparator && character !== terminator)
    ) {
      value += character;
      isReleased = false;
      continue;
    }
    components.push(value);
    value = "";
    if (character === componentSeparator) continue;
    elements.push(components);
    components = [];
    if (character === elementSeparator) continue;
    const tag = elements.shift()?.[0]?.trim() ?? "";
    if (tag !== "" || elements.length > 0) segments.push({ tag, position: segments.length + 1, elements });
    elements = [];
  }
  const unterminatedTag = (elements[0]?.[0] ?? components[0] ?? value).trim();
  if (unterminatedTag !== "")
    throw new SegmentError(
      { tag: unterminatedTag, position: segments.length + 1 },
      "The segment has no terminator",
    );
  return segments;
}
