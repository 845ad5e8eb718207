import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { LOOPBACK_HOST } from "../../../dev/ports";
import startFirestore from "../../support/startFirestore";
import { TEST_PORTS } from "../../support/testServer";
import { DEFAULT_VARIANT, listCases } from "../matrix/cases";
import { COLLECTION_ROWS } from "../matrix/collectionRows";
import { compareByVariant, createMatrixEnvironment } from "../matrix/environment";
import { FIELD_ROWS } from "../matrix/fieldRows";
import { WRITE_ROWS } from "../matrix/writeRows";
import { readRootFile } from "../sourceFiles";
import { listMutants } from "./listMutants";

// Weakens firestore.rules one edit at a time, and fails unless a case of firestoreRules.test.ts notices each.

const ROWS = [...FIELD_ROWS, ...WRITE_ROWS, ...COLLECTION_ROWS];

async function loadRules(projectId, rules) {
  const firestore = { host: LOOPBACK_HOST, port: TEST_PORTS.firestore, rules };
  await (await initializeTestEnvironment({ projectId, firestore })).cleanup();
}

/**
 * Orders `cases` by how likely they kill `mutant`: refusals, in its collection, that name its fields or flag,
 * and that differ little from an allowed request.
 */
function prioritizeCases(cases, { collectionName, original, replacement }) {
  const isWidened = replacement !== "true";
  const keywords = isWidened ? ["overwrite"] : (original.match(/(?<=\.)\w{3,}/g) ?? []);
  const computeScore = ({ isAllowed, row, title, variant }) =>
    16 * !isAllowed +
    8 * (collectionName !== null && row.name.includes(collectionName)) +
    4 * (isWidened || row.grants.length > 0 || row.identityNames !== undefined) +
    2 * keywords.some((keyword) => title.includes(original.includes("'active'") ? "blocked" : keyword)) +
    (variant === DEFAULT_VARIANT);
  return cases
    .map((testCase) => ({ ...testCase, score: computeScore(testCase) }))
    .sort((left, right) => right.score - left.score || compareByVariant(left, right));
}

async function countSurvivors() {
  const environment = await createMatrixEnvironment();
  const baselineMismatches = await environment.findMismatches(ROWS);
  if (baselineMismatches.length > 0)
    throw new Error(`The unmutated rules fail:\n${baselineMismatches.join("\n")}`);

  const cases = listCases(ROWS);
  const mutants = listMutants(readRootFile("firestore.rules"));
  let survivorCount = 0;
  for (const mutant of mutants) {
    await loadRules(environment.projectId, mutant.rules);
    const [mismatch] = await environment.runCases(prioritizeCases(cases, mutant), {
      stopsAtFirstMismatch: true,
    });
    if (!mismatch) survivorCount += 1;
    console.log(
      `firestore.rules:${mutant.lineNumber} ${mutant.original} → ${mutant.replacement}\n  ${mismatch ?? "SURVIVED"}`,
    );
  }
  console.log(`${cases.length} cases, ${mutants.length} mutants, ${survivorCount} survivors`);
  return survivorCount;
}

const stopFirestore = await startFirestore();
try {
  process.exitCode = (await countSurvivors()) === 0 ? 0 : 1;
} finally {
  await stopFirestore();
}
