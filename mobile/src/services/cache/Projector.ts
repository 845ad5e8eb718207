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
import { isRefusedItem, type QueueItem } from "../queue/queueItem";

/** The user and the companies whose licences apply to them. */
export interface UserContext {
  profile: UserProfile;
  carrier: Carrier | null;
  principals: Record<string, Principal>;
}

interface Projection {
  /** Undefined for a scan that only this device knows. */
  serverBundle: TransportBundle | undefined;
  reports: Report[];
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
  if (!previous.reports.every((report, index) => report === reports[index])) return null;
  const newReports = reports.slice(previous.reports.length);
  if (newReports.length === 0) return previous.bundle;
  // Files that are added to an earlier document can only be projected beside it.
  if (newReports.some((report) => listReportDocuments(report).length === 0)) return null;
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
    items: readonly QueueItem[],
    user: UserContext,
    now: string,
  ): Map<string, TransportBundle> {
    const inputs = new Map<
      string,
      { serverBundle?: TransportBundle; scanItem?: QueueItem; reports: Report[] }
    >(serverBundles.map((serverBundle) => [serverBundle.transport.id, { serverBundle, reports: [] }]));
    for (const item of items) {
      if (isRefusedItem(item)) continue;
      if (item.scan && !inputs.has(item.scan.id)) inputs.set(item.scan.id, { scanItem: item, reports: [] });
      inputs.get(item.report.transport_id)?.reports.push(item.report);
    }

    const projections = new Map<string, Projection>();
    for (const [id, { serverBundle, scanItem, reports }] of inputs) {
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
      projections.set(id, { serverBundle, reports, flags, bundle });
    }
    this.projections = projections;
    return new Map([...projections].map(([id, { bundle }]) => [id, bundle]));
  }
}
