import type { Carrier, LicenceFlags, Principal } from "@tallyway/domain/model/companies";
import type { Report } from "@tallyway/domain/model/reports";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { projectReports } from "@tallyway/domain/reports/projectReports";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import {
  createScannedTransportState,
  type ScannedTransport,
} from "@tallyway/domain/transports/scannedTransport";
import type { QueueIndex } from "../queue/QueueIndex";

/** The user and the companies whose licences apply to them. */
export interface UserContext {
  profile: UserProfile;
  carrier: Carrier | null;
  principals: Record<string, Principal>;
}

interface Projection {
  /** Undefined for a scan that only this device knows. */
  serverBundle: TransportBundle | undefined;
  /** The index's list, which can grow; `bundle` includes its first `reportCount` entries. */
  reports: Report[];
  reportCount: number;
  flags: LicenceFlags;
  bundle: TransportBundle;
}

const NO_DOCUMENTS = { events: [], incidents: [], proofs: [], attachments: [] };

/** Returns the transport as the server will create it, or null while its companies are unknown. */
export function buildScanBundle(
  scan: ScannedTransport,
  { profile, carrier, principals }: UserContext,
  now: string,
): TransportBundle | null {
  const principal = principals[scan.principal_id];
  if (!principal || !carrier) return null;
  const driver = profile.role === "driver" ? profile : null;
  return { ...createScannedTransportState(scan, { principal, carrier, driver }, now), ...NO_DOCUMENTS };
}

/** Applies only the reports that follow `previous`. Returns null when `reports` does not extend it that way. */
function extendProjection(previous: Projection, reports: Report[], now: string): TransportBundle | null {
  const isExtension =
    reports === previous.reports || previous.reports.every((report, index) => report === reports[index]);
  if (!isExtension) return null;
  const newReports = reports.slice(previous.reportCount);
  if (newReports.length === 0) return previous.bundle;
  // Added files need their owner beside them, and another tab's report can be on the server already.
  const serverDocuments = listReportDocuments(previous.serverBundle ?? NO_DOCUMENTS);
  const needsWholeBundle = (report: Report): boolean =>
    listReportDocuments(report).length === 0 ||
    serverDocuments.some(({ report_id }) => report_id === report.id);
  if (newReports.some(needsWholeBundle)) return null;
  const { bundle, flags } = previous;
  const addition = projectReports({ ...bundle, ...NO_DOCUMENTS }, newReports, { flags, now });
  return {
    ...addition,
    events: bundle.events.concat(addition.events),
    incidents: bundle.incidents.concat(addition.incidents),
    proofs: bundle.proofs.concat(addition.proofs),
    attachments: bundle.attachments.concat(addition.attachments),
  };
}

/**
 * Applies the queue to the server's bundles. An unchanged transport keeps its object, so its screens do not
 * render again, and a save applies one report however long the queue is.
 */
export class Projector {
  private projections = new Map<string, Projection>();

  projectBundles(
    serverBundles: readonly TransportBundle[],
    { transports }: QueueIndex,
    user: UserContext,
    now: string,
  ): Map<string, TransportBundle> {
    const serverBundlesById = new Map(serverBundles.map((bundle) => [bundle.transport.id, bundle]));
    const projections = new Map<string, Projection>();
    for (const id of new Set([...serverBundlesById.keys(), ...transports.keys()])) {
      const serverBundle = serverBundlesById.get(id);
      const reports = transports.get(id)?.reports ?? [];
      const scanItem = !serverBundle && reports.length > 0 ? transports.get(id)?.scanItem : null;
      const principalId = serverBundle?.transport.principal_id ?? scanItem?.principal_id ?? "";
      const flags = user.principals[principalId]?.licence_flags;
      if (!flags) continue;
      const previous = this.projections.get(id);
      const isExtensible = previous && previous.serverBundle === serverBundle && previous.flags === flags;
      let bundle = isExtensible ? extendProjection(previous, reports, now) : null;
      if (!bundle) {
        const base = scanItem?.scan ? buildScanBundle(scanItem.scan, user, scanItem.saved_at) : serverBundle;
        if (!base) continue;
        bundle = projectReports(base, reports, { flags, now });
      }
      projections.set(id, { serverBundle, reports, reportCount: reports.length, flags, bundle });
    }
    this.projections = projections;
    return new Map([...projections].map(([id, { bundle }]) => [id, bundle]));
  }
}
