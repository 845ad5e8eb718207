/** A failed request to a function. `code` is a Firebase status such as `permission-denied` or `unavailable`. */
export class ServerError extends Error {
  override readonly name = "ServerError";

  constructor(
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Returns the code of a `ServerError` or a Firebase SDK error, and `unknown` for anything else. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === "object" && error !== null && "code" in error;
  return hasCode && typeof error.code === "string" ? error.code : "unknown";
}
