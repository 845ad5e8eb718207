import { idSchema } from "@tallyway/domain/model/common";
import * as z from "zod";
import { readIftminOrders } from "../edi/readIftmin";
import { readX12Orders } from "../edi/readX12Tender";
import type { OrderBody } from "./orderBody";
import type { OrderBatch } from "./orderCandidates";
import { csvQuerySchema, readCsvOrders } from "./readCsvOrders";
import { readJsonOrders } from "./readJsonOrders";

export const importQuerySchema = z.strictObject({
  carrier_id: idSchema.optional().describe("The carrier of orders that name none. Required for EDI and CSV."),
  ...csvQuerySchema.shape,
});

/** Throws a `Problem` when the body as a whole is unreadable. */
type ReadOrders = (
  body: OrderBody & { query: z.infer<typeof importQuerySchema> },
) => OrderBatch | Promise<OrderBatch>;

/** The content types of `POST /v1/transports`. */
export const ORDER_FORMATS = new Map<string, ReadOrders>([
  ["application/json", (body) => ({ candidates: readJsonOrders(body) })],
  ["application/edifact", readIftminOrders],
  ["application/edi-x12", readX12Orders],
  ["text/csv", readCsvOrders],
]);
