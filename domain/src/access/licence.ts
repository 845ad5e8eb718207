import { FEATURES, licenceFlagsSchema, type Feature, type LicenceFlags } from "../model/companies";
import type { Attachment, EventType, Report, ReportDocument } from "../model/reports";

const FEATURE_BY_EVENT_TYPE: Record<EventType, Feature | null> = {
  accepted: null,
  rejected: null,
  cancelled: null,
  stop_reopened: null,
  arrived: "events",
  loaded: "events",
  pickup: "events",
  delivery: "events",
  departed: "events",
  deviation: "deviations",
  position: "gps",
};

const FEATURE_BY_ATTACHMENT_KIND: Record<Attachment["kind"], Feature | null> = {
  photo: null,
  scan: "scan_intake",
  signature: "proof",
  document: "proof",
};

export function buildLicenceFlags(enabledFeatures: readonly Feature[]): LicenceFlags {
  const entries = FEATURES.map((feature) => [feature, enabledFeatures.includes(feature)]);
  return licenceFlagsSchema.parse(Object.fromEntries(entries));
}

/**
 * Returns a disabled feature without which `report` has no meaning.
 * Photos and position stamps are optional parts: see `removeUnlicensedParts`.
 */
export function findUnlicensedFeature(report: Report, flags: LicenceFlags): Feature | null {
  const requiredFeatures: (Feature | null)[] = [
    ...report.events.map((event) => FEATURE_BY_EVENT_TYPE[event.type]),
    ...report.attachments.map((attachment) => FEATURE_BY_ATTACHMENT_KIND[attachment.kind]),
    report.incidents.length > 0 ? "incidents" : null,
    report.proofs.length > 0 ? "proof" : null,
  ];
  return requiredFeatures.find((feature) => feature !== null && !flags[feature]) ?? null;
}

/** Removes position stamps when `gps` is off and photos when `photos` is off. */
export function removeUnlicensedParts(report: Report, flags: LicenceFlags): Report {
  const removePosition = <T extends ReportDocument>(document: T): T =>
    flags.gps ? document : { ...document, lat: null, lng: null, accuracy_m: null };
  return {
    ...report,
    events: report.events.map(removePosition),
    incidents: report.incidents.map(removePosition),
    proofs: report.proofs.map(removePosition),
    attachments: report.attachments.filter((attachment) => flags.photos || attachment.kind !== "photo"),
  };
}
