import { randomUUID } from "node:crypto";
import { buildStopRequest } from "../support/domainFixtures";
import { expectAccessiblePage } from "./support/accessibility";
import { approveUser, assignTransport } from "./support/dispatchActions";
import { expect, test, waitForServiceWorker } from "./support/fixtures";
import { addGalleryPhotos, signProof } from "./support/proofActions";
import { TEST_PASSWORD } from "./support/testCompany";
import {
  getButton,
  getTimelineEntry,
  getTransportRow,
  getVisibleText,
  searchReference,
} from "./support/transportActions";

/** An upload passes through the cold starts of several emulated functions in turn. */
const UPLOAD_TIMEOUT_MS = 120_000;

test("a transport runs from the TMS request to a signed delivery; acceptance 8: offline sync; field case Missing output: the proof opens on another device; field case Irreversible action: damage after the last stop", async ({
  server,
  createCompany,
  openApp,
}) => {
  test.slow();
  const company = await createCompany();
  await company.connectTms();
  const reference = `TR-${randomUUID().slice(0, 6).toUpperCase()}`;

  const transportId = await test.step("the TMS sends the order", async () => {
    const response = await company.fetchApi("PUT", "/v1/transports/order-1", {
      reference,
      carrier_id: company.carrier.id,
      stops: [
        buildStopRequest("pickup", { external_id: "S1" }),
        buildStopRequest("delivery", { external_id: "S2" }),
      ],
    });
    expect(response.status).toBe(201);
    const [transport] = await server.listDocuments("transports", { principal_id: company.principal.id });
    return transport.id;
  });
  const readBundle = () => server.readBundle(transportId);
  const driver = await openApp(null);

  await test.step("a driver registers, and a dispatcher approves and assigns them", async () => {
    await getButton(driver, "Register").click();
    await driver.getByRole("textbox", { name: "Name", exact: true }).fill("New Driver");
    await driver.getByRole("textbox", { name: "E-mail" }).fill(`${randomUUID()}@example.test`);
    await driver.getByRole("textbox", { name: "Password", exact: true }).fill(TEST_PASSWORD);
    await driver.getByRole("radio", { name: /^Driver/ }).click();
    await driver.getByRole("textbox", { name: "Invite code" }).fill(company.carrier.invite_code);
    await expectAccessiblePage(driver);
    await getButton(driver, "Register").click();
    await expect(driver.getByRole("heading", { name: "Waiting for approval" })).toBeVisible();

    const dispatcher = await openApp(await company.createUser("dispatcher"));
    await approveUser(dispatcher, "New Driver");
    await expect(getVisibleText(driver, /^No transports yet/)).toBeVisible();

    await assignTransport(dispatcher, reference, "New Driver");
    await expect(getTransportRow(driver, reference)).toContainText("New");
    await dispatcher.close();
  });

  await test.step("the driver accepts and signs for the pickup from the next-stop card", async () => {
    for (const name of ["Accept", "Arrived", "Pickup done"]) await getButton(driver, name).click();
    await signProof(driver);
    await expect(getTransportRow(driver, reference)).toContainText("In progress");
    await expectAccessiblePage(driver);
    await expect.poll(readBundle, { timeout: UPLOAD_TIMEOUT_MS }).toMatchObject({
      transport: { status: "in_progress", revision: 1, seen_revision: 1 },
      stops: [{ status: "done" }, { status: "open" }],
      proofs: [{ kind: "pop", signer_name: "Test Signer", status: "uploaded" }],
    });
  });

  const queueBanner = driver.getByRole("status").filter({ hasText: "queued" });

  await test.step("the driver restarts the app offline and delivers with two photos", async () => {
    await getButton(driver, "Arrived").click();
    await getTransportRow(driver, reference).click();
    await expect(getTimelineEntry(driver, "Arrived").filter({ hasText: "New Driver" })).toHaveCount(2);
    await getButton(driver, "Back").click();
    await expect(driver).toHaveURL(/\/transports$/);
    // The processed event can reach the cache before the updated stop does.
    await expect(getButton(driver, "Delivery done")).toBeVisible();
    await waitForServiceWorker(driver);
    await driver.context().setOffline(true);
    await driver.reload();

    await getButton(driver, "Delivery done").click();
    await signProof(driver, { signerName: "Test Receiver", photoCount: 2 });
    await expect(queueBanner).toContainText("1 report queued");
    await expect(getTransportRow(driver, reference)).toContainText("Completed");
    await getTransportRow(driver, reference).click();
    await expect(getTimelineEntry(driver, "Delivery")).toContainText("Waiting to send");
    expect((await readBundle()).transport.status).toBe("in_progress");
  });

  await test.step("everything arrives once, and reaches the TMS in order", async () => {
    await driver.context().setOffline(false);
    await expect.poll(readBundle, { timeout: UPLOAD_TIMEOUT_MS }).toMatchObject({
      transport: { status: "completed", outcome: "full" },
      events: ["accepted", "arrived", "pickup", "arrived", "delivery"].map((type) => ({ type })),
      proofs: [{ status: "uploaded" }, { kind: "pod", signer_name: "Test Receiver", status: "uploaded" }],
    });
    await expect(queueBanner).toHaveCount(0);
    const { proofs, attachments, events } = await readBundle();
    const deliveryFiles = attachments.filter(({ owner_id }) => owner_id === proofs[1].id);
    const photo = { kind: "document", mime: "image/jpeg", is_summary: false };
    expect(deliveryFiles).toMatchObject([{ kind: "signature" }, photo, photo, { is_summary: true }]);
    expect(attachments.filter(({ upload_state }) => upload_state !== "uploaded")).toEqual([]);

    await expect
      .poll(async () =>
        (await company.listTmsMessages(reference)).filter(({ type }) => type === "proof_uploaded"),
      )
      .toHaveLength(2);
    const messages = await company.listTmsMessages(reference);
    expect(messages.map((message) => message.sequence_number)).toEqual(messages.map((_, index) => index + 1));
    expect(messages.filter((message) => events.some(({ type }) => type === message.type))).toMatchObject(
      [null, 1, 1, 2, 2].map((stop_seq, index) => {
        const { id, type, occurred_at } = events[index];
        return {
          id,
          type,
          occurred_at,
          reference,
          external_id: "order-1",
          stop_seq,
          stop_external_id: stop_seq && `S${stop_seq}`,
          qty_changes: [],
        };
      }),
    );
  });

  await test.step("a stakeholder in another browser opens the signature, photos and summary", async () => {
    const stakeholder = await openApp(await company.createUser("stakeholder"));
    await searchReference(stakeholder, reference);
    await expect(getVisibleText(stakeholder, "Completed")).toBeVisible();
    await expect(getTimelineEntry(stakeholder, "Proof of delivery")).toContainText("Signed by Test Receiver");
    await expectAccessiblePage(stakeholder);
    for (const name of ["Signature", "Document 1", "Document 2", "Proof summary"]) {
      await getButton(stakeholder.getByRole("group", { name: "Proof of delivery" }), name).click();
      const viewer = stakeholder.getByRole("dialog");
      await expect
        .poll(() => viewer.locator("img").evaluate((image: HTMLImageElement) => image.naturalWidth))
        .toBeGreaterThan(0);
      await getButton(viewer, "Close").click();
    }
  });

  await test.step("the driver reports damage with a photo after completion", async () => {
    await expect(getButton(driver, "Report event")).toHaveCount(0);
    await getButton(driver, "Report incident").click();
    await driver.getByRole("radio", { name: "Damage" }).click();
    await getButton(driver, "Packaging torn").click();
    await driver.getByRole("checkbox", { name: /Floor tiles/ }).click();
    await addGalleryPhotos(driver, 1);
    await expectAccessiblePage(driver);
    await getButton(driver, "Save").click();
    await expect(getTimelineEntry(driver, "Damage")).toContainText("New Driver");
    const { incidents, stops } = await readBundle();
    expect(incidents).toMatchObject([
      { description: "Packaging torn", line_ids: stops[1].line_ids, failure_reason: null },
    ]);
    await expect
      .poll(() => server.listDocuments("attachments", { owner_id: incidents[0].id }))
      .toMatchObject([{ kind: "photo", upload_state: "uploaded" }]);
  });
});
