import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { ALL_FLAGS, buildStopRequest, NOW } from "../support/domainFixtures";
import { createLinkClient, createLinkServer } from "../support/linkServer";

vi.mock("firebase-functions/logger");

const MAX_PAGE_BYTES = 30_000;
const DAY_SECONDS = 86_400;

let server, fixture, proofIds, chatPhotoId;

function buildDelivery(name) {
  const lines = [{ description: `${name} goods`, ordered_qty: 5, unit: "pcs" }];
  return buildStopRequest("delivery", {
    external_id: name,
    company_name: name,
    address: `${name} Street`,
    customer_reference: `${name}-1`,
    lines,
  });
}

beforeAll(async () => {
  server = await createLinkServer();
  fixture = await server.createLinkedTransport({
    stops: [buildStopRequest("pickup"), ...["Alpha", "Beta", "Gamma"].map(buildDelivery)],
  });
  const { driver, stops, transport } = fixture;
  await driver.selectChoices("Accept");
  await driver.sendSignature(stops[0], {
    signer_name: "L. Driver",
    signer_role: "driver",
    remarks: "Private remark",
  });
  await driver.sendSignature(stops[1], { signer_name: "Alpha Signer" });
  await driver.sendMessage({ kind: "position", lat: 51.123, lng: 4.456, accuracy_m: 9 });
  await driver.sendMessage({ kind: "text", text: "Private remark" });
  await driver.sendPhoto();
  await driver.selectChoices("I will be late", "30 minutes");
  proofIds = (await server.readBundle(transport.id)).stops.map((stop) => stop.proof_id);
  chatPhotoId = (await server.listDocuments(`chats/${transport.id}/messages`, { text: "" }))[0].id;
});
afterEach(() => server.setLicenceFlags("principal-1", ALL_FLAGS));

test.each(["driver", "tracking"])(
  "the %s page is small, self-contained and changes nothing",
  async (kind) => {
    const link = kind === "driver" ? fixture.driver : await fixture.createTrackingLink();
    const readState = () =>
      Promise.all([
        server.readBundle(fixture.transport.id),
        ...["accessLinks", "rateLimits"].map((name) => server.listDocuments(name)),
      ]);
    const expectedState = await readState();
    const response = await link.sendRequest("", {
      headers: { "accept-encoding": "gzip", "accept-language": "uk" },
    });

    expect(link.token).toMatch(/^[0-9a-f]{32}$/);
    expect((await response.arrayBuffer()).byteLength).toBeLessThan(MAX_PAGE_BYTES);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-encoding": "gzip",
      "content-security-policy": expect.stringMatching(
        /^default-src 'none'; script-src 'sha256-\S+'; style-src 'sha256-\S+';/,
      ),
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
      "x-robots-tag": "noindex",
    });
    expect(await readState()).toEqual(expectedState);
  },
);

test.each([
  ["", "pl-PL,en;q=0.5", "pl"],
  ["", "it,de;q=0.7", "de"],
  ["?lang=ro", "de", "ro"],
  ["?lang=xx", "ja", "en"],
])("query '%s' and Accept-Language %s select %s", async (query, header, expectedLanguage) => {
  const response = await fixture.driver.sendRequest(query, { headers: { "accept-language": header } });
  expect(await response.text()).toContain(`<html lang="${expectedLanguage}">`);
});

describe("tracking links", () => {
  const readPage = async (link) => (await link.sendRequest()).text();

  test("show no driver, chat or position", async () => {
    const link = await fixture.createTrackingLink();
    const content = await link.readContent();
    expect(content).toMatchObject({ headline: "On the way", progress: { value: 2, max: 4 } });
    expect(content.stops[0].proof).toMatchObject({ signaturePath: null });
    expect(await readPage(link)).not.toMatch(/(Link|L\.) Driver|link_|1-LNK-1|Private remark|51\.123/);
    expect((await link.sendRequest(`/signatures/${proofIds[0]}`)).status).toBe(404);
  });

  test("for one stop show its estimate or proof and nothing of the others", async () => {
    const { body } = await server.requestApi(
      "POST",
      `/v1/transports/${fixture.transport.id}/tracking-links`,
      {
        stop_id: "Beta",
      },
    );
    const [alphaLink, betaLink] = [
      await fixture.createTrackingLink(fixture.stops[1]),
      createLinkClient(server.app, body.url),
    ];
    expect(await betaLink.readContent()).toMatchObject({
      estimate: { basis: "Reported by the driver" },
      progress: { label: null },
    });
    expect(await readPage(betaLink)).not.toMatch(/Alpha|Gamma|Antwerp/);
    expect(await alphaLink.readContent()).toMatchObject({
      headline: "Delivered",
      estimate: null,
      stops: [{ proof: { facts: ["Alpha goods: 5 pcs", "Signed by Alpha Signer"] } }],
    });

    const foreignLink = await (await server.createLinkedTransport()).createTrackingLink();
    const getSignatureStatus = async (link) => (await link.sendRequest(`/signatures/${proofIds[1]}`)).status;
    expect(await Promise.all([alphaLink, betaLink, foreignLink].map(getSignatureStatus))).toEqual([
      200, 404, 404,
    ]);
    await server.setLicenceFlags("principal-1", { proof: false });
    expect(await getSignatureStatus(alphaLink)).toBe(404);
    expect(await readPage(alphaLink)).not.toContain("Alpha Signer");
  });

  test("hide a driver who signs in the default role", async () => {
    const { transport, stops, driver, createTrackingLink } = await server.createLinkedTransport();
    await driver.selectChoices("Accept");
    await driver.sendSignature(stops[0], { signer_name: "link driver" });
    const link = await createTrackingLink(stops[0]);
    const { proofs } = await server.readBundle(transport.id);
    expect((await link.readContent()).stops[0].proof.facts.at(-1)).toBe("Confirmed by the carrier");
    expect((await link.sendRequest(`/signatures/${proofs[0].id}`)).status).toBe(404);
  });

  test("for one stop depend neither on the number of other stops nor on the work there", async () => {
    const { transport, stops, driver, createTrackingLink } = await server.createLinkedTransport({
      stops: [buildStopRequest("pickup"), ...["Alpha", "Beta"].map(buildDelivery)],
    });
    await driver.selectChoices("Accept", "I have arrived");
    const [alphaLink, betaLink] = await Promise.all(stops.slice(1).map(createTrackingLink));
    const expectedPage = await readPage(betaLink);
    expect((await betaLink.readContent()).progress).toEqual((await alphaLink.readContent()).progress);

    await driver.sendSignature(stops[0]);
    await driver.sendSignature(stops[1]);
    expect((await server.readBundle(transport.id)).transport.finished_stop_count).toBe(2);
    expect(await readPage(betaLink)).toBe(expectedPage);
    const { version } = await (await betaLink.sendRequest("/view")).json();
    await driver.selectChoices("I have arrived");
    expect((await betaLink.sendRequest(`/view?version=${version}`)).status).toBe(200);
  });

  test.each([{ stop_id: "Delta" }, { stop_id: null }, { stop: "Beta" }])(
    "are not widened by the request %j",
    async (body) => {
      expect(
        (await server.requestApi("POST", `/v1/transports/${fixture.transport.id}/tracking-links`, body))
          .status,
      ).toBe(422);
    },
  );
});

