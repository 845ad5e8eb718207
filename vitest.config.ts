import { defineConfig } from "vitest/config";
import { OFFLINE_ENVIRONMENT } from "./dev/stack/environment";

export default defineConfig({
  test: {
    env: OFFLINE_ENVIRONMENT,
    // The default leaves one core unused, which halves the speed on two.
    maxWorkers: "100%",
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: [
            "{domain,functions,dev,bench}/**/__tests__/**/*.test.ts",
            "{mobile,tests}/**/*.unit.test.ts",
          ],
        },
      },
      {
        extends: true,
        test: {
          name: "emulator",
          include: ["tests/{rules,functions,faults}/**/*.test.ts"],
          exclude: ["**/*.unit.test.ts"],
          globalSetup: "tests/support/startFirestore.ts",
        },
      },
      { extends: true, test: { name: "build", include: ["tests/build/*.test.ts"], hookTimeout: 1_200_000 } },
      { extends: true, test: { name: "conformance", include: ["tests/conformance/**/*.test.ts"] } },
    ],
  },
});
