import type { GetContext } from "../context";

export function createExportFunctions(_getContext: GetContext): Record<string, unknown> {
  return {};
}
