import type { getRequestListener } from "@hono/node-server";
import { onRequest } from "firebase-functions/https";
import type { GetContext } from "../context";
import type { WebhookClient } from "../webhooks/webhookClient";

type RequestListener = ReturnType<typeof getRequestListener>;

export function createApiFunctions(
  getContext: GetContext,
  webhookClient: WebhookClient,
): Record<string, unknown> {
  let listener: Promise<RequestListener> | undefined;
  // Loaded on the first request, so that the other functions start without the router and the EDI parsers.
  const loadListener = async (): Promise<RequestListener> => {
    const [server, { createApi }] = await Promise.all([import("@hono/node-server"), import("./createApi")]);
    return server.getRequestListener(createApi(getContext(), webhookClient).fetch, {
      overrideGlobalObjects: false,
    });
  };
  return {
    // Rate limits are counted per instance, so maxInstances bounds their total.
    api: onRequest(
      { invoker: "public", timeoutSeconds: 300, memory: "1GiB", maxInstances: 20 },
      async (request, response) => {
        const handleRequest = await (listener ??= loadListener());
        await handleRequest(request, response);
      },
    ),
  };
}
