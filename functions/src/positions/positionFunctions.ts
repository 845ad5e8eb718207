import type { GetContext } from "../context";

export function createPositionFunctions(_getContext: GetContext): Record<string, unknown> {
  return {};
}
