import assert from "node:assert/strict";
import { isAcceptedDocument, projectReports } from "@tallyway/domain/reports/projectReports";
import {
  getFailedReportId,
  isEmptyReport,
  listReportDocuments,
} from "@tallyway/domain/reports/reportDocuments";
import { isRefusedItem } from "@tallyway/mobile/src/services/queue/queueItem";
import { ALL_FLAGS } from "../../support/domainFixtures";
import { REPORT_PARTS } from "./memoryBackend";

const SERVER_FIELDS = { received_at: null, failure_reason: null, author_name: null, status: null };
/** The commit adds it, and the rules check it. */
const COMMIT_FIELDS = { carrier_id: null };
const NO_POSITION = { lat: null, lng: null, accuracy_m: null };

async function readStoredReport(server, { id }) {
  const parts = await Promise.all(REPORT_PARTS.map((name) => server.listDocuments(name, { report_id: id })));
  return Object.fromEntries(REPORT_PARTS.map((name, index) => [name, parts[index]]));
}

/** `copy` may lack the position or the photos only if their licence flag was switched during the run. */
async function assertWholeCopy({ world, changedFeatures }, { report, files }, copy) {
  const ignoredFields = {
    ...SERVER_FIELDS,
    ...COMMIT_FIELDS,
    ...(changedFeatures.has("gps") && NO_POSITION),
  };
  const listComparable = (source) =>
    listReportDocuments(source)
      .map((document) => ({ ...document, ...ignoredFields }))
      .sort((left, right) => left.id.localeCompare(right.id));
  assert.deepEqual(
    listComparable(copy),
    listComparable(report),
    `Report ${report.id} is altered or duplicated`,
  );
  assert.ok(copy.attachments.length <= report.attachments.length, `Report ${report.id} is duplicated`);

  for (const { id, kind, owner_id } of report.attachments) {
    const attachment = copy.attachments.find((candidate) => candidate.id === id);
    if (!attachment && kind === "photo" && changedFeatures.has("photos")) continue;
    assert.ok(attachment?.remote_key, `File ${id} of report ${report.id} is lost`);
    assert.equal(attachment.owner_id, owner_id, `File ${id} has another owner`);
    assert.deepEqual(
      await world.readMedia(attachment.remote_key),
      files.get(id),
      `File ${id} has other bytes`,
    );
  }
}

/**
 * Every saved report is accepted once, or is in `failedReports` while `allowsFailedReports`; either way whole.
 * A report whose stored value was corrupted may instead be listed as unreadable. Returns the count of each outcome.
 */
export async function assertNoReportLost(run, { allowsFailedReports }) {
  const { server } = run.world;
  const counts = { accepted: 0, filed: 0, unreadable: 0 };
  for (const saved of run.savedReports) {
    const { report } = saved;
    if (run.unreadableIds.has(report.id)) {
      assert.ok(run.corruptedIds.has(report.id), `The app made report ${report.id} unreadable`);
      counts.unreadable++;
      continue;
    }
    const stored = await readStoredReport(server, report);
    const isAccepted = isEmptyReport(report)
      ? (await server.readDocument(`transports/${report.transport_id}`)) !== undefined
      : !isEmptyReport(stored) && listReportDocuments(stored).every(isAcceptedDocument);
    const failedReport = await server.readDocument(`failedReports/${getFailedReportId(report)}`);
    const isFiled = allowsFailedReports && failedReport?.status === "open";
    assert.ok(isAccepted || isFiled, `Report ${report.id} is lost`);
    // A filed copy can still list a photo that a later resend left out; the stored copy decides.
    const isExpected = (file) => isEmptyReport(stored) || stored.attachments.some(({ id }) => id === file.id);
    const copy = isAccepted ? stored : failedReport.report;
    await assertWholeCopy(run, saved, { ...copy, attachments: copy.attachments.filter(isExpected) });
    counts[isAccepted ? "accepted" : "filed"]++;
  }
  return counts;
}

