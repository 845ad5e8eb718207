import { cp } from "node:fs/promises";
import { execa } from "execa";
import pRetry from "p-retry";
import sirv from "sirv";
import { copyRecognitionAssets } from "../../scripts/copyRecognitionAssets";
import { exportApp } from "../../scripts/exportApp";
import { resolveFromRoot } from "../../scripts/paths";
import { getPorts, LOOPBACK_HOST } from "../ports";
import type { StopService } from "./emulators";
import { OFFLINE_ENVIRONMENT } from "./environment";
import { listenOnLoopback } from "./listenOnLoopback";
import { checkPortIsFree } from "./prerequisites";

/** Expo refuses a symbolic link as `public/`. */
async function copyPublicDirectory(): Promise<void> {
  await copyRecognitionAssets();
  await cp(resolveFromRoot("mobile/public"), resolveFromRoot("dev/public"), { recursive: true });
}

/** Serves the dev entry with Fast Refresh. */
export async function startMetro(portOffset: number, lanHost: string | undefined): Promise<StopService> {
  const port = getPorts(portOffset).web;
  const host = lanHost ?? LOOPBACK_HOST;
  await checkPortIsFree(port);
  await copyPublicDirectory();
  const subprocess = execa("expo", ["start", "--port", String(port), lanHost ? "--lan" : "--localhost"], {
    cwd: resolveFromRoot("dev"),
    preferLocal: true,
    env: {
      ...OFFLINE_ENVIRONMENT,
      // Otherwise Expo downloads the desktop debugger at each start, even in offline mode.
      EXPO_UNSTABLE_HEADLESS: "1",
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      NODE_OPTIONS: "--dns-result-order=ipv4first",
    },
    stdio: ["ignore", "inherit", "inherit"],
    reject: false,
  });
  const stopMetro = async (): Promise<void> => {
    subprocess.kill();
    await subprocess;
  };
  const exit = new AbortController();
  void subprocess.then(({ exitCode }) => exit.abort(new Error(`Metro exited with code ${exitCode}`)));
  await pRetry(() => fetch(`http://${LOOPBACK_HOST}:${port}/status`), {
    retries: 400,
    factor: 1,
    minTimeout: 300,
    signal: exit.signal,
  });
  return stopMetro;
}

/** Exports the dev entry like a release, service worker included, and serves it. */
export async function serveExportedApp(
  portOffset: number,
  runName: string,
  isMinified: boolean,
): Promise<StopService> {
  const outputDirectory = resolveFromRoot(".local", runName, "web");
  await copyPublicDirectory();
  await exportApp({
    projectDirectory: resolveFromRoot("dev"),
    outputDirectory,
    platform: "web",
    isMinified,
    environment: OFFLINE_ENVIRONMENT,
  });
  return listenOnLoopback(getPorts(portOffset).web, sirv(outputDirectory, { single: true, etag: true }));
}
