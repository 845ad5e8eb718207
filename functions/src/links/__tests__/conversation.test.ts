import { buildLicenceFlags } from "@tallyway/domain/access/licence";
import { listNumberedChoices } from "@tallyway/domain/conversation/choices";
import { IDLE_DIALOG } from "@tallyway/domain/conversation/conversationState";
import { getPrompt } from "@tallyway/domain/conversation/getPrompt";
import { handleMessage } from "@tallyway/domain/conversation/handleMessage";
import { findIntent, parseDelayMinutes } from "@tallyway/domain/conversation/parseText";
import { predictPrompts } from "@tallyway/domain/conversation/predictPrompts";
import { describeQuantity } from "@tallyway/domain/conversation/texts";
import { FEATURES } from "@tallyway/domain/model/companies";
import { LANGUAGES } from "@tallyway/domain/model/languages";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addMinutes,
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildFile,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { createTranslator, getVocabulary } from "../translations";

const translate = createTranslator("en");
const THREE_STOPS = { stops: ["pickup", "delivery", "delivery"].map((kind) => buildStopRequest(kind)) };

function buildAnswer(action) {
  if (action.type === "capture_photo") return { kind: "photo", file: buildFile() };
  if (action.type === "capture_position") return { kind: "position", lat: 51, lng: 4, accuracy_m: 10 };
  if (action.type !== "capture_signature") return { kind: "choice", action, label: "" };
  const signature = { signer_name: "Test Signer", signer_role: "site", remarks: "", point_count: 30 };
  return { ...action, ...signature, kind: "signature", file: buildFile() };
}

/** Runs the engine on an in-memory transport. A refused report throws. */
function startConversation({ order, flags = {}, language = "en" } = {}) {
  const chat = {
    bundle: buildBundle(order),
    dialog: IDLE_DIALOG,
    flags: { ...ALL_FLAGS, ...flags },
    numberedChoices: null,
  };
  const getState = () => ({
    ...chat,
    ...chat.bundle,
    driverId: "driver-1",
    now: NOW,
    vocabulary: getVocabulary(language),
  });
  chat.getPrompt = () => getPrompt(getState());
  chat.predictPrompts = () => predictPrompts(getState());
  chat.sendMessage = (message) => {
    const result = handleMessage(getState(), { sent_at: NOW, ...message });
    chat.dialog = result.dialog;
    if (result.report)
      chat.bundle = applyInputs(chat.bundle, [result.report.input], { ...result.report, flags: chat.flags });
    return result;
  };
  chat.sendTexts = (...texts) => texts.map((text) => chat.sendMessage({ kind: "text", text })).at(-1);
  chat.selectChoices = (...labels) =>
    labels
      .map((label) =>
        chat.sendMessage(
          buildAnswer(
            chat.getPrompt().choices.find((choice) => translate(choice.label).startsWith(label)).action,
          ),
        ),
      )
      .at(-1);
  return chat;
}

test.each([
  ["en", "45 min late", 45],
  ["en", "Late 1h30, jam on the A2", 90],
  ["en", "late 20", 20],
  ["de", "1,5 Std. Verspätung", 90],
  ["nl", "20 minuten vertraging", 20],
  ["fr", "2 heures de retard", 120],
  ["pl", "spoznienie 45 min", 45],
  ["ro", "întârzii 30 de minute", 30],
  ["es", "llego 10 minutos tarde", 10],
  ["uk", "запізнюся на 40 хв", 40],
  ["en", "45 min break", undefined],
  ["en", "dock 12 opens late", undefined],
  ["en", "99999 h late", undefined],
])("reads the delay in %s: %s", (language, text, expectedMinutes) => {
  expect(parseDelayMinutes(text, getVocabulary(language), false)).toBe(expectedMinutes);
});

test.each([
  ["en", "Arrived!", "arrived"],
  ["en", "not arrived", undefined],
  ["pl", "dojechalem", "arrived"],
  ["uk", "Приїхав", "arrived"],
  ["de", "yes", "yes"],
  ["en", "???", undefined],
])("reads the keyword in %s: %s", (language, text, expectedIntent) => {
  expect(findIntent(text, getVocabulary(language))).toBe(expectedIntent);
});

test.each([
  ["pl", 2, "2 palety"],
  ["pl", 5, "5 palet"],
  ["ro", 20, "20 de paleți"],
  ["de", 1234.5, "1.234,5 Paletten"],
])("formats a quantity in %s: %d", (language, count, expectedText) => {
  expect(createTranslator(language)(describeQuantity(count, "pallets"))).toBe(expectedText);
});

test.each(["arrived", "yes", "1", "45 min late"])(
  "records '%s' only once confirmed, with the time of the text",
  (text) => {
    const chat = startConversation();
    chat.selectChoices("Accept");
    const sent_at = addMinutes(NOW, -20);
    expect(chat.sendMessage({ kind: "text", text, sent_at }).report).toBeUndefined();
    expect(chat.sendTexts("yes").report.occurredAt).toBe(sent_at);
  },
);

