import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { LOOPBACK_HOST } from "../../dev/ports";
import { resolveFromRoot } from "../../scripts/paths";
import { TEST_PORTS } from "./testServer";

/** Sets the security rules of `projectId`. Until then, a test project allows every client request. */
export async function loadRules(projectId, rules = readFileSync(resolveFromRoot("firestore.rules"), "utf8")) {
  const firestore = { host: LOOPBACK_HOST, port: TEST_PORTS.firestore, rules };
  await (await initializeTestEnvironment({ projectId, firestore })).cleanup();
}
