import { createProgram } from "@tallyway/functions/admin/createProgram";
import { dispatchMessages } from "@tallyway/functions/webhooks/dispatchMessages";
import { execa } from "execa";
import { Webhook } from "standardwebhooks";
import { expect, it, vi } from "vitest";
import {
  buildEventInput,
  buildHandoverInput,
  buildTransportRequest,
  buildUser,
} from "../support/domainFixtures";
import { createIntegrationServer, startReceiver } from "../support/integrationServer";

vi.mock("firebase-functions/logger");

function spawnCli(projectId, ...cliArguments) {
  return execa("npm", ["run", "--silent", "admin", "--", ...cliArguments], {
    env: { GOOGLE_CLOUD_PROJECT: projectId },
  });
}

async function runCommand(server, commandLine) {
  const printResult = vi.fn();
  await createProgram(() => server.context, printResult).parseAsync(commandLine.split(" "), { from: "user" });
  return printResult.mock.lastCall[0];
}

it("goes from an empty database, through the CLI and the API, to a forwarded delivery", async () => {
  const server = createIntegrationServer();
  const { stdout } = await spawnCli(
    server.projectId,
    "create-principal",
    "Shipper",
    "--time-zone=Europe/Berlin",
    "--features=all",
  );
  const principal = JSON.parse(stdout);
  const carrier = await runCommand(server, "create-carrier Carrier");
  await runCommand(server, `link-companies ${principal.id} ${carrier.id}`);
  const { key, id: keyId } = await runCommand(server, `issue-key ${principal.id} --label TMS`);

  const dispatcher = buildUser("dispatcher", { carrier_id: carrier.id, status: "pending" });
  await server.context.auth.createUser({ uid: dispatcher.id, email: dispatcher.email });
  await server.writeDocuments({ users: [dispatcher] });
  expect(await runCommand(server, "list-pending-users")).toMatchObject([{ id: dispatcher.id }]);
  expect(await runCommand(server, `approve-user ${dispatcher.email}`)).toMatchObject({ status: "active" });

  const receiver = await startReceiver();
  const { body: endpoint } = await server.requestWithKey(key, "POST", "/v1/webhook-endpoints", {
    url: receiver.url,
  });
  const sendOrder = () =>
    server.requestWithKey(
      key,
      "PUT",
      "/v1/transports/order-1",
      buildTransportRequest({ carrier_id: carrier.id }),
    );
  const { transport, stops } = await server.readBundle((await sendOrder()).body.transport_id);
  await server.sendReports(
    transport.id,
    [buildEventInput("accepted"), ...stops.map((stop) => buildHandoverInput(stop))],
    { userId: dispatcher.id, channel: "dispatcher" },
  );
  await dispatchMessages(server.context, transport.id);
  await server.runTasks();
  const messages = receiver.requests.map(({ body, headers }) =>
    new Webhook(endpoint.secret).verify(body, headers),
  );
  expect(messages.map((message) => message.type)).toEqual(["accepted", "pickup", "delivery", "completed"]);

  await runCommand(server, `set-features ${principal.id} events,proof`);
  expect((await sendOrder()).status).toBe(403);
  await runCommand(server, `revoke-key ${keyId}`);
  expect((await sendOrder()).status).toBe(401);
  expect(await runCommand(server, `list-keys ${principal.id}`)).toMatchObject([
    { label: "TMS", revoked_at: expect.any(String) },
  ]);
});

it("refuses unknown companies and invalid settings, and stores nothing", async () => {
  const server = createIntegrationServer();
  await expect(runCommand(server, "issue-key unknown")).rejects.toThrow("principals/unknown does not exist");
  await expect(
    runCommand(server, "create-principal Shipper --time-zone Berlin --features all"),
  ).rejects.toThrow("IANA time zone");
  expect(await server.context.firestore.listCollections()).toEqual([]);
});

it("names the missing project variable", async () => {
  await expect(spawnCli("", "list-carriers")).rejects.toThrow("GOOGLE_CLOUD_PROJECT is missing");
});
