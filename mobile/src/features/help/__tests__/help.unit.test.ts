import { LIMITS } from "@tallyway/domain/limits";
import { expect, test } from "vitest";
import helpTexts from "../../../i18n/locales/en/help.json";
import { HELP_SECTIONS } from "../helpTopics";

test("each topic is listed in exactly one section", () => {
  expect(HELP_SECTIONS.flatMap(({ topicIds }) => topicIds).sort()).toEqual(
    Object.keys(helpTexts.topics).sort(),
  );
});

test("each placeholder of a topic names a limit", () => {
  const names = [...JSON.stringify(helpTexts.topics).matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
  expect(names.filter((name) => !(name in LIMITS))).toEqual([]);
});
