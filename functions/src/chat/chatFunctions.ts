import type { GetContext } from "../context";

export function createChatFunctions(_getContext: GetContext): Record<string, unknown> {
  return {};
}
