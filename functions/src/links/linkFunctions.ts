import type { GetContext } from "../context";

export function createLinkFunctions(_getContext: GetContext): Record<string, unknown> {
  return {};
}
