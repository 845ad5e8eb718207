import type { Report, ReportDocument } from "../model/reports";
import type { Stop } from "../model/stops";
import type { Transport, TransportState } from "../model/transports";
import { applyReport, type ApplyContext } from "./applyReport";
import { listReportDocuments, type ReportDocuments } from "./reportDocuments";

type DocumentComparator = (left: ReportDocument, right: ReportDocument) => number;

function isDeviationEvent(document: ReportDocument): boolean {
  return "type" in document && document.type === "deviation";
}

/**
 * Rebuilds reports, without attachments, from their stored `documents`, in the order in which they apply.
 * Only the server knows the order of the commits, which it passes as `compareCommits`.
 */
export function groupReportDocuments(
  documents: ReportDocuments,
  compareCommits: DocumentComparator = () => 0,
): Report[] {
  const sortDocuments = <Document extends ReportDocument>(list: readonly Document[]): Document[] =>
    [...list].sort(
      (left, right) =>
        compareCommits(left, right) ||
        left.client_seq - right.client_seq ||
        Number(isDeviationEvent(right)) - Number(isDeviationEvent(left)),
    );
  const reports = new Map<string, Report>();
  const getReport = ({ report_id: id, user_id, transport_id }: ReportDocument): Report => {
    const key = [id, user_id, transport_id].join("/");
    const report = reports.get(key) ?? {
      id,
      user_id,
      transport_id,
      events: [],
      incidents: [],
      proofs: [],
      attachments: [],
    };
    reports.set(key, report);
    return report;
  };
  for (const document of sortDocuments(listReportDocuments(documents))) getReport(document);
  for (const event of sortDocuments(documents.events)) getReport(event).events.push(event);
  for (const incident of sortDocuments(documents.incidents)) getReport(incident).incidents.push(incident);
  for (const proof of sortDocuments(documents.proofs)) getReport(proof).proofs.push(proof);
  return [...reports.values()];
}

/**
 * Returns the transport that the server will store once it has processed `reports`; the same object if it accepts
 * none. The prediction ends before a deviation, whose effect depends on the lines.
 */
export function predictTransport(
  transport: Transport,
  stops: Stop[],
  reports: readonly Report[],
  context: ApplyContext,
): Transport {
  let state: TransportState = { transport, stops, lines: [] };
  for (const report of reports) {
    if (report.events.some(isDeviationEvent)) break;
    const result = applyReport(state, report, context);
    if (result.ok) state = result.state;
  }
  return state.transport;
}
