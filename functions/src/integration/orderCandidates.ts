import { LIMITS } from "@tallyway/domain/limits";
import type { Principal } from "@tallyway/domain/model/companies";
import {
  listFieldErrors,
  transportRequestSchema,
  type FieldError,
  type TransportRequest,
  type UpsertFailure,
  type UpsertResult,
} from "@tallyway/domain/transports/transportRequest";
import * as z from "zod";
import type { ServerContext } from "../context";
import { upsertTransports, type OrderRequest } from "../transports/upsertTransports";
import { createValidationProblem, fieldErrorsSchema, Problem } from "./problems";

/** One order of a request body, not yet validated. */
export interface OrderCandidate {
  /** Input for `transportRequestSchema`. */
  request: unknown;
  /** Reasons for which the format refuses the order. */
  errors?: FieldError[];
  /** Translates a path in `request` to a position in the body, such as an EDI segment. */
  locateField?: (field: string) => string;
  isTest?: boolean;
}

/** The orders of a request body, and the parts of it that were not imported. */
export interface OrderBatch {
  candidates: OrderCandidate[];
  ignoredColumns?: string[];
  ignoredSegments?: string[];
}

export const orderResultSchema = z
  .object({
    external_id: z.string(),
    status: z.int().describe("The HTTP status of this order."),
    result: z.enum(["created", "updated", "unchanged", "cancelled", "failed"]),
    transport_id: z.string().nullable(),
    errors: fieldErrorsSchema,
  })
  .meta({ id: "OrderResult" });
export type OrderResult = z.infer<typeof orderResultSchema>;

const STATUS_BY_FAILURE_CODE = { invalid: 422, conflict: 409, not_found: 404, unavailable: 503 };

const identitySchema = z.object({ external_id: z.string().catch(""), status: z.unknown().optional() });

/** A cancellation needs no stops, and EDI senders leave them out. */
const cancellationSchema = z
  .object(transportRequestSchema.shape)
  .pick({ external_id: true, carrier_id: true, status: true })
  .transform((cancellation): TransportRequest => ({ ...cancellation, reference: "", stops: [] }));

function validateCandidate({ request, errors = [], isTest }: OrderCandidate): OrderRequest | UpsertFailure {
  const identity = identitySchema.safeParse(request).data;
  const failure = { ok: false, external_id: identity?.external_id ?? "", code: "invalid" } as const;
  if (errors.length > 0) return { ...failure, errors };
  const result = (identity?.status === "cancelled" ? cancellationSchema : transportRequestSchema).safeParse(
    request,
  );
  return result.success ? { ...result.data, isTest } : { ...failure, errors: listFieldErrors(result.error) };
}

function buildOrderResult(result: UpsertResult, locateField = (field: string): string => field): OrderResult {
  const { external_id } = result;
  if (result.ok) {
    const status = result.result === "created" ? 201 : 200;
    return { external_id, status, result: result.result, transport_id: result.transport_id, errors: [] };
  }
  const errors = result.errors.map(({ field, message }) => ({ field: locateField(field), message }));
  return {
    external_id,
    status: STATUS_BY_FAILURE_CODE[result.code],
    result: "failed",
    transport_id: null,
    errors,
  };
}

/** Stores the valid `candidates`. Returns one result per candidate, in their order. */
export async function upsertCandidates(
  context: ServerContext,
  principal: Principal,
  candidates: readonly OrderCandidate[],
): Promise<OrderResult[]> {
  if (candidates.length === 0)
    throw createValidationProblem([{ field: "", message: "The body holds no transport" }]);
  if (candidates.length > LIMITS.maxTransportsPerRequest)
    throw new Problem(
      413,
      `A request has at most ${LIMITS.maxTransportsPerRequest} transports; this one has ${candidates.length}`,
    );

  const items = candidates.map(validateCandidate);
  const requests = items.flatMap((item) => ("ok" in item ? [] : item));
  const storedResults = await upsertTransports(context, { principal, carrierId: null }, requests);
  return items.flatMap((item, index) => {
    const result = "ok" in item ? item : storedResults.shift();
    return result ? buildOrderResult(result, candidates[index]?.locateField) : [];
  });
}
