import { createWriteStream, existsSync } from "node:fs";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { execa } from "execa";
import { bundleFunctions } from "../../scripts/bundleFunctions";
import { resolveFromRoot } from "../../scripts/paths";
import { getFunctionsBaseUrl, LOOPBACK_HOST, PROJECT_ID, REGION, type Ports } from "../ports";
import { DEV_SIGNING_SECRET, OFFLINE_ENVIRONMENT } from "./environment";
import { checkEmulatorPrerequisites, checkPortIsFree } from "./prerequisites";

export interface EmulatorOptions {
  /** Names the run's directory under `.local/`, which holds its logs and data. */
  runName: string;
  ports: Ports;
  hasFunctions: boolean;
  /** Applies `firestore.rules` to every project. True by default. */
  hasRules?: boolean;
  /** Keeps the data between runs and rebuilds the functions when their source changes. */
  isInteractive?: boolean;
  /** This machine's LAN address. When set, the emulators that the app calls listen on all interfaces. */
  lanHost?: string;
}

export type StopService = () => Promise<void>;

/** Relative to the root. It is outside `.local/`, because the emulator does not watch hidden directories. */
function getFunctionsDirectory(runName: string): string {
  return `emulator-bundles/${runName}`;
}

async function buildFunctions(
  { ports, lanHost, isInteractive }: EmulatorOptions,
  outputDirectory: string,
): Promise<StopService> {
  const build = await bundleFunctions("dev/functions/index.ts", outputDirectory);
  const baseUrl = getFunctionsBaseUrl(lanHost ?? LOOPBACK_HOST, ports);
  await writeFile(
    path.join(outputDirectory, ".env.local"),
    `TALLYWAY_REGION=${REGION}\nTALLYWAY_FUNCTIONS_BASE_URL=${baseUrl}\n`,
  );
  await writeFile(
    path.join(outputDirectory, ".secret.local"),
    `TALLYWAY_SIGNING_SECRET=${DEV_SIGNING_SECRET}\n`,
  );
  if (isInteractive) await build.watch();
  return () => build.dispose();
}

/** The file is in the root directory because the CLI refuses paths outside the directory of its configuration. */
async function writeFirebaseConfig({
  runName,
  ports,
  lanHost,
  hasFunctions,
  hasRules = true,
}: EmulatorOptions): Promise<string> {
  const appHost = lanHost ? "0.0.0.0" : LOOPBACK_HOST;
  const config = {
    firestore: hasRules ? { rules: "firestore.rules" } : {},
    ...(hasFunctions && { functions: { source: getFunctionsDirectory(runName) } }),
    emulators: {
      auth: { host: appHost, port: ports.auth },
      firestore: { host: appHost, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host: appHost, port: ports.functions },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const configFile = resolveFromRoot(`firebase.${runName}.local.json`);
  await writeFile(configFile, JSON.stringify(config, null, 2));
  return configFile;
}

/** Gives the CLI its own settings, with no login and no message of the day to fetch, and its own hub locator. */
async function createCliDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), "tallyway-"));
  await mkdir(path.join(directory, "configstore"));
  await writeFile(
    path.join(directory, "configstore/firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return directory;
}

export async function startEmulators(options: EmulatorOptions): Promise<StopService> {
  const { runName, ports, hasFunctions, isInteractive } = options;
  checkEmulatorPrerequisites();
  await Promise.all([ports.auth, ports.firestore, ports.functions].map(checkPortIsFree));
  const runDirectory = resolveFromRoot(".local", runName);
  const dataDirectory = path.join(runDirectory, "data");
  const logFile = path.join(runDirectory, "emulators.log");
  await mkdir(runDirectory, { recursive: true });
  const stopBuild = hasFunctions
    ? await buildFunctions(options, resolveFromRoot(getFunctionsDirectory(runName)))
    : undefined;
  const [configFile, cliDirectory] = await Promise.all([writeFirebaseConfig(options), createCliDirectory()]);

  const cliArguments = [
    ...["emulators:start", "--project", PROJECT_ID, "--config", configFile],
    ...["--only", hasFunctions ? "auth,firestore,functions" : "auth,firestore"],
    ...(isInteractive ? ["--export-on-exit", dataDirectory] : []),
    ...(isInteractive && existsSync(dataDirectory) ? ["--import", dataDirectory] : []),
  ];
  const subprocess = execa("firebase", cliArguments, {
    cwd: runDirectory,
    env: {
      ...OFFLINE_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      XDG_CONFIG_HOME: cliDirectory,
      TMPDIR: cliDirectory,
    },
    // Outside the terminal's process group: Ctrl-C would end the emulators before the data is exported.
    detached: isInteractive,
    killSignal: "SIGINT",
    forceKillAfterDelay: 60_000,
    stdin: "ignore",
    all: true,
    buffer: false,
    reject: false,
  });
  subprocess.all.pipe(createWriteStream(logFile));

  const stopEmulators = async (): Promise<void> => {
    subprocess.kill();
    await Promise.all([subprocess, stopBuild?.()]);
    await Promise.all([configFile, cliDirectory].map((entry) => rm(entry, { recursive: true, force: true })));
  };
  const failure = await new Promise<string | null>((resolve) => {
    let lastLine = "";
    createInterface(subprocess.all).on("line", (line) => {
      lastLine = line.trim() || lastLine;
      if (line.includes("All emulators ready")) resolve(null);
      if (line.includes("Failed to load function definition")) resolve(line);
    });
    void subprocess.then(() => resolve(lastLine));
  });
  if (failure === null) return stopEmulators;
  await stopEmulators();
  throw new Error(`The emulators did not start: ${failure} (see ${logFile})`);
}
