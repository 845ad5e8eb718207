import type { StopRequest } from "@tallyway/domain/transports/transportRequest";
import { requireCarrierId, type OrderBody } from "../integration/orderBody";
import type { OrderBatch, OrderCandidate } from "../integration/orderCandidates";
import { createValidationProblem } from "../integration/problems";
import { TEST_REFERENCE_PREFIX } from "./describeMessage";
import { describeSegment, SegmentError, type Segment, type SegmentGroup } from "./segments";

/** A stop and the segment that defines it. */
export interface EdiStop {
  segment: Segment;
  request: StopRequest;
}

export interface EdiOrder {
  reference: string;
  /** Null for a cancellation. */
  stops: EdiStop[] | null;
}

export interface OrderSyntax {
  headerTag: string;
  trailerTag: string;
  /** The segments that may stand between messages, from the interchange header to its trailer. */
  envelopeTags: string[];
  /** The segments within a message that `mapMessage` reads. */
  mappedTags: string[];
  isTestInterchange: (interchangeHeader: Segment) => boolean;
  parseSegments: (body: OrderBody) => Segment[] | Promise<Segment[]>;
  getExternalId: (message: SegmentGroup) => string;
  mapMessage: (message: SegmentGroup) => EdiOrder;
}

interface Message extends SegmentGroup {
  isTest: boolean;
}

/** Trailers must exist, which detects truncation. Their counts are not checked, because senders often miscount. */
function splitMessages(
  segments: Segment[],
  { headerTag, trailerTag, envelopeTags, isTestInterchange }: OrderSyntax,
): Message[] {
  const messages: Message[] = [];
  let message: Message | undefined;
  let isTest = false;
  for (const segment of segments) {
    if (!/^[A-Z][A-Z0-9]{1,2}$/.test(segment.tag))
      throw new SegmentError(
        segment,
        "Not a segment tag; a value in the previous segment may contain the terminator",
      );
    if (segment.tag === envelopeTags[0]) isTest = isTestInterchange(segment);
    if (segment.tag === headerTag) {
      if (message) break;
      messages.push((message = { header: segment, segments: [], isTest }));
    } else if (message && segment.tag === trailerTag) message = undefined;
    else if (message) message.segments.push(segment);
    else if (!envelopeTags.includes(segment.tag))
      throw new SegmentError(segment, `Expected ${headerTag} before it`);
  }
  if (message) throw new SegmentError(message.header, `The message has no ${trailerTag} segment`);
  const [first] = segments;
  if (first && first.tag === envelopeTags[0] && segments.at(-1)?.tag !== envelopeTags.at(-1))
    throw new SegmentError(first, `The interchange has no ${envelopeTags.at(-1)} segment`);
  return messages;
}

function buildCandidate(message: Message, syntax: OrderSyntax, carrierId: string): OrderCandidate {
  const identity = { external_id: syntax.getExternalId(message), carrier_id: carrierId };
  try {
    const { reference, stops } = syntax.mapMessage(message);
    const prefix = message.isTest ? TEST_REFERENCE_PREFIX : "";
    return {
      isTest: message.isTest,
      request: stops
        ? { ...identity, reference: prefix + reference, stops: stops.map((stop) => stop.request) }
        : { ...identity, status: "cancelled" },
      locateField: (field) => {
        const stopIndex = Number(/^stops\[(\d+)\]/.exec(field)?.[1]);
        return `${describeSegment(stops?.[stopIndex]?.segment ?? message.header)}: ${field}`;
      },
    };
  } catch (error) {
    if (error instanceof SegmentError) return { request: identity, errors: [error.fieldError] };
    throw error;
  }
}

/** Returns one candidate per message, so that a message that cannot be mapped refuses no other. */
export async function readInterchange(body: OrderBody, syntax: OrderSyntax): Promise<OrderBatch> {
  const carrierId = requireCarrierId(body);
  try {
    const messages = splitMessages(await syntax.parseSegments(body), syntax);
    const tags = new Set(messages.flatMap(({ segments }) => segments.map(({ tag }) => tag)));
    return {
      candidates: messages.map((message) => buildCandidate(message, syntax, carrierId)),
      ignoredSegments: [...tags].filter((tag) => !syntax.mappedTags.includes(tag)),
    };
  } catch (error) {
    throw error instanceof SegmentError ? createValidationProblem([error.fieldError]) : error;
  }
}
