import { MIMEType } from "node:util";
import { createRoute } from "@hono/zod-openapi";
import { LIMITS } from "@tallyway/domain/limits";
import { externalIdSchema, transportRequestSchema } from "@tallyway/domain/transports/transportRequest";
import * as z from "zod";
import { upsertTransport } from "../../transports/upsertTransports";
import { buildOrderResult, orderResultSchema, upsertCandidates, type OrderResult } from "../orderCandidates";
import { importQuerySchema, ORDER_FORMATS } from "../orderFormats";
import { validateInput } from "../parseInput";
import { createValidationProblem, Problem } from "../problems";
import {
  describeJson,
  describeJsonBody,
  PROBLEM_RESPONSES,
  requireFlag,
  type Api,
} from "../routeDefinitions";

const upsertRoute = createRoute({
  method: "put",
  path: "/v1/transports/{external_id}",
  operationId: "upsertTransport",
  summary: "Create or update a transport",
  middleware: requireFlag("digital_intake"),
  request: {
    params: z.object({ external_id: externalIdSchema }),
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

export function registerOrderRoutes(api: Api): void {
  api.openapi(upsertRoute, async (http) => {
    const { context, principal } = http.var;
    const { external_id } = http.req.valid("param");
    const request = { external_id, ...http.req.valid("json") };
    if (request.external_id !== external_id)
      throw createValidationProblem([
        { field: "external_id", message: `Expected ${external_id}, as in the path` },
      ]);
    const result = buildOrderResult(await upsertTransport(context, { principal, carrierId: null }, request));
    if (result.result === "failed") throw createRefusalProblem([result]);
    return http.json(result, result.result === "created" ? 201 : 200);
  });

  // Registered without the generated validator, which would refuse the whole batch for one invalid order.
  api.openAPIRegistry.registerPath(importRoute);
  api.post(importRoute.path, requireFlag("digital_intake"), async (http) => {
    const { context, principal } = http.var;
    const query = validateInput(importQuerySchema, http.req.query());
    const contentType = parseContentType(http.req.header("content-type"));
    const readOrders = contentType && ORDER_FORMATS.get(contentType.essence);
    if (!readOrders)
      throw new Problem(415, `Content-Type must be one of ${[...ORDER_FORMATS.keys()].join(", ")}`);

    const { candidates, ignoredColumns } = await readOrders({
      bytes: Buffer.from(await http.req.arrayBuffer()),
      charset: contentType.params.get("charset") ?? undefined,
      carrierId: query.carrier_id,
      query,
      principal,
    });
    const results = await upsertCandidates(context, principal, candidates);
    const failureCount = results.filter(({ result }) => result === "failed").length;
    if (failureCount === results.length) throw createRefusalProblem(results);
    return http.json({ results, ignored_columns: ignoredColumns }, failureCount > 0 ? 207 : 200);
  });
}
