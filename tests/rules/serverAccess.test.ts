import { CALL_HANDLERS } from "@tallyway/functions/calls/routeCall";
import { createExportApp } from "@tallyway/functions/exports/createExportApp";
import { createMediaApp } from "@tallyway/functions/media/createMediaApp";
import { processPendingReports } from "@tallyway/functions/transports/changeTransport";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { buildEventInput, buildFile } from "../support/domainFixtures";
import { CALLABLE_ROWS } from "./matrix/callableRows";
import { DEFAULT_VARIANT, describeMismatch, listCases } from "./matrix/cases";
import { buildUserReport, IDENTITIES, MEDIA_KEYS, RUNNING, USERS } from "./matrix/dataset";
import { createMatrixEnvironment } from "./matrix/environment";
import { EXPORT_ROWS } from "./matrix/exportRows";
import { MEDIA_ROWS } from "./matrix/mediaRows";

let environment;

beforeAll(async () => {
  environment = await createMatrixEnvironment();
});
beforeEach(() => environment.applyVariant(DEFAULT_VARIANT));

async function readDatabase() {
  const { firestore } = environment.context;
  const names = [...(await firestore.listCollections()).map(({ id }) => id), "stops", "lines", "messages"];
  const results = await Promise.all(names.map((name) => firestore.collectionGroup(name).get()));
  return Object.fromEntries(
    results.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()])),
  );
}

describe("callable operations", () => {
  const cases = listCases(CALLABLE_ROWS);
  const operationNames = new Set(CALLABLE_ROWS.map((row) => row.operationName));

  test("each has a row in matrix/callableRows.ts", () => {
    expect(operationNames).toEqual(new Set(CALL_HANDLERS.map(({ name }) => name)));
  });

  test("refuse whom the matrix refuses, and then write nothing", async () => {
    const expectedDocuments = await readDatabase();

    const mismatches = await environment.runCases(cases.filter(({ isAllowed }) => !isAllowed));

    expect(mismatches.map(describeMismatch)).toEqual([]);
    await environment.applyVariant(DEFAULT_VARIANT);
    expect(await readDatabase()).toEqual(expectedDocuments);
  });

  test("allow whom the matrix allows", async () => {
    const mismatches = await environment.runCases(cases.filter(({ isAllowed }) => isAllowed));

    expect(mismatches.map(describeMismatch)).toEqual([]);
  });
});

describe.each([
  ["media", createMediaApp, MEDIA_ROWS],
  ["export", createExportApp, EXPORT_ROWS],
])("%s routes", (name, createApp, rows) => {
  test(`each has a row in matrix/${name}Rows.ts`, () => {
    const routes = createApp(environment.context).routes.filter(({ method }) => method !== "ALL");
    expect(new Set(rows.map((row) => row.route))).toEqual(
      new Set(routes.map(({ method, path }) => `${method} ${path}`)),
    );
  });

  test("agree with the access matrix", async () => {
    await environment.context.auth.importUsers(
      [IDENTITIES.noProfile, ...Object.values(USERS)].map(({ id }) => ({ uid: id })),
    );

    expect(await environment.findMismatches(rows)).toEqual([]);
  });
});

describe("references to another transport", () => {
  test("a correction of its line changes nothing, even when a dispatcher accepts it", async () => {
    const target = await environment.createTransport({
      carrier_id: "carrier-2",
      driverId: "driver-2",
      reference: "TR-9",
    });
    const change = { line_id: target.lines[0].id, ordered_qty: 10, actual_qty: 0, reason: "short" };
    const report = buildUserReport(USERS.driver, {
      kind: "deviation",
      stop_id: RUNNING.stops[1].id,
      qty_changes: [change],
    });

    await environment.storeReport(report);
    await processPendingReports(environment.context, RUNNING.id);
    expect(await environment.readDocument(`events/${report.events[0].id}`)).toMatchObject({
      failure_reason: "line_not_found",
    });
    await environment.callAs("dispatcher-1", "acceptFailedReport", {
      failed_report_id: `driver-1_${report.id}`,
    });

    expect(await environment.readBundle(target.transport.id)).toEqual(target);
    expect(await environment.listDocuments("deviations", { line_id: change.line_id })).toEqual([]);
  });

  test("a failed report cannot claim another user's remote_key", async () => {
    const photos = [buildFile({ remote_key: MEDIA_KEYS.supportChat })];
    const report = buildUserReport(
      USERS.formerDriver,
      buildEventInput("loaded", RUNNING.stops[0], { photos }),
    );

    await expect(environment.callAs("former-driver", "createFailedReport", { report })).rejects.toMatchObject(
      { code: "permission-denied" },
    );
  });

  test("a dispatcher cannot assign another carrier's driver", async () => {
    const assignment = { transport_ids: [RUNNING.id], driver_id: "driver-2" };

    await expect(environment.callAs("dispatcher-1", "assignDriver", assignment)).rejects.toMatchObject({
      code: "failed-precondition",
    });
  });
});
