import { defineConfig } from "vitest/config";
import { OFFLINE_ENVIRONMENT } from "../../dev/stack/environment";

// The long run: 10,000 days in memory, split by seed so that they run in parallel, and 40 on the emulator.

const PROCESS_COUNT = 4;
const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);

export default defineConfig({
  test: {
    env: OFFLINE_ENVIRONMENT,
    testTimeout: 600_000,
    maxWorkers: PROCESS_COUNT + 1,
    projects: [
      ...Array.from({ length: PROCESS_COUNT }, (_, index) => ({
        extends: true as const,
        test: {
          name: `seed ${FIRST_SEED + index}`,
          include: ["tests/faults/simulation.unit.test.ts"],
          env: { FAULT_SEED: String(FIRST_SEED + index), FAULT_RUN_COUNT: String(10_000 / PROCESS_COUNT) },
        },
      })),
      {
        extends: true,
        test: {
          name: "emulator",
          include: ["tests/faults/*.test.ts"],
          exclude: ["tests/faults/simulation.unit.test.ts"],
          env: { FAULT_EMULATOR_RUN_COUNT: "40" },
          globalSetup: "tests/support/startFirestore.ts",
        },
      },
    ],
  },
});
