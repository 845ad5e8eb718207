import type { Transport, TransportBundle } from "@tallyway/domain/model/transports";
import { isAcceptedDocument } from "@tallyway/domain/reports/projectReports";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import type { DocumentData, Query } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getCollection, getLineCollection, getStopCollection } from "../store/collections";

async function listDocuments<T extends DocumentData>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Reads the bundle of `transport` without refused or unprocessed reports and their attachments. */
export async function readAcceptedBundle(
  context: ServerContext,
  transport: Transport,
): Promise<TransportBundle> {
  const [stops, lines, events, incidents, proofs, attachments] = await Promise.all([
    listDocuments(getStopCollection(context, transport.id)),
    listDocuments(getLineCollection(context, transport.id)),
    listDocuments(getCollection(context, "events").where("transport_id", "==", transport.id)),
    listDocuments(getCollection(context, "incidents").where("transport_id", "==", transport.id)),
    listDocuments(getCollection(context, "proofs").where("transport_id", "==", transport.id)),
    listDocuments(getCollection(context, "attachments").where("transport_id", "==", transport.id)),
  ]);
  // A report id is unique only for its author, so another user's refused report cannot hide these files.
  const getReportKey = ({ user_id, report_id }: { user_id: string; report_id: string }): string =>
    `${user_id}/${report_id}`;
  const excludedReportKeys = new Set(
    listReportDocuments({ events, incidents, proofs })
      .filter((document) => !isAcceptedDocument(document))
      .map(getReportKey),
  );
  return {
    transport,
    stops: stops.sort((left, right) => left.seq - right.seq),
    lines,
    events: events.filter(isAcceptedDocument),
    incidents: incidents.filter(isAcceptedDocument),
    proofs: proofs.filter(isAcceptedDocument),
    attachments: attachments.filter((attachment) => !excludedReportKeys.has(getReportKey(attachment))),
  };
}
