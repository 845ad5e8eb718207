import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { Webhook } from "standardwebhooks";
import { buildEventInput } from "../support/domainFixtures";
import { buildTender } from "../support/ediFixtures";
import { expect, test } from "./support/fixtures";

test("the deployed functions take an EDI order and retry its messages in order", async ({
  server,
  createCompany,
}) => {
  const requests = [];
  const receiver = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await readText(request) });
    response.writeHead(requests.length % 2 === 1 ? 503 : 204).end();
  });
  await once(receiver.listen(0, "127.0.0.1"), "listening");
  try {
    const { carrier, apiKey, createUser, fetchApi } = await createCompany();
    const url = `http://127.0.0.1:${receiver.address().port}`;
    const { secret } = await (await fetchApi("POST", "/v1/webhook-endpoints", { url })).json();
    const response = await fetch(
      `${server.context.config.functionsBaseUrl}/api/v1/transports?carrier_id=${carrier.id}`,
      {
        method: "POST",
        headers: { authorization: `Bearer ${apiKey}`, "content-type": "application/edi-x12" },
        body: buildTender(),
      },
    );
    const [order] = (await response.json()).results;
    const dispatcher = await createUser("dispatcher");
    await server.sendReports(order.transport_id, [buildEventInput("accepted")], {
      userId: dispatcher.id,
      channel: "dispatcher",
    });
    await fetchApi("POST", `/v1/transports/${order.external_id}/cancel`);

    await expect
      .poll(() => requests.map(({ body, headers }) => new Webhook(secret).verify(body, headers).type))
      .toEqual(["accepted", "accepted", "cancelled", "cancelled"]);
  } finally {
    receiver.close();
  }
});
