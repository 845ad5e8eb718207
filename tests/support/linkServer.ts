import { randomUUID } from "node:crypto";
import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import { createLinkApp } from "@tallyway/functions/links/createLinkApp";
import { drawPalletPhoto, drawSignature } from "../../dev/seed/drawSampleImages";
import { bundlePages } from "../../scripts/bundlePages";
import { createSeededIntegrationServer } from "./integrationServer";

export const PHOTO_BYTES = drawPalletPhoto();
export const SIGNATURE_BYTES = drawSignature();

/** Makes the requests of the page at `url`. */
export function createLinkClient(app, url) {
  const path = url.replace(/^.*\/link/, "");
  const sendRequest = (suffix = "", init = {}) => app.request(path + suffix, init);
  const readContent = async () => (await (await sendRequest("/view")).json()).content;

  function sendMessage(content, { bytes, id = randomUUID(), age_ms = 0 } = {}) {
    const body = new FormData();
    body.set("message", JSON.stringify({ id, age_ms, content }));
    if (bytes) body.set("file", new Blob([bytes]));
    return sendRequest("/messages", { method: "POST", body });
  }

  async function selectChoices(...labels) {
    let content = await readContent();
    for (const label of labels) {
      const choice = content.choices.find((candidate) => candidate.label === label);
      if (!choice) throw new Error(`"${content.question}" has no choice "${label}"`);
      ({ content } = await (await sendMessage({ kind: "choice", ...choice })).json());
    }
  }

  function sendSignature(stop, overrides = {}) {
    const signer = { signer_name: "Test Signer", signer_role: "site", remarks: "", point_count: 40 };
    return sendMessage(
      { kind: "signature", stop_id: stop.id, qty_changes: [], ...signer, ...overrides },
      { bytes: SIGNATURE_BYTES },
    );
  }

  const sendPhoto = (bytes = PHOTO_BYTES) => sendMessage({ kind: "photo" }, { bytes });
  return {
    token: path.split("/").at(-1),
    sendRequest,
    readContent,
    sendMessage,
    selectChoices,
    sendSignature,
    sendPhoto,
  };
}

/** Adds the link function to a seeded test server. */
export async function createLinkServer(rateLimits) {
  const [server, { bundles }] = await Promise.all([createSeededIntegrationServer(), bundlePages()]);
  const app = createLinkApp(server.context, bundles, rateLimits);

  async function createLink(operationName, input) {
    const link = await server.callAs("dispatcher-1", operationName, input);
    return { ...link, ...createLinkClient(app, link.url) };
  }

  /** Returns a new transport's bundle with a client for its driver link. */
  async function createLinkedTransport(overrides = {}) {
    const bundle = await server.createTransport({ driverId: null, ...overrides });
    const transport_id = bundle.transport.id;
    return {
      ...bundle,
      driver: await createLink("createDriverLink", {
        transport_id,
        driver_name: "Link Driver",
        vehicle_plate: "1-LNK-1",
      }),
      createTrackingLink: (stop) =>
        createLink("createTrackingLink", { transport_id, stop_id: stop?.id ?? null }),
    };
  }

  function addDispatcherMessage({ id }, text) {
    server.advanceClock(1);
    return addChatMessage(server.context, id, {
      user_id: "dispatcher-1",
      author_name: "Dispatch",
      author_role: "dispatcher",
      text,
    });
  }

  return { ...server, app, createLinkedTransport, addDispatcherMessage };
}
