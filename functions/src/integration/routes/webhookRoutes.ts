import { createRoute } from "@hono/zod-openapi";
import { idSchema } from "@tallyway/domain/model/common";
import * as z from "zod";
import { replayDelivery } from "../../webhooks/deliveryQueue";
import { sendTestMessage } from "../../webhooks/sendMessage";
import {
  createWebhookEndpoint,
  endpointSettingsSchema,
  getEndpointCollection,
  listWebhookEndpoints,
  requireWebhookEndpoint,
  type WebhookEndpoint,
} from "../../webhooks/webhookEndpoints";
import { deliveryLogEntrySchema, getDeliveryCollection } from "../../webhooks/webhookStore";
import { createPageSchema, pageQuerySchema, readPage } from "../paging";
import { createValidationProblem } from "../problems";
import {
  describeJson,
  describeJsonBody,
  PROBLEM_RESPONSES,
  type Api,
  type RequestScope,
} from "../routeDefinitions";

const endpointSchema = z
  .object({ id: idSchema, ...endpointSettingsSchema.shape, created_at: z.iso.datetime() })
  .meta({ id: "WebhookEndpoint" });
const newEndpointSchema = endpointSchema.extend({
  secret: z.string().describe("Shown only in this response."),
});
/** Accepts a listed endpoint as it is. */
const endpointUpdateSchema = endpointSettingsSchema.extend({
  id: z.unknown().optional().describe("Ignored."),
  created_at: z.unknown().optional().describe("Ignored."),
});
const deliverySchema = deliveryLogEntrySchema.meta({ id: "WebhookDelivery" });
const params = z.object({ endpoint_id: idSchema });

const creationRoute = createRoute({
  method: "post",
  path: "/v1/webhook-endpoints",
  operationId: "createWebhookEndpoint",
  summary: "Add a webhook endpoint",
  request: { body: describeJsonBody(endpointSettingsSchema) },
  responses: { 201: describeJson("The endpoint and its secret.", newEndpointSchema), ...PROBLEM_RESPONSES },
});

const listRoute = createRoute({
  method: "get",
  path: "/v1/webhook-endpoints",
  operationId: "listWebhookEndpoints",
  summary: "List webhook endpoints",
  responses: {
    200: describeJson("All endpoints.", z.object({ data: z.array(endpointSchema) })),
    ...PROBLEM_RESPONSES,
  },
});

const updateRoute = createRoute({
  method: "put",
  path: "/v1/webhook-endpoints/{endpoint_id}",
  operationId: "updateWebhookEndpoint",
  summary: "Replace an endpoint's settings, keeping its format, secret and pending deliveries",
  request: { params, body: describeJsonBody(endpointUpdateSchema) },
  responses: { 200: describeJson("The endpoint.", endpointSchema), ...PROBLEM_RESPONSES },
});

const deletionRoute = createRoute({
  method: "delete",
  path: "/v1/webhook-endpoints/{endpoint_id}",
  operationId: "deleteWebhookEndpoint",
  summary: "Delete an endpoint and stop its pending deliveries",
  request: { params },
  responses: { 204: { description: "Deleted." }, ...PROBLEM_RESPONSES },
});

const testRoute = createRoute({
  method: "post",
  path: "/v1/webhook-endpoints/{endpoint_id}/test",
  operationId: "testWebhookEndpoint",
  summary: "Send one test message and wait for the answer",
  request: { params },
  responses: {
    200: describeJson(
      "error is null when the receiver answered 2xx.",
      z.object({ response_status: z.int().nullable(), error: z.string().nullable() }),
    ),
    ...PROBLEM_RESPONSES,
  },
});

const deliveryListRoute = createRoute({
  method: "get",
  path: "/v1/webhook-endpoints/{endpoint_id}/deliveries",
  operationId: "listWebhookDeliveries",
  summary: "Read an endpoint's delivery log, newest first",
  request: { params, query: pageQuerySchema.extend({ status: deliverySchema.shape.status.optional() }) },
  responses: { 200: describeJson("One page.", createPageSchema(deliverySchema)), ...PROBLEM_RESPONSES },
});

const replayRoute = createRoute({
  method: "post",
  path: "/v1/webhook-endpoints/{endpoint_id}/deliveries/{delivery_id}/replay",
  operationId: "replayWebhookDelivery",
  summary: "Send a delivery again now",
  request: { params: params.extend({ delivery_id: idSchema }) },
  responses: { 202: describeJson("The pending delivery.", deliverySchema), ...PROBLEM_RESPONSES },
});

function requireAllowedProtocol({ webhookClient: { protocols } }: RequestScope, url: string): void {
  if (protocols.includes(new URL(url).protocol)) return;
  throw createValidationProblem([
    { field: "url", message: `Expected a URL that starts with ${protocols.join(" or ")}` },
  ]);
}

function requireEndpoint(
  { context, principal }: RequestScope,
  { endpoint_id }: z.infer<typeof params>,
): Promise<WebhookEndpoint> {
  return requireWebhookEndpoint(context, principal.id, endpoint_id);
}

export function registerWebhookRoutes(api: Api): void {
  api.openapi(creationRoute, async (http) => {
    const settings = http.req.valid("json");
    requireAllowedProtocol(http.var, settings.url);
    const endpoint = await createWebhookEndpoint(http.var.context, http.var.principal.id, settings);
    return http.json(newEndpointSchema.parse(endpoint), 201);
  });

  api.openapi(listRoute, async (http) => {
    const endpoints = await listWebhookEndpoints(http.var.context, http.var.principal.id);
    return http.json({ data: endpoints.map((endpoint) => endpointSchema.parse(endpoint)) }, 200);
  });

  api.openapi(updateRoute, async (http) => {
    const endpoint = await requireEndpoint(http.var, http.req.valid("param"));
    const { id, created_at, ...settings } = http.req.valid("json");
    requireAllowedProtocol(http.var, settings.url);
    if (settings.format !== endpoint.format)
      throw createValidationProblem([
        { field: "format", message: `Expected ${endpoint.format}; add an endpoint for another format` },
      ]);
    await getEndpointCollection(http.var.context).doc(endpoint.id).update(settings);
    return http.json(endpointSchema.parse({ ...endpoint, ...settings }), 200);
  });

  api.openapi(deletionRoute, async (http) => {
    const { id } = await requireEndpoint(http.var, http.req.valid("param"));
    await getEndpointCollection(http.var.context).doc(id).delete();
    return http.body(null, 204);
  });

  api.openapi(testRoute, async (http) => {
    const endpoint = await requireEndpoint(http.var, http.req.valid("param"));
    return http.json(await sendTestMessage(http.var.context, http.var.webhookClient, endpoint), 200);
  });

  api.openapi(deliveryListRoute, async (http) => {
    const { id } = await requireEndpoint(http.var, http.req.valid("param"));
    const { status, ...pageQuery } = http.req.valid("query");
    let query = getDeliveryCollection(http.var.context)
      .where("endpoint_id", "==", id)
      .orderBy("created_at", "desc");
    if (status) query = query.where("status", "==", status);
    const page = await readPage(query, pageQuery);
    return http.json({ ...page, data: page.data.map((delivery) => deliverySchema.parse(delivery)) }, 200);
  });

  api.openapi(replayRoute, async (http) => {
    const { id } = await requireEndpoint(http.var, http.req.valid("param"));
    const delivery = await replayDelivery(http.var.context, id, http.req.valid("param").delivery_id);
    return http.json(deliverySchema.parse(delivery), 202);
  });
}
