import * as z from "zod";
import { omitReadOnlyFields } from "./omitReadOnlyFields";
import { decodeText, type OrderBody } from "./orderBody";
import type { OrderCandidate } from "./orderCandidates";
import { parseJson } from "./parseInput";
import { createValidationProblem } from "./problems";

const batchSchema = z.union([
  z.object({ transports: z.array(z.unknown()) }).transform((body) => body.transports),
  z.array(z.unknown()),
]);

export function readJsonOrders({ bytes, charset, carrierId }: OrderBody): OrderCandidate[] {
  const requests = batchSchema.safeParse(parseJson(decodeText(bytes, charset))).data;
  if (!requests)
    throw createValidationProblem([{ field: "transports", message: "Expected an array of transports" }]);
  return requests.map((request, index) => ({
    request: omitReadOnlyFields(
      carrierId && typeof request === "object" ? { carrier_id: carrierId, ...request } : request,
    ),
    locateField: (field) => `transports[${index}]${field && `.${field}`}`,
  }));
}
