import { createHash } from "node:crypto";

/** Returns a SHA-256 document id for `parts`, which may hold any characters. */
export function hashKey(...parts: unknown[]): string {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex");
}
