import { createRoute } from "@hono/zod-openapi";
import { messageTextSchema } from "@tallyway/domain/conversation/messages";
import { idSchema, timestampSchema } from "@tallyway/domain/model/common";
import { LANGUAGES } from "@tallyway/domain/model/languages";
import { externalIdSchema } from "@tallyway/domain/transports/transportRequest";
import * as z from "zod";
import type { ServerContext } from "../../context";
import { answerGatewayMessage } from "../../links/gateway";
import { createTrackingLink, revokeLink } from "../../links/manageLinks";
import { readStops } from "../../links/readStops";
import { parseJson, validateInput } from "../parseInput";
import { createValidationProblem } from "../problems";
import { requireTransport, transportParamsSchema } from "../requireTransport";
import {
  describeJson,
  describeJsonBody,
  PROBLEM_RESPONSES,
  requireFlag,
  type Api,
} from "../routeDefinitions";

// Strict, and without null: a misspelt or unset stop_id must not widen a consignee's link to all stops.
const trackingLinkRequestSchema = z.strictObject({
  stop_id: externalIdSchema
    .optional()
    .describe("A stop's external_id or id. Without it the link shows all stops."),
});

const createLinkRoute = createRoute({
  method: "post",
  path: "/v1/transports/{external_id}/tracking-links",
  operationId: "createTrackingLink",
  summary: "Create a tracking link for a transport or one of its stops",
  request: { params: transportParamsSchema, body: describeJson("", trackingLinkRequestSchema) },
  responses: {
    201: describeJson(
      "The link. No later request returns its url.",
      z.object({ id: idSchema, url: z.url(), stop_id: idSchema.nullable(), expires_at: timestampSchema }),
    ),
    ...PROBLEM_RESPONSES,
  },
});

const revokeLinkRoute = createRoute({
  method: "delete",
  path: "/v1/transports/{external_id}/tracking-links/{link_id}",
  operationId: "revokeTrackingLink",
  summary: "Revoke a tracking link",
  request: { params: transportParamsSchema.extend({ link_id: idSchema }) },
  responses: { 204: { description: "The link is revoked." }, ...PROBLEM_RESPONSES },
});

const gatewayMessageSchema = z.strictObject({
  message_id: externalIdSchema.describe("A repeated id returns the first reply and records nothing."),
  link_token: idSchema.describe("The last path segment of the driver link."),
  text: messageTextSchema.describe("What the driver wrote. Empty text returns the current question."),
  language: z.enum(LANGUAGES).default("en"),
});

const gatewayRoute = createRoute({
  method: "post",
  path: "/v1/conversations/messages",
  operationId: "sendConversationMessage",
  summary: "Relay a driver's text message and get the reply",
  request: { body: describeJsonBody(gatewayMessageSchema) },
  responses: {
    200: describeJson("The text to send to the driver.", z.object({ text: z.string() })),
    ...PROBLEM_RESPONSES,
  },
});

async function requireStopId(
  context: ServerContext,
  transportId: string,
  requestedId: string,
): Promise<string> {
  const stops = await readStops(context, transportId);
  const stop = stops.find(({ id, external_id }) => [id, external_id].includes(requestedId));
  if (!stop)
    throw createValidationProblem([{ field: "stop_id", message: `No stop has the id ${requestedId}` }]);
  return stop.id;
}

export function registerLinkRoutes(api: Api): void {
  // Registered without the generated validator, which refuses an empty body and accepts truncated characters.
  api.openAPIRegistry.registerPath(createLinkRoute);
  api.post(createLinkRoute.getRoutingPath(), requireFlag("tracking"), async (http) => {
    const { context } = http.var;
    const request = validateInput(trackingLinkRequestSchema, parseJson((await http.req.text()) || "{}"));
    const { external_id } = validateInput(transportParamsSchema, http.req.param());
    const transport = await requireTransport(http.var, external_id);
    const stopId =
      request.stop_id === undefined ? null : await requireStopId(context, transport.id, request.stop_id);
    const { id, url, stop_id, expires_at } = await createTrackingLink(context, transport, stopId);
    return http.json({ id, url, stop_id, expires_at }, 201);
  });

  api.openAPIRegistry.registerPath(gatewayRoute);
  api.post(gatewayRoute.getRoutingPath(), async (http) => {
    const message = validateInput(gatewayMessageSchema, parseJson(await http.req.text()));
    return http.json(
      { text: await answerGatewayMessage(http.var.context, http.var.principal.id, message) },
      200,
    );
  });

  api.openapi(revokeLinkRoute, async (http) => {
    const { external_id, link_id } = http.req.valid("param");
    const transport = await requireTransport(http.var, external_id);
    await revokeLink(http.var.context, transport.id, link_id, ["tracking"]);
    return http.body(null, 204);
  });
}
