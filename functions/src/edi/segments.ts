import type { FieldError } from "@tallyway/domain/transports/transportRequest";

export interface Segment {
  tag: string;
  /** One-based position in the request body. */
  position: number;
  /** The components of each data element. */
  elements: string[][];
}

/** A message or a loop: its first segment and those that follow it. */
export interface SegmentGroup {
  header: Segment;
  segments: Segment[];
}

export function describeSegment({ tag, position }: Pick<Segment, "tag" | "position">): string {
  return `${tag.slice(0, 10)} (segment ${position})`;
}

/** Input that cannot be mapped. */
export class SegmentError extends Error {
  readonly fieldError: FieldError;

  constructor(segment: Pick<Segment, "tag" | "position">, message: string) {
    super(message);
    this.fieldError = { field: describeSegment(segment), message };
  }
}

/** Positions are one-based, as in the standards. Returns an empty string for an absent value. */
export function getValue(
  segment: Segment | undefined,
  elementPosition: number,
  componentPosition = 1,
): string {
  return segment?.elements[elementPosition - 1]?.[componentPosition - 1]?.trim() ?? "";
}

export function joinText(parts: readonly string[], separator: string): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(separator);
}

export function filterSegments(segments: readonly Segment[], tag: string): Segment[] {
  return segments.filter((segment) => segment.tag === tag);
}

/** Returns the first `tag` segment, or with `qualifiers` the first whose first element is one of them. */
export function findSegment(
  segments: readonly Segment[],
  tag: string,
  qualifiers?: readonly string[],
): Segment | undefined {
  return segments.find(
    (segment) => segment.tag === tag && (qualifiers?.includes(getValue(segment, 1)) ?? true),
  );
}

/** Starts a group at each segment with one of `tags`. `leadingSegments` precede the first group. */
export function splitGroups(
  segments: readonly Segment[],
  ...tags: string[]
): { leadingSegments: Segment[]; groups: SegmentGroup[] } {
  const leadingSegments: Segment[] = [];
  const groups: SegmentGroup[] = [];
  for (const segment of segments) {
    if (tags.includes(segment.tag)) groups.push({ header: segment, segments: [] });
    else (groups.at(-1)?.segments ?? leadingSegments).push(segment);
  }
  return { leadingSegments, groups };
}

/** Refuses a `code` that `codeList` does not have, naming the supported ones. */
export function mapCode<Value>(
  segment: Segment,
  codeName: string,
  code: string,
  codeList: Record<string, Value>,
): Value {
  const value = Object.hasOwn(codeList, code) ? codeList[code] : undefined;
  if (value !== undefined) return value;
  const supportedCodes = joinText(Object.keys(codeList), ", ");
  throw new SegmentError(
    segment,
    `Unsupported ${codeName} "${code.slice(0, 20)}"; expected one of ${supportedCodes}`,
  );
}
