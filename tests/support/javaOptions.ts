import { devNull } from "node:os";

/** Makes the Firestore emulator cheap for a short run on few cores. */
export function setTestJavaOptions() {
  // By default it logs a stack trace for each of the thousands of expected refusals.
  process.env.JAVA_TOOL_OPTIONS = `-Djava.util.logging.config.file=${devNull} -XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xmn512m`;
}
