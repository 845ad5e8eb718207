import { createFunctions } from "./createFunctions";
import { createPublicWebhookClient } from "./webhooks/webhookClient";

export default createFunctions({ webhookClient: createPublicWebhookClient() });
