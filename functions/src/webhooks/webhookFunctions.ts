import type { GetContext } from "../context";

export function createWebhookFunctions(_getContext: GetContext): Record<string, unknown> {
  return {};
}
