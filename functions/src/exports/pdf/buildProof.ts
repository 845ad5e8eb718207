import type { TimelineEntry } from "@tallyway/domain/transports/timeline";
import type { Content } from "pdfmake/interfaces";
import { findSignature } from "../reportFiles";
import { describeMarks, formatEntryTime, getEntryHeading } from "./describeEntry";
import { buildStack, buildTable, buildText, joinParts } from "./elements";
import { buildImage } from "./gallery";
import type { ReportModel } from "./reportModel";
import { TONES } from "./theme";

const COORDINATE_DECIMALS = 5;

export function buildProof(report: ReportModel, entry: Extract<TimelineEntry, { kind: "proof" }>): Content {
  const { t, principal } = report;
  const { id, lat, lng, remarks, signer_name, signer_role, signed_at } = entry.document;
  const isSuperseded = entry.stop?.previous_attempts.some((attempt) => attempt.proof_id === id);
  const hasPosition = principal.licence_flags.gps && lat !== null && lng !== null;
  const details = buildStack([
    buildText(getEntryHeading(report, entry), "caption"),
    buildText(signer_name, "rowTitle"),
    buildText(joinParts([t(`signerRole.${signer_role}`), formatEntryTime(report, entry, signed_at)])),
    remarks && buildText(t("proof.remarks", { remarks }), "strong", { marginTop: 2 }),
    isSuperseded && buildText(t("proof.superseded"), "strong", { color: TONES.warning.color }),
    ...[
      hasPosition && `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`,
      describeMarks(report, entry),
    ].map((text) => text && buildText(text, "caption")),
  ]);
  return buildTable([2.3, 2], [[details, buildImage(report, findSignature(entry), [200, 60])]]);
}
