import { createFunctions } from "@tallyway/functions/createFunctions";
import { createLoopbackWebhookClient } from "./createLoopbackWebhookClient";

export default createFunctions({ webhookClient: createLoopbackWebhookClient() });