test("passes on other text, a misread text, and a text that the next answer replaces", () => {
  const chat = startConversation();
  const listPosts = (result) => result.chatPosts.map((post) => post.text);
  chat.selectChoices("Accept");
  expect(listPosts(chat.sendTexts("Which dock?"))).toEqual(["Which dock?"]);
  expect(listPosts(chat.sendTexts("30 min late", "arrived"))).toEqual(["30 min late"]);
  expect(listPosts(chat.selectChoices("Send it as a message"))).toEqual(["arrived"]);
  expect(chat.bundle.stops[0].status).toBe("open");
  const queuedArrival = buildAnswer(chat.getPrompt().choices[0].action);
  chat.sendTexts("45 min late");
  expect(listPosts(chat.sendMessage(queuedArrival))).toEqual(["45 min late"]);
});

test.each([
  [{}, ["Accept", "I have arrived", "Pickup done", "Quantities are", "Photograph", "No more pages"], "Sign"],
  [{ events: false }, ["Accept", "Pickup done", "Quantities are", "No paper"], "Sign"],
  [{ proof: false }, ["Accept", "I have arrived", "Pickup done"], "Quantities are"],
  [{}, ["Accept", "I will be late"], "30 minutes"],
])("with the flags %j, predicts the prompts after %j and none after %s", (flags, labels, lastLabel) => {
  const chat = startConversation({ flags });
  let prompt = chat.predictPrompts();
  const findChoice = (label) => prompt.choices.find((choice) => translate(choice.label).startsWith(label));
  for (const label of labels) {
    prompt = findChoice(label).next;
    chat.selectChoices(label);
    expect(prompt).toMatchObject(chat.getPrompt());
  }
  expect(findChoice(lastLabel).next).toBeUndefined();
});

test("rejects with a typed reason", () => {
  const chat = startConversation();
  chat.sendTexts("reject", "No tail lift", "yes");
  expect(chat.bundle.events).toMatchObject([{ type: "rejected", note: "No tail lift" }]);
});

test("a number selects from the list that was sent, not from the current one", () => {
  const chat = startConversation();
  chat.numberedChoices = listNumberedChoices(chat.getPrompt());
  chat.selectChoices("Accept");
  expect(chat.sendTexts("1").report).toBeUndefined();
});

test("prefills a pickup shortage at the only delivery, and asks for it at one of several", () => {
  const reachDelivery = (order) => {
    const chat = startConversation({ order, flags: { proof: false } });
    chat.selectChoices("Accept", "I have arrived", "Pickup done", "Change a quantity");
    chat.sendTexts("eight", "8");
    chat.selectChoices("Short", "Quantities are correct", "I have arrived", "Delivery done");
    return chat.getPrompt();
  };
  expect(reachDelivery().details.map(translate)).toEqual(["Floor tiles: 8 pcs instead of 10 pcs (Short)"]);
  expect(reachDelivery(THREE_STOPS).expects).toBe("number");
});

test("confirms a stop out of order, and can fail it", () => {
  const chat = startConversation();
  expect(
    chat.selectChoices("Accept", "Something else", "I am at another stop", "Delivery").report,
  ).toBeUndefined();
  chat.selectChoices("Yes", "Report an incident", "This stop cannot be done", "Site closed");
  chat.sendTexts("shut", "Gate locked", "yes");
  expect(chat.bundle.events.at(-1)).toMatchObject({ type: "arrived", is_out_of_order: true });
  expect(chat.bundle.incidents).toMatchObject([{ description: "Gate locked" }]);
  expect(chat.bundle.stops[1]).toMatchObject({ status: "failed", failure_reason: "closed" });
});

test("yields a discarded draft's photo for filing while chat is off", () => {
  const chat = startConversation({ flags: { chat: false } });
  chat.selectChoices(
    "Accept",
    "I have arrived",
    "Report an incident",
    "This stop cannot be done",
    "Site closed",
  );
  chat.sendTexts("Gate locked");
  const { report, unsentDraft } = chat.selectChoices("Add a photo", "Discard");
  expect(report).toBeUndefined();
  expect(unsentDraft).toMatchObject({ description: "Unsent draft: Gate locked", photos: [{}] });
  expect(unsentDraft.stop_failure_reason).toBeUndefined();
});

test("under any licence, every offered choice is translated and accepted, and no photo is dropped", () => {
  const choiceIndexes = fc.array(fc.oneof(fc.constant(0), fc.nat(5)), { minLength: 60, maxLength: 60 });
  const property = fc.property(
    fc.subarray([...FEATURES]),
    fc.constantFrom(...LANGUAGES),
    choiceIndexes,
    (features, language, indexes) => {
      const chat = startConversation({ order: THREE_STOPS, flags: buildLicenceFlags(features), language });
      const translateText = createTranslator(language);
      let photoCount = 0;
      for (const index of indexes) {
        const { question, details, choices } = chat.predictPrompts();
        const answer = choices.length > 0 && buildAnswer(choices[index % choices.length].action);
        const result = answer ? chat.sendMessage(answer) : { replies: [] };
        const texts = [question, ...details, ...choices.map(({ label }) => label), ...result.replies];
        expect(texts.map(translateText).join("\n")).not.toMatch(/[a-z]\.[a-z]|\{\{/);
        expect(result.replies.map(({ key }) => key)).not.toContain("notice.outdated");
        const forwardedPhotos = result.chatPosts ?? result.unsentDraft?.photos ?? [];
        photoCount += Number(answer.kind === "photo" && !result.isFileDeclined) - forwardedPhotos.length;
      }
      if (chat.dialog.step.name === "idle")
        expect(chat.bundle.attachments.filter(({ kind }) => kind !== "signature")).toHaveLength(photoCount);
    },
  );
  fc.assert(property, { numRuns: 40 });
});
