import { isDeepStrictEqual } from "node:util";
import { findUnlicensedFeature, removeUnlicensedParts } from "@tallyway/domain/access/licence";
import { canReportOnTransport, isAssignedDriver } from "@tallyway/domain/access/visibility";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";

export const REPORT_PARTS = ["events", "incidents", "proofs", "attachments"];

function buildWrite(type, collectionPath, data, id = data.id) {
  return { type, data, reference: { collectionPath, id, path: `${collectionPath}/${id}` } };
}

/** A `QueueBackend` on a `MemoryDatabase`. It models the rules; the emulator sample runs the real ones. */
export function createMemoryBackend(database, server, userId) {
  const readFlags = (principalId) => database.readData("principals", principalId).licence_flags;

  function isReportAllowed(report) {
    const documents = listReportDocuments(report);
    if (documents.length + report.attachments.length === 0) return true;
    const transport = database.readData("transports", report.transport_id);
    if (!transport || report.user_id !== userId) return false;
    const flags = readFlags(transport.principal_id);
    const isLateIncident = report.incidents.length > 0 && transport.status === "completed";
    return (
      canReportOnTransport(database.readData("users", userId), transport) &&
      (transport.is_open || isLateIncident || documents.length === 0) &&
      documents.every(({ stop_id }) => stop_id === null || transport.stop_ids.includes(stop_id)) &&
      findUnlicensedFeature(report, flags) === null &&
      isDeepStrictEqual(removeUnlicensedParts(report, flags), report)
    );
  }

  function isPositionAllowed({ transport_id, recorded_at }) {
    const transport = database.readData("transports", transport_id);
    return (
      transport !== undefined &&
      isAssignedDriver(database.readData("users", userId), transport) &&
      readFlags(transport.principal_id).gps &&
      (transport.is_open || recorded_at <= transport.closed_at)
    );
  }

  function commitWrites(isAllowed, writes) {
    const isRepeat = writes.some(
      ({ type, reference }) => type === "create" && database.readData(reference.collectionPath, reference.id),
    );
    if (!isAllowed || isRepeat) throw new ServerError("permission-denied", "The rules deny the commit");
    database.commitWrites(writes);
  }

  const listWrites = (report) =>
    REPORT_PARTS.flatMap((name) => report[name].map((document) => buildWrite("create", name, document)));

  return {
    commitReports: async (reports) =>
      commitWrites(reports.every(isReportAllowed), reports.flatMap(listWrites)),
    readReceipt: async (report) => {
      const [{ reference }] = listWrites(report);
      const stored = database.readData(reference.collectionPath, reference.id);
      return stored
        ? { received_at: stored.received_at ?? null, failure_reason: stored.failure_reason ?? null }
        : null;
    },
    readLicenceFlags: async (principalId) => readFlags(principalId),
    readAttachment: async (id) => database.readData("attachments", id) ?? null,
    updateAttachment: async (id, fields) => {
      const stored = database.readData("attachments", id);
      const isAllowed =
        stored?.user_id === userId &&
        database.readData("users", userId).status === "active" &&
        [null, fields.remote_key].includes(stored.remote_key);
      commitWrites(isAllowed, [buildWrite("update", "attachments", fields, id)]);
    },
    createScannedTransport: (scan) => server.callAs(userId, "createScannedTransport", scan),
    createFailedReport: async (report, scan) =>
      (await server.callAs(userId, "createFailedReport", { report, scan })).failure_reason,
    commitPings: async (pings) =>
      commitWrites(
        pings.every(isPositionAllowed),
        pings.map((ping) => buildWrite("create", "positionPings", ping)),
      ),
    commitLatestPosition: async (position) => {
      const storedTime = database.readData("latestPositions", position.id)?.recorded_at ?? "";
      commitWrites(isPositionAllowed(position) && position.recorded_at >= storedTime, [
        buildWrite("set", "latestPositions", position),
      ]);
    },
  };
}
