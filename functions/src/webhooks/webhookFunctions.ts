import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { onTaskDispatched } from "firebase-functions/tasks";
import type { GetContext } from "../context";
import { deliverMessages } from "./deliverMessages";
import { DELIVERY_FUNCTION_NAME, deliveryTaskSchema } from "./deliveryQueue";
import { dispatchMessages } from "./dispatchMessages";
import { sweepWebhooks } from "./sweepWebhooks";
import type { WebhookClient } from "./webhookClient";

export function createWebhookFunctions(
  getContext: GetContext,
  client: WebhookClient,
): Record<string, unknown> {
  return {
    handleWebhookMessageCreated: onDocumentCreated(
      { document: "webhookMessages/{id}", retry: true },
      async ({ data }) => {
        if (data) await dispatchMessages(getContext(), String(data.get("transport_id")));
      },
    ),
    // These retries cover a task that crashed or ran early. A receiver's failure enqueues a new, delayed task.
    [DELIVERY_FUNCTION_NAME]: onTaskDispatched(
      {
        timeoutSeconds: 300,
        retryConfig: { maxAttempts: 100, minBackoffSeconds: 1, maxBackoffSeconds: 30 },
        rateLimits: { maxConcurrentDispatches: 1000 },
      },
      ({ data }) => deliverMessages(getContext(), client, deliveryTaskSchema.parse(data)),
    ),
    sweepWebhooks: onSchedule({ schedule: "every 5 minutes", timeoutSeconds: 300 }, () =>
      sweepWebhooks(getContext()),
    ),
  };
}
