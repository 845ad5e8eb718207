import { readIftminOrders } from "../edi/readIftmin";
import { readX12Orders } from "../edi/readX12Tender";
import type { OrderBody } from "./orderBody";
import type { OrderCandidate } from "./orderCandidates";
import { readJsonOrders } from "./readJsonOrders";

/** Throws a `Problem` when the body as a whole is unreadable. */
type ReadOrders = (body: OrderBody) => OrderCandidate[] | Promise<OrderCandidate[]>;

/** The content types of `POST /v1/transports`. */
export const ORDER_FORMATS = new Map<string, ReadOrders>([
  ["application/json", readJsonOrders],
  ["application/edifact", readIftminOrders],
  ["application/edi-x12", readX12Orders],
]);
