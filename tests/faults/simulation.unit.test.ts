import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { createScenarioArbitrary } from "./support/scenario";
import { simulateScenario } from "./support/simulateScenario";

// Injected faults make the handlers log thousands of expected failures.
vi.mock("firebase-functions/logger", () => ({ warn: () => undefined, error: () => undefined }));

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 300);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 2000;

test(
  `no report is lost or duplicated in ${RUN_COUNT} working days with faults`,
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const totals = { accepted: 0, filed: 0, unreadable: 0 };
    let runCount = 0;
    const property = fc.asyncProperty(createScenarioArbitrary(), async (scenario) => {
      for (const [outcome, count] of Object.entries(await simulateScenario(scenario)))
        totals[outcome] += count;
      if (++runCount % 500 === 0) console.info(`Seed ${SEED}: ${runCount} runs passed`);
    });
    // Shrinking a failure that depends on timing takes thousands of runs, so it is opt-in.
    const endOnFailure = !process.env.FAULT_SHRINK;
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, endOnFailure, includeErrorInReport: true });

    console.info(`Saved reports by outcome, seed ${SEED}:`, totals);
    // Shows that the scenarios reach each outcome.
    for (const count of Object.values(totals)) expect(count).toBeGreaterThan(0);
  },
);
