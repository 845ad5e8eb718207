import fc from "fast-check";
import { DEFAULT_VARIANT } from "../matrix/cases";

const GENERIC_WORDS =
  /^(data|value|size|request|resource|transport|profile|principal_id|carrier_id|flags|active|null)$/;

/** Neighbouring cases tend to fail together, so a mixed order reaches a failing one sooner. */
export function shuffleCases(cases) {
  return fc.sample(fc.shuffledSubarray(cases, { minLength: cases.length }), { seed: 1, numRuns: 1 })[0];
}

function interleaveLists(lists) {
  const maxLength = Math.max(...lists.map((list) => list.length));
  return Array.from({ length: maxLength }, (_, index) => lists.flatMap((list) => list[index] ?? [])).flat();
}

/**
 * Returns all of `cases`, the likely killers of `mutant` first. These are refusals in its collection, taken in
 * turn from those that name one of its words or fields and from each kind of near miss.
 */
export function prioritizeCases(cases, { collectionName, argumentFields, original, replacement }) {
  const refusals = cases.filter(
    ({ isAllowed, row }) => !isAllowed && row.name.includes(collectionName ?? ""),
  );
  const listMentions = (keywords) =>
    refusals.filter(({ title }) => keywords.some((keyword) => title.includes(keyword)));
  const words =
    replacement === "true" ? (original.match(/[A-Z]?[a-z_]{3,}/g) ?? []) : ["overwrite", "delete"];
  const keywords = words.map((word) => word.toLowerCase()).filter((word) => !GENERIC_WORDS.test(word));
  const likelyCases = interleaveLists([
    ...keywords.flatMap((keyword) => [
      listMentions([`{ ${keyword}:`, `off: ${keyword}`]),
      listMentions([keyword]),
    ]),
    listMentions(argumentFields.map((field) => `{ ${field}:`)),
    refusals.filter(({ row }) => row.identityNames),
    refusals.filter(({ variant }) => variant !== DEFAULT_VARIANT),
    refusals.filter(({ row, variant }) => variant === DEFAULT_VARIANT && row.grants.length > 0),
  ]);
  return [...new Set([...likelyCases, ...cases])];
}
