import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { LOOPBACK_HOST } from "../../../dev/ports";
import { waitForTimeout } from "./virtualTime";

const LATE_WRITE_DELAY_MS = 300;

/**
 * Starts a loopback HTTP server that passes each request to `forwardRequest`, unless `chooseOutcome` picks a fault.
 * A fault that would hang until the client's timeout resets the connection instead.
 */
export async function startFaultyProxy(chooseOutcome, forwardRequest) {
  const pendingRequests = new Set();

  async function handleRequest(incoming, outgoing) {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: method === "GET" ? undefined : await buffer(incoming) };
    const outcome = chooseOutcome(request);
    if (outcome === "unavailable" || outcome === "aborted") {
      const body = JSON.stringify({ error: { status: outcome.toUpperCase(), message: "Injected fault" } });
      return outgoing
        .writeHead(outcome === "aborted" ? 409 : 503, { "content-type": "application/json" })
        .end(body);
    }
    if (outcome === "offline" || outcome === "no_response") return outgoing.destroy();
    if (outcome === "late_write") {
      outgoing.destroy();
      await waitForTimeout(LATE_WRITE_DELAY_MS);
    }
    const response = await forwardRequest(request);
    const body = Buffer.from(await response.arrayBuffer());
    if (outcome !== "success") return outgoing.destroy();
    outgoing
      .writeHead(response.status, { "content-type": response.headers.get("content-type") ?? "" })
      .end(body);
  }

  const server = createServer((incoming, outgoing) => {
    const handling = handleRequest(incoming, outgoing).catch(() => outgoing.destroy());
    pendingRequests.add(handling);
    void handling.then(() => pendingRequests.delete(handling));
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  return {
    port: server.address().port,
    waitUntilIdle: () => Promise.all(pendingRequests),
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
