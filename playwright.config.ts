import { defineConfig } from "@playwright/test";
import { getPorts, LOOPBACK_HOST } from "./dev/ports";
import { getChromiumOptions } from "./dev/stack/chromium";
import { TEST_PORT_OFFSET } from "./dev/stack/environment";

const ACCEPTANCE_TITLE = /acceptance \d|field case|by link/;

export default defineConfig({
  testDir: "tests/e2e",
  outputDir: ".local/browser/results",
  globalSetup: "./tests/e2e/support/startStack.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 360_000,
  // Covers one request timeout of the queue (15 s) and the backoff after it (30 s).
  expect: { timeout: 70_000 },
  reporter: "list",
  // `npm test` runs the first project; both together would exceed its ten minutes on two cores.
  projects: [
    { name: "acceptance", grep: ACCEPTANCE_TITLE },
    { name: "journeys", grepInvert: ACCEPTANCE_TITLE },
  ],
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${getPorts(TEST_PORT_OFFSET).web}`,
    launchOptions: getChromiumOptions(),
    actionTimeout: 70_000,
    screenshot: "only-on-failure",
  },
});
