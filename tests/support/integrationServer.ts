import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { issueApiKey } from "@tallyway/functions/admin/apiKeys";
import { createApi } from "@tallyway/functions/integration/createApi";
import { deliverMessages } from "@tallyway/functions/webhooks/deliverMessages";
import { onTestFinished } from "vitest";
import { createLoopbackWebhookClient } from "../../dev/functions/createLoopbackWebhookClient";
import { createTestServer } from "./testServer";

/** Serves `handleRequest` on a free loopback port until the test ends, and returns its URL. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Starts a webhook receiver. `getStatus(requestIndex)` chooses each answer; null never answers. */
export async function startReceiver(getStatus = () => 204) {
  const requests = [];
  const url = await startHttpServer(async (request, response) => {
    const body = await readText(request);
    const status = getStatus(requests.length);
    requests.push({ headers: request.headers, body, status });
    if (status !== null) response.writeHead(status).end();
  });
  const listMessages = () =>
    requests.filter(({ status }) => status === 204).map(({ body }) => JSON.parse(body));
  return { url, requests, listMessages };
}

/** Returns an empty test server with the REST API, a task runner and a clock that can jump ahead. */
export function createIntegrationServer({ rateLimits, client = createLoopbackWebhookClient() } = {}) {
  const server = createTestServer();
  const api = createApi(server.context, client, rateLimits);
  let clockOffsetMs = 0;
  server.context.getNow = () => new Date(Date.now() + clockOffsetMs).toISOString();

  function advanceClock(seconds) {
    clockOffsetMs += seconds * 1000;
  }

  async function requestWithKey(key, method, path, body, headers = {}) {
    const response = await api.request(path, {
      method,
      headers: {
        ...(key && { authorization: `Bearer ${key}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
      body: typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  /** Runs all tasks, and those that they enqueue, as a real queue may: twice, overlapping and newest first. */
  async function runTasks() {
    while (server.tasks.length > 0) {
      const tasks = server.tasks.splice(0).reverse();
      advanceClock(Math.max(...tasks.map((task) => task.delaySeconds ?? 0)));
      await Promise.all(
        [...tasks, ...tasks].map((task) => deliverMessages(server.context, client, task.data)),
      );
    }
  }

  return { ...server, api, client, advanceClock, requestWithKey, runTasks };
}

/** Adds the seeded companies and `requestApi`, which uses a key of `principal-1`. */
export async function createSeededIntegrationServer(options) {
  const server = createIntegrationServer(options);
  await server.seedCompanies();
  const { key } = await issueApiKey(server.context, "principal-1");
  const requestApi = (...request) => server.requestWithKey(key, ...request);
  const getApiBody = async (path) => (await requestApi("GET", path)).body;
  return { ...server, key, requestApi, getApiBody };
}
