import startTestStack from "../../../dev/stack/startTestStack";
import { setTestJavaOptions } from "../../support/javaOptions";

/** Playwright global setup: returns the teardown. */
export default function startStack() {
  setTestJavaOptions();
  // Minifying is a large part of a cold export.
  return startTestStack({ isMinified: false });
}
