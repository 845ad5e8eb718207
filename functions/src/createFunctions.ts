import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";
import { createCallFunctions } from "./calls/callFunctions";
import { createChatFunctions } from "./chat/chatFunctions";
import { readServerConfig, regionParameter, signingSecretParameter } from "./config";
import type { ServerContext } from "./context";
import { createServerContext } from "./createServerContext";
import { createApiFunctions } from "./integration/apiFunctions";
import { createLinkFunctions } from "./links/linkFunctions";
import { createMediaFunctions } from "./media/mediaFunctions";
import { createExportFunctions } from "./exports/exportFunctions";
import { createPositionFunctions } from "./positions/positionFunctions";
import { createReportFunctions } from "./reports/reportFunctions";
import type { WebhookClient } from "./webhooks/webhookClient";
import { createWebhookFunctions } from "./webhooks/webhookFunctions";

/** Returns the deployable functions by name. */
export function createFunctions({
  webhookClient,
}: {
  webhookClient: WebhookClient;
}): Record<string, unknown> {
  // Parameters have values only in a function's runtime, not while the CLI loads this module to list the functions.
  if (process.env.FUNCTION_TARGET) readServerConfig();
  initializeApp();
  setGlobalOptions({ region: regionParameter, secrets: [signingSecretParameter], memory: "512MiB" });
  let context: ServerContext | undefined;
  const getContext = (): ServerContext => (context ??= createServerContext());
  return {
    ...createCallFunctions(getContext),
    ...createReportFunctions(getContext),
    ...createMediaFunctions(getContext),
    ...createChatFunctions(getContext),
    ...createPositionFunctions(getContext),
    ...createExportFunctions(getContext),
    ...createLinkFunctions(getContext),
    ...createApiFunctions(getContext, webhookClient),
    ...createWebhookFunctions(getContext, webhookClient),
  };
}
