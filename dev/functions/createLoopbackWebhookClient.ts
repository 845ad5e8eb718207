import { createWebhookClient, type WebhookClient } from "@tallyway/functions/webhooks/webhookClient";
import { RequestFilteringHttpAgent } from "request-filtering-agent";

/** Reaches plain HTTP receivers on this machine, such as the mock TMS, and nothing else. */
export function createLoopbackWebhookClient(timeoutMs?: number): WebhookClient {
  const agent = new RequestFilteringHttpAgent({
    allowPrivateIPAddress: true,
    filter: (_address, { range }) => range === "loopback",
  });
  return createWebhookClient({ "http:": agent }, timeoutMs);
}
