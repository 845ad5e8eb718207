import { devNull } from "node:os";
import { getPorts } from "../../dev/ports";
import { startEmulators } from "../../dev/stack/emulators";
import { TEST_PORT_OFFSET } from "../../dev/stack/environment";

/** Vitest global setup: starts the Auth and Firestore emulators and returns their teardown. */
export default function startFirestore() {
  // By default the Firestore emulator logs a stack trace for each of the thousands of expected refusals.
  process.env.JAVA_TOOL_OPTIONS = `-Djava.util.logging.config.file=${devNull} ${process.env.JAVA_TOOL_OPTIONS ?? ""}`;
  return startEmulators({ runName: "handlers", ports: getPorts(TEST_PORT_OFFSET), hasFunctions: false });
}
