import { foldCaseAndDiacritics } from "../text/foldCaseAndDiacritics";
import { delayMinutesSchema } from "./messages";

const INTENTS = [
  "yes",
  "no",
  "back",
  "repeat",
  "accept",
  "reject",
  "arrived",
  "done",
  "problem",
  "late",
] as const;
export type Intent = (typeof INTENTS)[number];

/** Comma-separated phrases of one language, for each intent and unit of time. */
export type Keywords = Record<Intent | "minutes" | "hours", string>;

/** A longer text is a message for the dispatcher, even if it mentions a delay. */
const MAX_DELAY_WORD_COUNT = 12;

/** Splits into numbers and words, without case, accents or punctuation. */
function splitWords(text: string): string[] {
  return foldCaseAndDiacritics(text).match(/\d+(?:[.,:]\d+)?|\p{L}+/gu) ?? [];
}

function listPhrases(vocabulary: readonly Keywords[], name: keyof Keywords): string[] {
  return vocabulary
    .flatMap((keywords) => keywords[name].split(","))
    .map((phrase) => splitWords(phrase).join(" "));
}

/** Matches the whole of `text`, so that "not arrived" is no arrival. Earlier languages in `vocabulary` win. */
export function findIntent(text: string, vocabulary: readonly Keywords[]): Intent | undefined {
  const phrase = splitWords(text).join(" ");
  return vocabulary.flatMap((keywords) =>
    INTENTS.filter((intent) => listPhrases([keywords], intent).includes(phrase)),
  )[0];
}

/** Reads "45 min late", "1.5 h delay" or "late 1h30". With `isDelayExpected`, a duration alone is enough. */
export function parseDelayMinutes(
  text: string,
  vocabulary: readonly Keywords[],
  isDelayExpected: boolean,
): number | undefined {
  const words = splitWords(text);
  const isKeyword = (name: keyof Keywords, word = ""): boolean =>
    listPhrases(vocabulary, name).includes(word);
  const isDelay = isDelayExpected || words.some((word) => isKeyword("late", word));
  if (!isDelay || words.length > MAX_DELAY_WORD_COUNT) return undefined;

  const isSingleNumber = words.filter((word) => !isKeyword("late", word)).length === 1;
  const minutes = words.reduce((total, word, index) => {
    const value = Number(word.replace(",", "."));
    if (Number.isNaN(value)) return total;
    if (isKeyword("hours", words[index + 1])) return total + value * 60;
    const isMinutes =
      isSingleNumber ||
      [1, 2].some((length) => isKeyword("minutes", words.slice(index + 1, index + 1 + length).join(" "))) ||
      isKeyword("hours", words[index - 1]);
    return isMinutes ? total + value : total;
  }, 0);
  return delayMinutesSchema.safeParse(Math.round(minutes)).data;
}
