import { sweepReports } from "@tallyway/functions/reports/sweepReports";
import { cancelTransport } from "@tallyway/functions/transports/cancelTransport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";
import { getItemState } from "@tallyway/mobile/src/services/queue/queueItem";
import { expect, test, vi } from "vitest";
import { buildEventInput, buildHandoverInput, buildStopRequest } from "../support/domainFixtures";
import { buildScan, withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

const THREE_STOP_ORDER = {
  external_id: "order-1",
  stops: ["pickup", "delivery", "delivery"].map((kind, index) =>
    buildStopRequest(kind, { external_id: `stop-${index}` }),
  ),
};

test(
  "a refused proof is filed with its files and blocks no other transport",
  withDriver(
    async ({ server, device, app, bundles, saveProof, goOnline }) => {
      device.network = "offline";
      for (const { stops } of bundles) await saveProof(stops[0], { photoCount: 1 });
      await changeTransport(server.context, bundles[0].transport.id, (change) =>
        cancelTransport(change, null),
      );

      await goOnline();

      expect(app.engine.queue.listItems().map(getItemState)).toEqual(["failed", "sent"]);
      expect(await server.listDocuments("failedReports")).toMatchObject([
        {
          failure_reason: "transport_cancelled",
          report: { attachments: Array(2).fill({ upload_state: "uploaded" }) },
        },
      ]);
    },
    [{}, {}],
  ),
);

test(
  "a refusal by the server reaches the queue without a listener",
  withDriver(async ({ server, app, transportId, stops, saveProof }) => {
    await server.sendReports(transportId, [buildHandoverInput(stops[0])]);
    await saveProof(stops[0]);
    await waitForTimeout(5000);
    await sweepReports(server.context);

    await waitForTimeout(60_000);

    expect(app.engine.queue.listItems()).toMatchObject([{ stage: "filed", failure_reason: "stop_finished" }]);
  }),
);

test(
  "a refused scan without pages is filed, and accepting it creates the transport",
  withDriver(async ({ world, server, app }) => {
    const scan = buildScan(world);
    await server.setLicenceFlags("principal-1", { scan_intake: false });
    await app.engine.saveScan(scan, []);
    await waitForTimeout(5000);
    await server.setLicenceFlags("principal-1", { scan_intake: true });
    const [{ id }] = await server.listDocuments("failedReports");

    await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: id });

    expect(await server.readDocument(`transports/${scan.id}`)).toMatchObject({
      reference: "SCAN-1",
      driver_id: "driver-1",
    });
  }),
);

test(
  "a proof that was filed whole and then stored without its photo is complete once accepted",
  withDriver(async ({ server, device, transportId, stops, saveProof, goOnline }) => {
    device.network = "offline";
    const report = await saveProof(stops[0], { photoCount: 1 });
    await server.sendReports(transportId, [buildHandoverInput(stops[0])]);
    await server.callAs("driver-1", "createFailedReport", { report });
    await server.setLicenceFlags("principal-1", { photos: false });
    await goOnline();
    await server.setLicenceFlags("principal-1", { photos: true });

    await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: `driver-1_${report.id}` });
    await sweepReports(server.context);

    expect(await server.listDocuments("attachments", { report_id: report.id })).toMatchObject([
      { kind: "signature" },
    ]);
    expect(await server.listDocuments("proofs", { report_id: report.id })).toMatchObject([
      { status: "uploaded" },
    ]);
  }),
);

test(
  "a report that Firestore rejects as invalid is filed and blocks no later report",
  withDriver(async ({ server, app, stops, saveReport, saveProof, goOnline }) => {
    const { commitReports } = app.backend;
    app.backend.commitReports = (reports) =>
      reports.some(({ events }) => events[0].type === "arrived")
        ? Promise.reject(new ServerError("invalid-argument", "Injected rejection"))
        : commitReports(reports);
    const invalidReport = await saveReport(buildEventInput("arrived", stops[0]));
    await saveProof(stops[0]);

    await goOnline();

    expect(await server.listDocuments("proofs")).toHaveLength(1);
    expect(await server.listDocuments("failedReports")).toMatchObject([{ report: invalidReport }]);
  }),
);

test(
  "a proof for a stop that the order lost meanwhile is filed, and is forwarded once accepted",
  withDriver(
    async ({ server, device, transportId, stops, saveProof, goOnline }) => {
      device.network = "offline";
      await saveProof(stops[0]);
      const { proofs } = await saveProof(stops[1]);
      await server.createTransport({ ...THREE_STOP_ORDER, stops: THREE_STOP_ORDER.stops.toSpliced(1, 1) });
      await goOnline();
      const [{ id, failure_reason }] = await server.listDocuments("failedReports");

      await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: id });

      expect(failure_reason).toBe("stop_not_found");
      expect(await server.readDocument(`proofs/${proofs[0].id}`)).toMatchObject({ status: "uploaded" });
      const messages = await server.listDocuments("webhookMessages", { transport_id: transportId });
      expect(messages.map(({ payload }) => payload.id)).toContain(proofs[0].id);
    },
    [THREE_STOP_ORDER],
  ),
);

for (const code of ["permission-denied", "invalid-argument"]) {
  test(
    `a valid report is stored, not filed, after a single ${code}`,
    withDriver(async ({ server, device, app, stops, saveProof, goOnline }) => {
      device.network = "offline";
      await saveProof(stops[0]);
      await app.engine.sender.flushQueue();
      vi.spyOn(app.backend, "commitReports").mockRejectedValueOnce(
        new ServerError(code, "Injected rejection"),
      );

      await goOnline();

      expect(await server.listDocuments("proofs")).toHaveLength(1);
      expect(await server.listDocuments("failedReports")).toEqual([]);
    }),
  );
}
