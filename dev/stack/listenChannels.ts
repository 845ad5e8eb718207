import type { BrowserContext } from "@playwright/test";

const urlsByContext = new WeakMap<BrowserContext, Map<string, URL>>();

/** Records the channels that carry the Firestore listeners of `context`, for `terminateListenChannels`. */
export function trackListenChannels(context: BrowserContext): void {
  const urlsBySessionId = new Map<string, URL>();
  urlsByContext.set(context, urlsBySessionId);
  context.on("requestfinished", (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get("SID");
    if (sessionId && request.method() === "POST") urlsBySessionId.set(sessionId, url);
  });
}

/** The emulator keeps the listeners of a closed or reloaded page, and runs their queries again after every commit. */
export async function terminateListenChannels(context: BrowserContext): Promise<void> {
  const urlsBySessionId = urlsByContext.get(context);
  for (const url of urlsBySessionId?.values() ?? []) {
    url.searchParams.set("TYPE", "terminate");
    await fetch(url, { method: "POST" });
  }
  urlsBySessionId?.clear();
}

export async function closeBrowserContext(context: BrowserContext): Promise<void> {
  await context.close();
  await terminateListenChannels(context);
}
