import { readFile } from "node:fs/promises";
import { getRequestListener } from "@hono/node-server";
import { execa } from "execa";
import { expect, it, vi } from "vitest";
import { createSeededIntegrationServer, startHttpServer, startReceiver } from "../support/integrationServer";

vi.mock("firebase-functions/logger");

const SHELL_PRELUDE = `set -eu; curl() { command curl --silent --show-error --fail-with-body --noproxy '*' "$@"; }`;

it("runs every curl example of the integration and EDI guides", async () => {
  const server = await createSeededIntegrationServer();
  const receiver = await startReceiver();
  const apiUrl = await startHttpServer(
    getRequestListener(server.api.fetch, { overrideGlobalObjects: false }),
  );
  const guides = await Promise.all(
    ["docs/integration.md", "docs/edi.md"].map((file) => readFile(file, "utf8")),
  );

  for (const [, example] of guides.join("").matchAll(/```sh\n(.*?)```/gs)) {
    const [endpoint] = await server.listDocuments("webhookEndpoints");
    const env = {
      API: apiUrl,
      KEY: server.key,
      CARRIER_ID: "carrier-1",
      WEBHOOK_URL: receiver.url,
      ENDPOINT_ID: endpoint?.id,
    };
    await execa("sh", ["-c", `${SHELL_PRELUDE}\n${example}`], { env });
  }

  const transports = await server.listDocuments("transports");
  expect(Object.fromEntries(transports.map(({ reference, status }) => [reference, status]))).toMatchObject({
    "TR-10422": "requested",
    "TR-10423": "cancelled",
    "TR-10424": "requested",
  });
  expect(receiver.listMessages()).toMatchObject([{ type: "test" }]);
});
