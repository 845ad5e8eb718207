import type { Page } from "@playwright/test";
import { getPorts, LOOPBACK_HOST } from "../ports";
import { TEST_PORT_OFFSET } from "./environment";

const CHANNEL_URL = `http://${LOOPBACK_HOST}:${getPorts(TEST_PORT_OFFSET).firestore}/google.firestore.v1.Firestore/Listen/channel`;

/** The emulator serves a closed or reloaded page's listeners at every commit. Terminating their channels removes part of that cost. */
export function terminateListenersOnUnload(page: Page): void {
  const sessionIds = new Set<string>();
  const terminateSessions = (): void => {
    const queries = [...sessionIds].map(
      (SID) => new URLSearchParams({ VER: "8", RID: "1", SID, TYPE: "terminate" }),
    );
    sessionIds.clear();
    // The last page can close while the emulator stops.
    void Promise.allSettled(queries.map((query) => fetch(`${CHANNEL_URL}?${query}`, { method: "POST" })));
  };
  page.on("request", (request) => {
    const sessionId = new URL(request.url()).searchParams.get("SID");
    if (sessionId) sessionIds.add(sessionId);
  });
  page.on("domcontentloaded", terminateSessions).on("close", terminateSessions);
}
