import type { GetContext } from "../context";

export function createMediaFunctions(_getContext: GetContext): Record<string, unknown> {
  return {};
}
