import { loadRules } from "../../support/loadRules";
import startFirestore from "../../support/startFirestore";
import { describeMismatch, listCases } from "../matrix/cases";
import { COLLECTION_ROWS } from "../matrix/collectionRows";
import { createMatrixEnvironment } from "../matrix/environment";
import { FIELD_ROWS } from "../matrix/fieldRows";
import { WRITE_ROWS } from "../matrix/writeRows";
import { readRootFile } from "../sourceFiles";
import { listMutants } from "./listMutants";
import { prioritizeCases, shuffleCases } from "./prioritizeCases";

// Weakens firestore.rules one edit at a time, and fails unless a case of firestoreRules.test.ts notices each.

const CASES = shuffleCases(listCases([...FIELD_ROWS, ...WRITE_ROWS, ...COLLECTION_ROWS]));

async function findKillingCase(environment, mutant) {
  await loadRules(environment.projectId, mutant.rules);
  const remainingCases = prioritizeCases(CASES, mutant);
  for (let groupSize = 4; remainingCases.length > 0; groupSize *= 2) {
    const [killingCase] = await environment.runCases(remainingCases.splice(0, groupSize), {
      stopsAtFirstMismatch: true,
    });
    if (killingCase) return killingCase;
  }
  return null;
}

async function countSurvivors() {
  const environment = await createMatrixEnvironment();
  const rules = readRootFile("firestore.rules");
  const mutants = listMutants(rules);
  const killingCases = [];
  for (const mutant of mutants) {
    console.log(`firestore.rules:${mutant.lineNumber} ${mutant.original} → ${mutant.replacement}`);
    const killingCase = await findKillingCase(environment, mutant);
    if (killingCase) killingCases.push(killingCase);
    console.log(`  ${killingCase ? describeMismatch(killingCase) : "SURVIVED"}`);
  }

  // A case that also fails without a mutation has noticed nothing.
  await loadRules(environment.projectId, rules);
  const failingCases = await environment.runCases(new Set(killingCases));
  if (failingCases.length > 0)
    throw new Error(`The unmutated rules fail:\n${failingCases.map(describeMismatch).join("\n")}`);

  const survivorCount = mutants.length - killingCases.length;
  console.log(`${CASES.length} cases, ${mutants.length} mutants, ${survivorCount} survivors`);
  return survivorCount;
}

const stopFirestore = await startFirestore();
try {
  process.exitCode = (await countSurvivors()) === 0 ? 0 : 1;
} finally {
  await stopFirestore();
}
