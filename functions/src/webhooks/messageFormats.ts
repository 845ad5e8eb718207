import type { WebhookBody } from "@tallyway/domain/webhooks/webhookSchemas";
import type { Envelope } from "../edi/envelope";
import { canWriteIftsta, writeIftsta } from "../edi/writeIftsta";
import { canWriteX12Status, writeX12Status } from "../edi/writeX12Status";
import type { WebhookEndpoint } from "./webhookEndpoints";

interface MessageFormat {
  contentType: string;
  /** False for a message that has no equivalent in the format, which is then not sent. */
  canWrite: (message: WebhookBody) => boolean;
  writeBody: (message: WebhookBody, envelope: Envelope) => string;
}

export const MESSAGE_FORMATS: Record<WebhookEndpoint["format"], MessageFormat> = {
  json: {
    contentType: "application/json",
    canWrite: () => true,
    writeBody: (message) => JSON.stringify(message),
  },
  edifact: { contentType: "application/edifact", canWrite: canWriteIftsta, writeBody: writeIftsta },
  x12: { contentType: "application/edi-x12", canWrite: canWriteX12Status, writeBody: writeX12Status },
};
