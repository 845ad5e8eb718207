import { LIMITS } from "@tallyway/domain/limits";
import { getUnseenChange } from "@tallyway/domain/transports/transportGroups";
import { sweepLinkDrafts } from "@tallyway/functions/links/sweepLinkDrafts";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { ALL_FLAGS } from "../support/domainFixtures";
import { createLinkServer } from "../support/linkServer";

vi.mock("firebase-functions/logger");

let server;

beforeAll(async () => {
  server = await createLinkServer();
});
afterEach(() => server.setLicenceFlags("principal-1", ALL_FLAGS));

const listFailedReports = ({ id }) => server.listDocuments("failedReports", { transport_id: id });
const listChatMessages = ({ id }) => server.listDocuments(`chats/${id}/messages`);
const disableFlag = (flag) => server.setLicenceFlags("principal-1", { [flag]: false });

async function reachSignature() {
  const fixture = await server.createLinkedTransport();
  await fixture.driver.selectChoices("Accept", "I have arrived", "Pickup done", "Quantities are correct");
  await fixture.driver.sendPhoto();
  await fixture.driver.selectChoices("No more pages");
  return fixture;
}

test("a repeated or doubled answer records once, at the time when it was given", async () => {
  const { transport, driver } = await server.createLinkedTransport();
  await driver.selectChoices("Accept");
  server.advanceClock(3600);
  const answer = { kind: "choice", ...(await driver.readContent()).choices[0] };
  await Promise.all(["a", "a", "b"].map((id) => driver.sendMessage(answer, { id, age_ms: 1_800_000 })));
  await Promise.all(
    ["c", "c"].map((id) => driver.sendMessage({ kind: "text", text: "Which dock?" }, { id })),
  );

  const { events } = await server.readBundle(transport.id);
  expect(events).toMatchObject([
    { type: "accepted" },
    { type: "arrived", channel: "link", author_name: "Link Driver" },
  ]);
  expect(Date.parse(events[1].received_at) - Date.parse(events[1].occurred_at)).toBeGreaterThanOrEqual(
    1_800_000,
  );
  expect(await listChatMessages(transport)).toMatchObject([{ text: "Which dock?" }]);
});

test("an answer marks the assignment as seen, but not a later change", async () => {
  const { transport, driver } = await server.createLinkedTransport();
  const readUnseenChange = async () =>
    getUnseenChange(await server.readDocument(`transports/${transport.id}`));
  expect(await readUnseenChange()).toBe("assigned");
  await driver.selectChoices("Accept");
  expect(await readUnseenChange()).toBeNull();

  await server.requestApi("POST", `/v1/transports/${transport.id}/cancel`);
  await driver.sendMessage({ kind: "text", text: "Which dock?" });
  expect(await readUnseenChange()).toBe("cancelled");
});

test.each([
  ["transport_cancelled", ({ id }) => server.requestApi("POST", `/v1/transports/${id}/cancel`)],
  [
    "driver_not_assigned",
    ({ id }) => server.callAs("dispatcher-1", "assignDriver", { transport_ids: [id], driver_id: "driver-1" }),
  ],
  ["feature_not_licensed", () => disableFlag("proof")],
])("a late signature is filed with its paper as %s", async (failure_reason, changeTransport) => {
  const { transport, stops, driver } = await reachSignature();
  await changeTransport(transport);

  expect((await driver.sendSignature(stops[0])).status).toBe(200);
  const failedReports = await listFailedReports(transport);
  expect(failedReports).toMatchObject([
    { failure_reason, report: { attachments: [{ kind: "signature" }, { kind: "document" }] } },
  ]);
  expect((await server.readBundle(transport.id)).proofs).toEqual([]);
  if (failure_reason !== "driver_not_assigned") return;
  expect((await driver.sendSignature(stops[0])).status).toBe(410);
  await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: failedReports[0].id });
  expect((await server.readBundle(transport.id)).stops[0].status).toBe("done");
});

describe("an unsent draft", () => {
  const listFiledPhotos = async (transport) =>
    (await listFailedReports(transport)).flatMap(({ remote_keys }) => remote_keys);

  test.each([
    [
      "is revoked",
      (id, link) => server.callAs("dispatcher-1", "revokeLink", { transport_id: id, link_id: link.id }),
    ],
    [
      "is reassigned",
      (id) => server.callAs("dispatcher-1", "assignDriver", { transport_ids: [id], driver_id: "driver-1" }),
    ],
    [
      "is about to expire",
      (_id, link) =>
        server.advanceClock((Date.parse(link.expires_at) - Date.parse(server.context.getNow())) / 1000 - 600),
    ],
  ])("is filed once when its link %s", async (_state, endLink) => {
    const { transport, driver } = await server.createLinkedTransport();
    await driver.sendMessage({
      kind: "choice",
      label: "Damage",
      action: { type: "start_incident", incident_type: "damage" },
    });
    await driver.sendMessage({ kind: "text", text: "Pallet crushed" });
    await driver.sendPhoto();
    await sweepLinkDrafts(server.context);
    expect(await listFailedReports(transport)).toEqual([]);

    await endLink(transport.id, driver);
    await sweepLinkDrafts(server.context);
    await sweepLinkDrafts(server.context);
    const failedReports = await listFailedReports(transport);
    expect(failedReports).toHaveLength(1);
    await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: failedReports[0].id });
    expect(await server.readBundle(transport.id)).toMatchObject({
      incidents: [{ type: "damage", description: "Unsent draft: Pallet crushed" }],
      attachments: [{ kind: "photo", upload_state: "uploaded" }],
    });
  });

  test("is filed with its paper when abandoned without the photos flag", async () => {
    await disableFlag("photos");
    const { transport, driver } = await reachSignature();
    await driver.selectChoices("Back", "Back");
    expect(await listFiledPhotos(transport)).toHaveLength(1);
    expect(await listChatMessages(transport)).toEqual([]);
  });
});

