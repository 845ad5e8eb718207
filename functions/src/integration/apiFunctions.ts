import type { GetContext } from "../context";

export function createApiFunctions(_getContext: GetContext): Record<string, unknown> {
  return {};
}
