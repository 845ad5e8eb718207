import { once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { commitWrites } from "../commitWrites";
import { callFunction } from "../functionClient";

const CALLABLE = { name: "example" };

async function startEndpoint(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getIdToken: async (forceRefresh) => (forceRefresh ? "renewed" : "expired"),
  };
}

test("a token that the server rejects is renewed once", async () => {
  const endpoint = await startEndpoint(({ headers }, response) =>
    response.writeHead(headers.authorization === "Bearer renewed" ? 200 : 401).end('{"result":7}'),
  );

  expect(await callFunction(endpoint, CALLABLE, {})).toBe(7);
});

test.each([
  [
    400,
    '{"error":{"status":"FAILED_PRECONDITION","details":{"reason":"stop_finished"}}}',
    { code: "failed-precondition", details: { reason: "stop_finished" } },
  ],
  [401, "", { code: "unauthenticated" }],
  [503, "<html>Service Unavailable</html>", { code: "unavailable" }],
  [200, "<html>Wi-Fi login</html>", { code: "unavailable" }],
])("status %i with body %s is an error", async (status, body, expectedError) => {
  const endpoint = await startEndpoint((_request, response) => response.writeHead(status).end(body));

  await expect(callFunction(endpoint, CALLABLE, {})).rejects.toMatchObject(expectedError);
  await expect(commitWrites(endpoint, "create", [], {})).rejects.toMatchObject(expectedError);
});

test("the timeout covers a silent server and a token refresh that hangs", async () => {
  const endpoint = await startEndpoint(() => undefined);

  for (const getIdToken of [endpoint.getIdToken, () => new Promise(() => undefined)]) {
    const call = callFunction({ ...endpoint, getIdToken }, CALLABLE, {}, { timeoutMs: 20 });
    await expect(call).rejects.toMatchObject({ code: "deadline-exceeded" });
  }
});

test("aborting a commit closes its connection", async () => {
  const controller = new AbortController();
  let closeEvent;
  const endpoint = await startEndpoint((_request, response) => {
    closeEvent = once(response, "close");
    controller.abort();
  });

  const commit = commitWrites(endpoint, "create", [], { signal: controller.signal });

  await expect(commit).rejects.toMatchObject({ code: "cancelled" });
  await expect(closeEvent).resolves.toEqual([]);
});