test("a link cannot report on another transport's stop or line", async () => {
  const [{ stops, driver }, other] = await Promise.all([reachSignature(), server.createTransport()]);
  const qty_changes = [{ line_id: other.lines[0].id, ordered_qty: 10, actual_qty: 0, reason: "short" }];
  await driver.sendSignature(stops[0], { qty_changes });
  await driver.sendSignature(other.stops[0]);
  await driver.sendMessage({
    kind: "choice",
    label: "",
    action: { type: "arrive", stop_id: other.stops[0].id },
  });
  expect(await server.readBundle(other.transport.id)).toEqual(other);
});

test("refuses malformed messages and files", async () => {
  const { stops, driver } = await server.createLinkedTransport();
  const responses = await Promise.all([
    driver.sendRequest("/messages", { method: "POST", body: "text" }),
    driver.sendMessage({ kind: "text", text: "x".repeat(LIMITS.maxChatMessageLength + 1) }),
    driver.sendMessage({ kind: "photo" }),
    driver.sendSignature(stops[0], { point_count: 3 }),
    driver.sendPhoto(Buffer.from("<svg/>")),
    driver.sendPhoto(Buffer.alloc(2 * LIMITS.maxPhotoBytes)),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([422, 422, 422, 422, 415, 413]);
  expect((await driver.readContent()).entries).toEqual([]);
});

describe("licence flags", () => {
  const sendAction = (driver, action) => driver.sendMessage({ kind: "choice", label: "Forged", action });
  const countDocuments =
    (name, filters) =>
    async ({ id }) =>
      (await server.listDocuments(name, { transport_id: id, ...filters })).length;
  const countChatMessages = async (transport) => (await listChatMessages(transport)).length;

  test.each([
    [
      "events",
      ({ driver, stops }) => sendAction(driver, { type: "arrive", stop_id: stops[0].id }),
      countDocuments("events", { type: "arrived" }),
    ],
    ["proof", ({ driver, stops }) => driver.sendSignature(stops[0]), countDocuments("proofs")],
    [
      "deviations",
      ({ driver, stops, lines }) =>
        driver.sendSignature(stops[0], {
          qty_changes: [{ line_id: lines[0].id, ordered_qty: 10, actual_qty: 8, reason: "short" }],
        }),
      countDocuments("deviations"),
    ],
    [
      "incidents",
      async ({ driver }) => {
        await sendAction(driver, { type: "open", step: "delay" });
        await sendAction(driver, { type: "delay", minutes: 30 });
      },
      countDocuments("incidents"),
    ],
    [
      "gps",
      ({ driver }) => driver.sendMessage({ kind: "position", lat: 51, lng: 4, accuracy_m: 9 }),
      countDocuments("latestPositions"),
    ],
    ["chat", ({ driver }) => driver.sendMessage({ kind: "text", text: "Which dock?" }), countChatMessages],
    ["photos", ({ driver }) => driver.sendPhoto(), countChatMessages],
  ])("a link holder's request needs %s", async (flag, sendRequest, countRecords) => {
    const fixture = await server.createLinkedTransport();
    await fixture.driver.selectChoices("Accept");
    await disableFlag(flag);
    await sendRequest(fixture);
    expect(await countRecords(fixture.transport)).toBe(0);
    await server.setLicenceFlags("principal-1", ALL_FLAGS);
    await sendRequest(fixture);
    expect(await countRecords(fixture.transport)).toBe(1);
  });
});

test("a poll has no body until something changes, and shows no chat from before the link", async () => {
  const { transport, driver } = await server.createLinkedTransport();
  server.advanceClock(-60);
  await server.addDispatcherMessage(transport, "Earlier");
  server.advanceClock(60);
  const { version } = await (await driver.sendRequest("/view")).json();
  expect((await driver.sendRequest(`/view?version=${version}`)).status).toBe(204);
  await server.addDispatcherMessage(transport, "Use dock 4");
  const { content } = await (await driver.sendRequest(`/view?version=${version}`)).json();
  expect(content.entries).toEqual([{ author: "staff", caption: "Dispatch", text: "Use dock 4" }]);
  await disableFlag("chat");
  expect((await driver.readContent()).entries).toEqual([]);
});
