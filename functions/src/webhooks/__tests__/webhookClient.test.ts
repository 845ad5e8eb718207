import { once } from "node:events";
import { Agent, createServer } from "node:http";
import { expect, it, onTestFinished } from "vitest";
import { createPublicWebhookClient, createWebhookClient } from "../webhookClient";

async function startServer(handleRequest) {
  const connections = [];
  const server = createServer(handleRequest).on("connection", (socket) => connections.push(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { port: server.address().port, connections };
}

function resolveToLoopback(_hostname, options, callback) {
  const address = "127.0.0.1";
  setImmediate(() => callback(null, options.all ? [{ address, family: 4 }] : address, 4));
}

it.each(["https://127.0.0.1", "https://tms.example.test", "http://127.0.0.1"])(
  "the production client does not connect to a private address given as %s",
  async (origin) => {
    const { port, connections } = await startServer();
    const client = createPublicWebhookClient(resolveToLoopback);
    await expect(client.postMessage(`${origin}:${port}`, {}, "")).rejects.toThrow("is not allowed");
    expect(connections).toEqual([]);
  },
);

it("follows no redirect", async () => {
  const target = await startServer();
  const { port } = await startServer((_request, response) =>
    response.writeHead(307, { location: `http://127.0.0.1:${target.port}` }).end(),
  );
  const client = createWebhookClient({ "http:": new Agent() });
  expect(await client.postMessage(`http://127.0.0.1:${port}`, {}, "")).toBe(307);
  expect(target.connections).toEqual([]);
});

it("times out when the receiver does not answer", async () => {
  const { port } = await startServer();
  const client = createWebhookClient({ "http:": new Agent() }, 50);
  await expect(client.postMessage(`http://127.0.0.1:${port}`, {}, "")).rejects.toThrow(
    "No response in 50 ms",
  );
});
