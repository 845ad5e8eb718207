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

/** Copies `public/`, which Expo refuses as a symbolic link, and returns the environment of the dev entry. */
async function prepareDevApp(portOffset: number, host: string): Promise<Record<string, string>> {
  await copyRecognitionAssets();
  await cp(resolveFromRoot("mobile/public"), resolveFromRoot("dev/public"), { recursive: true });
  return { ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_DEV_HOST: host, EXPO_PUBLIC_PORT_OFFSET: String(portOffset) };
}

/** Serves the dev entry with Fast Refresh. */
export async function startMetro(portOffset: number, lanHost: string | undefined): Promise<StopService> {
  const port = getPorts(portOffset).web;
  const host = lanHost ?? LOOPBACK_HOST;
  await checkPortIsFree(port);
  const subprocess = execa("expo", ["start", "--port", String(port), lanHost ? "--lan" : "--localhost"], {
    cwd: resolveFromRoot("dev"),
    preferLocal: true,
    env: {
      ...(await prepareDevApp(portOffset, host)),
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
export async function serveExportedApp(portOffset: number, runName: string): Promise<StopService> {
  const outputDirectory = resolveFromRoot(".local", runName, "web");
  const environment = await prepareDevApp(portOffset, LOOPBACK_HOST);
  await exportApp({
    projectDirectory: resolveFromRoot("dev"),
    outputDirectory,
    platform: "web",
    environment,
  });
  return listenOnLoopback(getPorts(portOffset).web, sirv(outputDirectory, { single: true, etag: true }));
}
