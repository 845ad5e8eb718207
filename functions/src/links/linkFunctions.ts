import type { getRequestListener } from "@hono/node-server";
import { onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import type { GetContext } from "../context";
import { LINK_FUNCTION_NAME } from "./linkStore";
import { sweepLinkDrafts } from "./sweepLinkDrafts";

type RequestListener = ReturnType<typeof getRequestListener>;

export function createLinkFunctions(getContext: GetContext): Record<string, unknown> {
  let listener: Promise<RequestListener> | undefined;
  // Loaded on the first request, so that the other functions start without the pages and their languages.
  const loadListener = async (): Promise<RequestListener> => {
    const [server, { createLinkApp }, { default: bundles }] = await Promise.all([
      import("@hono/node-server"),
      import("./createLinkApp"),
      import("virtual:page-bundles"),
    ]);
    return server.getRequestListener(createLinkApp(getContext(), bundles).fetch, {
      overrideGlobalObjects: false,
    });
  };
  return {
    // Read limits are counted per instance, so maxInstances bounds their total.
    [LINK_FUNCTION_NAME]: onRequest(
      { invoker: "public", cors: false, maxInstances: 20 },
      async (request, response) => {
        const handleRequest = await (listener ??= loadListener());
        await handleRequest(request, response);
      },
    ),
    sweepLinkDrafts: onSchedule({ schedule: "every 5 minutes", timeoutSeconds: 300 }, () =>
      sweepLinkDrafts(getContext()),
    ),
  };
}