/** Holds at every moment: what the app shows equals a fresh projection of its queue, so nothing applies twice. */
export function assertScreensAreCurrent({ engine, user }) {
  const context = {
    flags: user.principals["principal-1"].licence_flags,
    now: new Date(Date.now()).toISOString(),
  };
  const reports = engine.queue.listItems().flatMap((item) => (isRefusedItem(item) ? [] : item.report));
  const listEventIds = ({ events }) => events.map(({ id }) => id);
  for (const bundle of engine.cache.listBundles()) {
    const { id } = bundle.transport;
    const expected = projectReports(
      bundle,
      reports.filter((report) => report.transport_id === id),
      context,
    );
    assert.deepEqual(
      listEventIds(engine.getBundles().get(id)),
      listEventIds(expected),
      `The screen of ${id} is wrong`,
    );
  }
}

export async function assertAppMatchesServer(server, app) {
  assert.deepEqual(app.engine.queue.listItems(), [], `The queue of ${app.userId} is not empty`);
  assert.equal(app.engine.pings.getPingCount(), 0, `Pings of ${app.userId} are unsent`);
  const expectedBundles = new Map();
  for (const { id } of await server.listDocuments("transports", { driver_id: app.userId }))
    expectedBundles.set(id, projectReports(await server.readBundle(id), [], { flags: ALL_FLAGS, now: "" }));
  assert.deepEqual(
    app.engine.getBundles(),
    expectedBundles,
    `The app of ${app.userId} and the server disagree`,
  );
}

/** Reports that one process saved reach the TMS in that order, unless a refusal held one of them back. */
async function assertSavedOrder(run, transportId, messageIds) {
  const failedReports = await run.world.server.listDocuments("failedReports", { transport_id: transportId });
  const lastIndexes = new Map();
  for (const { report, app } of run.hasAccessChanged ? [] : run.savedReports) {
    const isHeldBack =
      run.corruptedIds.has(report.id) || failedReports.some((failed) => failed.report.id === report.id);
    if (report.transport_id !== transportId || isHeldBack) continue;
    for (const { id } of [...report.events, ...report.incidents]) {
      assert.ok(messageIds.indexOf(id) > (lastIndexes.get(app) ?? -1), `Report ${report.id} is out of order`);
      lastIndexes.set(app, messageIds.indexOf(id));
    }
  }
}

/** Delivery is at least once, so a message may repeat, but only before the next one. */
export async function assertTmsSawEachMessage(run) {
  const { server } = run.world;
  for (const { id } of await server.listDocuments("transports")) {
    const { transport, events, incidents, proofs } = await server.readBundle(id);
    const messages = run.triggers.tmsMessages
      .filter((message) => message.transport_id === id)
      .filter((message, index, all) => message.sequence_number !== all[index - 1]?.sequence_number);
    assert.deepEqual(
      messages.map((message) => message.sequence_number),
      Array.from({ length: transport.last_sequence_number }, (_, index) => index + 1),
      `The TMS missed a message of transport ${id}, or saw one out of order`,
    );
    const forwardedProofs = proofs.filter(
      (proof) => proof.status === "uploaded" || !run.unreadableIds.has(proof.report_id),
    );
    const documentIds = [...events, ...incidents, ...forwardedProofs]
      .filter(isAcceptedDocument)
      .map((document) => document.id);
    const messageIds = messages.filter(({ type }) => type !== "completed").map((message) => message.id);
    assert.deepEqual(
      [...messageIds].sort(),
      documentIds.sort(),
      `Transport ${id} needs one message per accepted document`,
    );
    assert.equal(
      transport.incident_count,
      incidents.filter(isAcceptedDocument).length,
      `An incident of ${id} is duplicated`,
    );
    assert.equal(transport.failed_report_count, 0, `Transport ${id} counts a resolved failed report`);
    await assertSavedOrder(run, id, messageIds);
  }
}
