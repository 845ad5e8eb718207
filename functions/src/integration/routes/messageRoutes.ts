import { createRoute } from "@hono/zod-openapi";
import { webhookBodySchema } from "@tallyway/domain/webhooks/webhookSchemas";
import * as z from "zod";
import { readMessageStream } from "../../webhooks/messageStream";
import { pageLimitSchema } from "../paging";
import { describeJson, describeJsonBody, PROBLEM_RESPONSES, type Api } from "../routeDefinitions";

const streamRoute = createRoute({
  method: "get",
  path: "/v1/webhook-messages",
  operationId: "listWebhookMessages",
  summary: "Poll the messages that webhooks carry",
  request: {
    query: z.strictObject({
      limit: pageLimitSchema,
      cursor: z
        .string()
        .regex(/^\d{0,15}$/, "Expected a next_cursor")
        .default("")
        .describe("Empty starts at the oldest message."),
    }),
  },
  responses: {
    200: describeJson(
      "The messages after the cursor.",
      z.object({
        data: z.array(webhookBodySchema),
        next_cursor: z.string().describe("Store it for the next poll, also after an empty page."),
        has_more: z.boolean(),
      }),
    ),
    ...PROBLEM_RESPONSES,
  },
});

export function registerMessageRoutes(api: Api): void {
  api.openAPIRegistry.registerWebhook({
    method: "post",
    path: "message",
    summary: "What an endpoint of format json receives, signed to the Standard Webhooks specification",
    security: [],
    request: {
      headers: z.object({
        "webhook-id": z.string(),
        "webhook-timestamp": z.string(),
        "webhook-signature": z.string(),
      }),
      body: describeJsonBody(webhookBodySchema),
    },
    responses: { "2XX": { description: "The message is stored. Any other answer is retried for 72 hours." } },
  });

  api.openapi(streamRoute, async (http) => {
    const { cursor, limit } = http.req.valid("query");
    const page = await readMessageStream(http.var.context, http.var.principal.id, Number(cursor), limit);
    return http.json(
      { data: page.messages, next_cursor: String(page.lastPosition), has_more: page.hasMore },
      200,
    );
  });
}
