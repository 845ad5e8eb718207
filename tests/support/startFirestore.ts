import { getPorts } from "../../dev/ports";
import { startEmulators } from "../../dev/stack/emulators";
import { TEST_PORT_OFFSET } from "../../dev/stack/environment";
import { setTestJavaOptions } from "./javaOptions";

/** Vitest global setup: starts the Auth and Firestore emulators and returns their teardown. */
export default function startFirestore() {
  setTestJavaOptions();
  return startEmulators({
    runName: "handlers",
    ports: getPorts(TEST_PORT_OFFSET),
    hasFunctions: false,
    // Default rules slow the first request of each new project, and most tests use only the Admin SDK.
    hasRules: false,
  });
}
