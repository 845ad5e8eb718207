import { test as baseTest, expect } from "@playwright/test";
import { getPorts, LOOPBACK_HOST } from "../../../dev/ports";
import { createEmulatorContext } from "../../../dev/stack/emulatorContext";
import { TEST_PORT_OFFSET } from "../../../dev/stack/environment";
import { terminateListenersOnUnload } from "../../../dev/stack/listenChannels";
import { createServerActions } from "../../support/serverActions";
import { signIn } from "./signIn";
import { createTestCompany } from "./testCompany";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** The Firestore SDK tries this image after losing its connection. The attempt is tolerated only if it is blocked. */
const FIRESTORE_PROBE_URL = "https://www.google.com/images/cleardot.gif";

/** Runs in the page. Precaching costs more CPU than most tests, so it waits for `waitForServiceWorker`. */
function deferServiceWorker() {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  const registerWorker = serviceWorker.register.bind(serviceWorker);
  const request = new Promise((resolve) => addEventListener("serviceworkerneeded", resolve));
  serviceWorker.register = (scriptUrl) => request.then(() => registerWorker(scriptUrl));
}

export { expect };

export const test = baseTest.extend({
  /** Server handlers and stored documents, on the project that the app uses. Triggers fire here. */
  server: [
    async ({ browserName: _browserName }, provide) =>
      provide(createServerActions(createEmulatorContext(getPorts(TEST_PORT_OFFSET)))),
    { scope: "worker" },
  ],

  createCompany: async ({ server }, provide) => provide((options) => createTestCompany(server, options)),

  /**
   * `openApp(user, { path, ...contextOptions })` opens a browser of its own and signs in unless `user` is null.
   * An uncaught error or a request beyond loopback fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (user, { path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        locale: "en-GB",
        timezoneId: "Europe/Brussels",
        reducedMotion: "reduce",
        ...contextOptions,
      });
      contexts.push(context);
      context.on("page", terminateListenersOnUnload);
      context.on("weberror", (webError) => faults.push(`Uncaught ${webError.error().stack}`));
      context.on("requestfinished", (request) => {
        if (request.url().startsWith(FIRESTORE_PROBE_URL)) faults.push(`Response from ${request.url()}`);
      });
      context.on("request", (request) => {
        if (request.url().startsWith(FIRESTORE_PROBE_URL)) return;
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith("http") && hostname !== LOOPBACK_HOST)
          faults.push(`Request to ${request.url()}`);
      });
      await context.addInitScript(deferServiceWorker);
      const page = await context.newPage();
      await page.goto(path);
      if (user) await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Lets the service worker install, and resolves once it controls `page`, so that a reload works offline. */
export async function waitForServiceWorker(page) {
  await page.evaluate(() => dispatchEvent(new Event("serviceworkerneeded")));
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
