import { randomUUID } from "node:crypto";
import { afterEach, beforeAll, expect, test, vi } from "vitest";
import { ALL_FLAGS } from "../support/domainFixtures";
import { createLinkServer } from "../support/linkServer";

vi.mock("firebase-functions/logger");

let server;

beforeAll(async () => {
  server = await createLinkServer();
});
afterEach(() => server.setLicenceFlags("principal-1", ALL_FLAGS));

const postText = (link_token, text, fields) =>
  server.requestApi("POST", "/v1/conversations/messages", {
    message_id: randomUUID(),
    link_token,
    text,
    ...fields,
  });

async function sendTexts({ token }, ...texts) {
  let response;
  for (const text of texts) response = await postText(token, text);
  return response.body.text;
}

test("a text-only run completes a transport with a shortage and a delay", async () => {
  await server.setLicenceFlags("principal-1", { proof: false });
  const { transport, driver } = await server.createLinkedTransport();
  expect(await sendTexts(driver, "")).toMatch(/Do you accept it\?[^]*\n1\. Accept\n2\. Reject$/);
  await sendTexts(driver, "1", "arrived", "yes", "loaded", "2", "8", "1", "1", "45 min late", "1");
  await server.addDispatcherMessage(transport, "Use dock 4");
  expect(await sendTexts(driver, "1")).toContain("Dispatch: Use dock 4");
  expect(await sendTexts(driver, "done")).toMatch(
    /^Are these quantities correct\?\nFloor tiles: 8 pcs instead/,
  );
  expect(await sendTexts(driver, "yes")).toContain("The transport is completed");

  const bundle = await server.readBundle(transport.id);
  expect(bundle.transport).toMatchObject({ status: "completed", outcome: "partial" });
  expect(bundle.incidents).toMatchObject([{ type: "delay", channel: "gateway", description: "45 min late" }]);
});

test("a signature step replies with the link, and the page continues from it", async () => {
  const { stops, driver } = await server.createLinkedTransport();
  expect(await sendTexts(driver, "", "1", "1", "1", "1", "1")).toContain(driver.url);
  expect((await driver.readContent()).choices[0].label).toBe("Sign");
  await driver.sendSignature(stops[0]);
  expect(await sendTexts(driver, "status")).toContain("Have you arrived at the delivery");
  const storedDocuments = await Promise.all(
    ["accessLinks", "linkReceipts"].map((name) => server.listDocuments(name)),
  );
  expect(JSON.stringify(storedDocuments)).not.toContain(driver.token);
});

test("a repeated message id returns the first reply and records nothing", async () => {
  const { transport, driver } = await server.createLinkedTransport();
  await sendTexts(driver, "");
  const responses = await Promise.all(
    [1, 2, 3].map(() => postText(driver.token, "1", { message_id: "sms/1", language: "de" })),
  );
  expect(new Set(responses.map(({ body }) => body.text))).toEqual(
    new Set([expect.stringContaining("angenommen")]),
  );
  expect((await server.readBundle(transport.id)).events).toHaveLength(1);
});

test("an API key reports nothing without the driver link's token", async () => {
  const { transport, driver, createTrackingLink } = await server.createLinkedTransport();
  for (const token of [(await createTrackingLink()).token, driver.id, `link_${driver.id}`, transport.id]) {
    expect(await postText(token, "accept")).toMatchObject({
      status: 410,
      body: { text: expect.stringContaining("new link") },
    });
  }
});
