import { MIMEType } from "node:util";
import { createRoute } from "@hono/zod-openapi";
import { LIMITS } from "@tallyway/domain/limits";
import { externalIdSchema, transportRequestSchema } from "@tallyway/domain/transports/transportRequest";
import type { HonoRequest } from "hono";
import * as z from "zod";
import { omitReadOnlyFields } from "../omitReadOnlyFields";
import { decodeText, type OrderBody } from "../orderBody";
import { orderResultSchema, upsertCandidates, type OrderResult } from "../orderCandidates";
import { importQuerySchema, ORDER_FORMATS } from "../orderFormats";
import { parseJson, validateInput } from "../parseInput";
import { createValidationProblem, Problem } from "../problems";
import {
  describeJson,
  describeJsonBody,
  PROBLEM_RESPONSES,
  requireFlag,
  type Api,
} from "../routeDefinitions";

const upsertParamsSchema = z.object({ external_id: externalIdSchema });

const upsertRoute = createRoute({
  method: "put",
  path: "/v1/transports/{external_id}",
  operationId: "upsertTransport",
  summary: "Create or update a transport",
  request: {
    params: upsertParamsSchema,
    body: describeJsonBody(transportRequestSchema.partial({ external_id: true })),
  },
  responses: {
    200: describeJson("Updated, unchanged or cancelled.", orderResultSchema),
    201: describeJson("Created.", orderResultSchema),
    ...PROBLEM_RESPONSES,
  },
});

const importResultSchema = z.object({
  results: z.array(orderResultSchema),
  ignored_columns: z.array(z.string()).optional().describe("text/csv: the columns that were not imported."),
  ignored_segments: z.array(z.string()).optional().describe("EDI: the segment tags that were not imported."),
});

const importRoute = createRoute({
  method: "post",
  path: "/v1/transports",
  operationId: "importTransports",
  summary: `Create or update up to ${LIMITS.maxTransportsPerRequest} transports`,
  request: {
    query: importQuerySchema,
    body: {
      required: true,
      content: {
        ...Object.fromEntries(
          [...ORDER_FORMATS.keys()].map((contentType) => [contentType, { schema: z.string() }]),
        ),
        "application/json": {
          schema: z.object({
            transports: z.array(transportRequestSchema).min(1).max(LIMITS.maxTransportsPerRequest),
          }),
        },
      },
    },
  },
  responses: {
    200: describeJson("Every order was stored.", importResultSchema),
    207: describeJson("Some orders were stored; see each result.", importResultSchema),
    ...PROBLEM_RESPONSES,
  },
});

function parseContentType(header = ""): MIMEType | null {
  try {
    return new MIMEType(header);
  } catch {
    return null;
  }
}

async function readBody(
  request: HonoRequest,
): Promise<Pick<OrderBody, "bytes" | "charset"> & { mediaType: string }> {
  const contentType = parseContentType(request.header("content-type"));
  return {
    mediaType: contentType?.essence ?? "",
    charset: contentType?.params.get("charset") ?? undefined,
    bytes: Buffer.from(await request.arrayBuffer()),
  };
}

function createRefusalProblem(results: OrderResult[]): Problem {
  return new Problem(
    Math.max(...results.map((result) => result.status)),
    "No transport was stored; see errors",
    {
      errors: results.flatMap((result) => result.errors),
      extensions: { results },
    },
  );
}

/** Uses no generated validator, which would ignore `charset` and refuse a whole batch for one invalid order. */
export function registerOrderRoutes(api: Api): void {
  api.openAPIRegistry.registerPath(upsertRoute);
  api.put(upsertRoute.getRoutingPath(), requireFlag("digital_intake"), async (http) => {
    const { context, principal } = http.var;
    const { external_id } = validateInput(upsertParamsSchema, http.req.param());
    const { mediaType, bytes, charset } = await readBody(http.req);
    if (mediaType !== "application/json") throw new Problem(415, "Content-Type must be application/json");
    const request = {
      external_id,
      ...validateInput(upsertParamsSchema.partial().loose(), parseJson(decodeText(bytes, charset))),
    };
    if (request.external_id !== external_id)
      throw createValidationProblem([
        { field: "external_id", message: `Expected ${external_id}, as in the path` },
      ]);
    const results = await upsertCandidates(context, principal, [{ request: omitReadOnlyFields(request) }]);
    const [result] = results;
    if (!result || result.result === "failed") throw createRefusalProblem(results);
    return http.json(result, result.result === "created" ? 201 : 200);
  });

  api.openAPIRegistry.registerPath(importRoute);
  api.post(importRoute.path, requireFlag("digital_intake"), async (http) => {
    const { context, principal } = http.var;
    const query = validateInput(importQuerySchema, http.req.query());
    const { mediaType, ...body } = await readBody(http.req);
    const readOrders = ORDER_FORMATS.get(mediaType);
    if (!readOrders)
      throw new Problem(415, `Content-Type must be one of ${[...ORDER_FORMATS.keys()].join(", ")}`);

    const { candidates, ignoredColumns, ignoredSegments } = await readOrders({
      ...body,
      carrierId: query.carrier_id,
      query,
      principal,
    });
    const results = await upsertCandidates(context, principal, candidates);
    const failureCount = results.filter(({ result }) => result === "failed").length;
    if (failureCount === results.length) throw createRefusalProblem(results);
    return http.json(
      { results, ignored_columns: ignoredColumns, ignored_segments: ignoredSegments },
      failureCount > 0 ? 207 : 200,
    );
  });
}
