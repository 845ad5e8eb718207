import { createRoute } from "@hono/zod-openapi";
import { LIMITS } from "@tallyway/domain/limits";
import { referenceSchema } from "@tallyway/domain/model/common";
import { transportStatusSchema } from "@tallyway/domain/model/transports";
import { normalizeReference } from "@tallyway/domain/transports/searchKeys";
import * as z from "zod";
import { getCollection } from "../../store/collections";
import { cancelTransport } from "../../transports/cancelTransport";
import { changeTransport } from "../../transports/changeTransport";
import { createPageSchema, pageQuerySchema, readPage } from "../paging";
import { parseJson, validateInput } from "../parseInput";
import { Problem } from "../problems";
import { requireTransport, transportParamsSchema } from "../requireTransport";
import { describeJson, PROBLEM_RESPONSES, type Api } from "../routeDefinitions";
import {
  buildTransportResource,
  readTransportDetail,
  transportDetailSchema,
  transportResourceSchema,
} from "../transportResources";

const listRoute = createRoute({
  method: "get",
  path: "/v1/transports",
  operationId: "listTransports",
  summary: "List transports, newest first",
  request: {
    query: pageQuerySchema.extend({
      status: transportStatusSchema.optional(),
      reference: referenceSchema.optional(),
    }),
  },
  responses: {
    200: describeJson("One page.", createPageSchema(transportResourceSchema)),
    ...PROBLEM_RESPONSES,
  },
});

const detailRoute = createRoute({
  method: "get",
  path: "/v1/transports/{external_id}",
  operationId: "getTransport",
  summary: "Get a transport with its stops, lines, waiting times and estimates",
  request: { params: transportParamsSchema },
  responses: { 200: describeJson("The transport.", transportDetailSchema), ...PROBLEM_RESPONSES },
});

const cancellationSchema = z.strictObject({ reason: z.string().trim().max(LIMITS.maxNoteLength).nullish() });

const cancelRoute = createRoute({
  method: "post",
  path: "/v1/transports/{external_id}/cancel",
  operationId: "cancelTransport",
  summary: "Cancel a transport",
  request: {
    params: transportParamsSchema,
    body: describeJson("", cancellationSchema),
  },
  responses: {
    200: describeJson("The cancelled or rejected transport.", transportResourceSchema),
    ...PROBLEM_RESPONSES,
  },
});

export function registerTransportRoutes(api: Api): void {
  api.openapi(listRoute, async (http) => {
    const { context, principal } = http.var;
    const { status, reference, ...pageQuery } = http.req.valid("query");
    let query = getCollection(context, "transports")
      .where("principal_id", "==", principal.id)
      .orderBy("created_at", "desc");
    if (status) query = query.where("status", "==", status);
    if (reference) query = query.where("reference_key", "==", normalizeReference(reference));
    const page = await readPage(query, pageQuery);
    return http.json({ ...page, data: page.data.map(buildTransportResource) }, 200);
  });

  api.openapi(detailRoute, async (http) => {
    const transport = await requireTransport(http.var, http.req.valid("param").external_id);
    return http.json(await readTransportDetail(http.var.context, http.var.principal, transport), 200);
  });

  // Registered without the generated validator, which refuses an empty body that has a JSON content type.
  api.openAPIRegistry.registerPath(cancelRoute);
  api.post(cancelRoute.getRoutingPath(), async (http) => {
    const { reason } = validateInput(cancellationSchema, parseJson((await http.req.text()) || "{}"));
    const { id } = await requireTransport(
      http.var,
      validateInput(transportParamsSchema, http.req.param()).external_id,
    );
    const transport = await changeTransport(http.var.context, id, async (change) => {
      await cancelTransport(change, reason || null);
      return change.state.transport;
    });
    if (transport.status === "completed") throw new Problem(409, "The transport is completed");
    return http.json(buildTransportResource(transport), 200);
  });
}