test("a chat photo needs the transport's own driver link and the chat flag", async () => {
  const getPhotoStatus = async ({ driver }) => (await driver.sendRequest(`/photos/${chatPhotoId}`)).status;
  expect(await Promise.all([fixture, await server.createLinkedTransport()].map(getPhotoStatus))).toEqual([
    200, 404,
  ]);
  await server.setLicenceFlags("principal-1", { chat: false });
  expect(await getPhotoStatus(fixture)).toBe(404);
});

describe("a token that is not valid gets 410 and no data on every route", () => {
  const revokeLink = ({ transport }, link) =>
    server.callAs("dispatcher-1", "revokeLink", { transport_id: transport.id, link_id: link.id });
  const getStatuses = (kind, token) =>
    Promise.all(
      server.app.routes
        .filter(({ method, path }) => method !== "ALL" && path.startsWith(`/${kind}`))
        .map(async ({ method, path }) => {
          const client = createLinkClient(server.app, `/${kind}/${token}`);
          const response = await (method === "POST"
            ? client.sendMessage({ kind: "text", text: "accept" })
            : client.sendRequest(path.replace(/^.*:token/, "").replace(":id", proofIds[1])));
          expect(await response.text()).not.toMatch(/TR-1|Antwerp/);
          return response.status;
        }),
    );

  test.each([
    ["driver", "revoked", revokeLink],
    ["tracking", "revoked", revokeLink],
    ["tracking", "unlicensed", () => server.setLicenceFlags("principal-1", { tracking: false })],
    [
      "driver",
      "reassigned",
      ({ transport }) =>
        server.callAs("dispatcher-1", "assignDriver", {
          transport_ids: [transport.id],
          driver_id: "driver-1",
        }),
    ],
    [
      "driver",
      "closed four days ago",
      async ({ transport }) => {
        await server.requestApi("POST", `/v1/transports/${transport.id}/cancel`);
        server.advanceClock(4 * DAY_SECONDS);
      },
    ],
    ["driver", "expired", () => server.advanceClock(8 * DAY_SECONDS)],
    ["tracking", "expired", () => server.advanceClock(31 * DAY_SECONDS)],
  ])("%s link, %s", async (kind, _state, invalidateLink) => {
    const ownFixture = await server.createLinkedTransport();
    const link = kind === "driver" ? ownFixture.driver : await ownFixture.createTrackingLink();
    const listLinkIds = async () =>
      (await server.callAs("dispatcher-1", "listLinks", { transport_id: ownFixture.transport.id })).links.map(
        ({ id }) => id,
      );
    expect(await listLinkIds()).toContain(link.id);
    await invalidateLink(ownFixture, link);
    expect(new Set(await getStatuses(kind, link.token))).toEqual(new Set([410]));
    expect(await listLinkIds()).not.toContain(link.id);
  });

  test("a token of the other kind, or a link's id", async () => {
    const { driver, createTrackingLink } = await server.createLinkedTransport();
    const statuses = await Promise.all([
      getStatuses("driver", (await createTrackingLink()).token),
      getStatuses("driver", driver.id),
      getStatuses("tracking", driver.token),
    ]);
    expect(new Set(statuses.flat())).toEqual(new Set([410]));
  });
});

test("limits unknown tokens per address, and requests and messages per link", async () => {
  const limitedServer = await createLinkServer({
    requestsPerMinute: 3,
    unknownTokensPerMinute: 1,
    messagesPerHour: 1,
  });
  limitedServer.context.getNow = () => NOW;
  const { driver } = await limitedServer.createLinkedTransport();
  const sendText = () => driver.sendMessage({ kind: "text", text: "status" });
  const { sendRequest: guessToken } = createLinkClient(limitedServer.app, "/driver/unknown");
  const statuses = [];
  for (const sendRequest of [
    sendText,
    sendText,
    guessToken,
    guessToken,
    driver.sendRequest,
    driver.sendRequest,
  ])
    statuses.push((await sendRequest()).status);
  expect(statuses).toEqual([200, 429, 410, 429, 200, 429]);
});
