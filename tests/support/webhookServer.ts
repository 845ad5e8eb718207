import { dispatchMessages } from "@tallyway/functions/webhooks/dispatchMessages";
import { buildEventInput } from "./domainFixtures";
import { createSeededIntegrationServer, startReceiver } from "./integrationServer";

/** Adds webhook endpoints and message forwarding to a seeded test server. */
export async function createWebhookServer(options) {
  const server = await createSeededIntegrationServer(options);

  async function addEndpoint(settings = {}, getStatus = undefined) {
    const receiver = await startReceiver(getStatus);
    const { body } = await server.requestApi("POST", "/v1/webhook-endpoints", {
      url: receiver.url,
      ...settings,
    });
    const path = `/v1/webhook-endpoints/${body.id}`;
    const readLog = async () =>
      (await server.requestApi("GET", `${path}/deliveries`)).body.data.sort(
        (left, right) => left.sequence_number - right.sequence_number,
      );
    const listTypes = () => receiver.listMessages().map((message) => message.type);
    return { ...body, ...receiver, path, readLog, listTypes };
  }

  /** Reports `accepted` and then `stopEventTypes` at the pickup of a new transport, and returns its id. */
  async function reportEvents(...stopEventTypes) {
    const { transport, stops } = await server.createTransport();
    await server.sendReports(transport.id, [
      buildEventInput("accepted"),
      ...stopEventTypes.map((type) => buildEventInput(type, stops[0])),
    ]);
    return transport.id;
  }

  async function forwardMessages(...transportIds) {
    await Promise.all([...transportIds, ...transportIds].map((id) => dispatchMessages(server.context, id)));
    await server.runTasks();
  }

  return { ...server, addEndpoint, reportEvents, forwardMessages };
}
