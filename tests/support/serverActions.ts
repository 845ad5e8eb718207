import { randomUUID } from "node:crypto";
import { transportRequestSchema } from "@tallyway/domain/transports/transportRequest";
import { routeCall } from "@tallyway/functions/calls/routeCall";
import { setDriver } from "@tallyway/functions/transports/assignDriver";
import { changeTransport, processPendingReports } from "@tallyway/functions/transports/changeTransport";
import { upsertTransport } from "@tallyway/functions/transports/upsertTransports";
import {
  buildCarrier,
  buildPrincipal,
  buildReport,
  buildTransportRequest,
  buildUser,
} from "./domainFixtures";

const REPORT_PARTS = ["events", "incidents", "proofs", "attachments"];

/** Set-up and inspection steps that run the real handlers in the test process. */
export function createServerActions(context) {
  const { firestore } = context;

  async function readDocument(path) {
    return (await firestore.doc(path).get()).data();
  }

  /** `filters` maps field names to the values that they must equal. */
  async function listDocuments(path, filters = {}) {
    const query = Object.entries(filters).reduce(
      (current, [field, value]) => current.where(field, "==", value),
      firestore.collection(path),
    );
    return (await query.get()).docs.map((snapshot) => snapshot.data());
  }

  /** Writes `{ collectionName: documents }` in one commit. */
  async function writeDocuments(documentsByCollection) {
    const batch = firestore.batch();
    for (const [name, documents] of Object.entries(documentsByCollection)) {
      for (const document of documents) batch.set(firestore.doc(`${name}/${document.id}`), document);
    }
    await batch.commit();
  }

  /** Stores `principal-1`, `carrier-1`, `driver-1`, `dispatcher-1` and `stakeholder-1`, and the same for `-2`. */
  function seedCompanies() {
    const roles = ["driver", "dispatcher", "stakeholder"];
    const buildOtherUser = (role) =>
      buildUser(role, {
        id: `${role}-2`,
        ...(role === "stakeholder" ? { principal_id: "principal-2" } : { carrier_id: "carrier-2" }),
      });
    return writeDocuments({
      principals: [buildPrincipal(), buildPrincipal({ id: "principal-2", name: "Other Principal" })],
      carriers: [
        buildCarrier(),
        buildCarrier({
          id: "carrier-2",
          name: "Other Carrier",
          invite_code: "OTHERCODE",
          principal_ids: ["principal-1", "principal-2"],
        }),
      ],
      users: [...roles.map((role) => buildUser(role)), ...roles.map(buildOtherUser)],
    });
  }

  async function readBundle(transportId) {
    const [transport, stops, lines, ...parts] = await Promise.all([
      readDocument(`transports/${transportId}`),
      listDocuments(`transports/${transportId}/stops`),
      listDocuments(`transports/${transportId}/lines`),
      ...REPORT_PARTS.map((name) => listDocuments(name, { transport_id: transportId })),
    ]);
    stops.sort((left, right) => left.seq - right.seq);
    const lineIds = stops.flatMap((stop) => stop.line_ids);
    lines.sort((left, right) => lineIds.indexOf(left.id) - lineIds.indexOf(right.id));
    for (const documents of parts)
      documents.sort((left, right) => (left.client_seq ?? left.seq) - (right.client_seq ?? right.seq));
    return {
      transport,
      stops,
      lines,
      ...Object.fromEntries(REPORT_PARTS.map((name, index) => [name, parts[index]])),
    };
  }

  /** Upserts an order of the principal's system, assigns `driverId` unless null, and returns the bundle. */
  async function createTransport({
    principalId = "principal-1",
    driverId = "driver-1",
    ...requestOverrides
  } = {}) {
    const request = transportRequestSchema.parse(
      buildTransportRequest({ external_id: randomUUID(), ...requestOverrides }),
    );
    const principal = await readDocument(`principals/${principalId}`);
    const result = await upsertTransport(context, { principal, carrierId: null }, request);
    if (!result.ok) throw new Error(`upsertTransport failed: ${JSON.stringify(result.errors)}`);
    if (driverId) {
      const driver = await readDocument(`users/${driverId}`);
      await changeTransport(context, result.transport_id, (change) =>
        setDriver(change, driver, null, driverId),
      );
    }
    return readBundle(result.transport_id);
  }

  /** Stores the documents of `report` as a phone does, without processing them. */
  function storeReport(report) {
    return writeDocuments(Object.fromEntries(REPORT_PARTS.map((name) => [name, report[name]])));
  }

  /** Stores and processes each of `inputs` as the assigned driver, and returns the resulting bundle. */
  async function sendReports(transportId, inputs, contextOverrides = {}) {
    for (const input of inputs) {
      const bundle = await readBundle(transportId);
      const defaults = { userId: bundle.transport.driver_id, occurredAt: context.getNow() };
      await storeReport(buildReport(bundle, input, { ...defaults, ...contextOverrides }));
      await processPendingReports(context, transportId);
    }
    return readBundle(transportId);
  }

  /** Runs a callable operation as the user `uid`; a null `uid` is signed out. */
  function callAs(uid, name, input) {
    const caller = uid && {
      uid,
      email: `${uid}@example.test`,
      authTime: Date.parse(context.getNow()) / 1000,
      forwardedFor: undefined,
    };
    return routeCall(context, caller, { name, input });
  }

  function setLicenceFlags(principalId, flags) {
    return firestore.doc(`principals/${principalId}`).set({ licence_flags: flags }, { merge: true });
  }

  return {
    context,
    readDocument,
    listDocuments,
    writeDocuments,
    seedCompanies,
    readBundle,
    createTransport,
    storeReport,
    sendReports,
    callAs,
    setLicenceFlags,
  };
}
