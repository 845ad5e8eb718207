import { startMockTms } from "../mockTms/startMockTms";
import { getFunctionsBaseUrl, getPorts, LOOPBACK_HOST, type Ports } from "../ports";
import { serveExportedApp } from "./devApp";
import { startEmulators, type StopService } from "./emulators";
import { TEST_PORT_OFFSET } from "./environment";
import { startServices } from "./startServices";

/**
 * Loads the functions that the queue calls. On a busy machine an emulator cold start exceeds the queue's
 * request timeout, and the backoff that follows exceeds a test's.
 */
async function warmUpFunctions(ports: Ports): Promise<void> {
  const baseUrl = getFunctionsBaseUrl(LOOPBACK_HOST, ports);
  await Promise.allSettled(
    ["handleAppCall", "handleMediaRequest"].map((name) => fetch(`${baseUrl}/${name}`, { method: "OPTIONS" })),
  );
}

/** Starts empty emulators, the mock TMS and the exported dev app, for browser tests and benchmarks. */
export default async function startTestStack({ isMinified = true } = {}): Promise<StopService> {
  const ports = getPorts(TEST_PORT_OFFSET);
  const stopServices = await startServices([
    startEmulators({ runName: "browser", ports, hasFunctions: true }),
    startMockTms(ports.tms),
    serveExportedApp(TEST_PORT_OFFSET, "browser", isMinified),
  ]);
  await warmUpFunctions(ports);
  return stopServices;
}
