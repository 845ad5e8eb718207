import { LOOPBACK_HOST } from "../ports";
import { findChromium } from "./prerequisites";

/** Launch options for the system's Chromium, with a fake camera and no name resolution beyond loopback. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}, EXCLUDE localhost`,
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      "--disable-gpu",
      "--disable-quic",
    ],
  };
}
