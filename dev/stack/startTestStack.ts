import { startMockTms } from "../mockTms/startMockTms";
import { getPorts } from "../ports";
import { serveExportedApp } from "./devApp";
import { startEmulators, type StopService } from "./emulators";
import { TEST_PORT_OFFSET } from "./environment";
import { startServices } from "./startServices";

/** Starts empty emulators, the mock TMS and the exported dev app, for browser tests and benchmarks. */
export default function startTestStack(): Promise<StopService> {
  const ports = getPorts(TEST_PORT_OFFSET);
  return startServices([
    startEmulators({ runName: "browser", ports, hasFunctions: true }),
    startMockTms(ports.tms),
    serveExportedApp(TEST_PORT_OFFSET, "browser"),
  ]);
}
