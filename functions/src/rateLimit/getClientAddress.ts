/** Returns the last `X-Forwarded-For` entry: Google's front end appends it, and the client controls all others. */
export function getClientAddress(forwardedFor: string | undefined): string {
  return forwardedFor?.split(",").at(-1)?.trim() || "unknown";
}
