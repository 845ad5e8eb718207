import type { Report } from "@tallyway/domain/model/reports";
import type { TransportState } from "@tallyway/domain/model/transports";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { useFormat } from "../../../i18n/useFormat";
import AttachmentGallery from "../../photos/components/AttachmentGallery";

interface Props {
  report: Report;
  /** Names the report's stop and lines. Null while loading, and for a scan that was refused. */
  state: TransportState | null;
}

function ReportPart({ title, details }: { title: string; details: (string | null)[] }): ReactNode {
  const text = details.filter(Boolean).join("\n");
  return (
    <View>
      <AppText variant="bodyStrong">{title}</AppText>
      {text !== "" && <AppText variant="small">{text}</AppText>}
    </View>
  );
}

/** Every part of a report that is not in the timeline, with its signature and photos. */
export default function ReportContents({ report, state }: Props): ReactNode {
  const { t } = useTranslation(["dispatch", "common"]);
  const { formatDateTime, formatNumber } = useFormat();
  const stopId = listReportDocuments(report)[0]?.stop_id;
  const stop = state?.stops.find(({ id }) => id === stopId);
  const getGoods = (lineId: string): string =>
    state?.lines.find(({ id }) => id === lineId)?.description ?? t("failedReports.unknownGoods");
  return (
    <>
      {stop && (
        <AppText variant="small" color="secondaryText">
          {[t(`common:stopKind.${stop.kind}`), stop.address].filter(Boolean).join(" · ")}
        </AppText>
      )}
      {report.events.map((event) => (
        <ReportPart
          key={event.id}
          title={t(`common:eventType.${event.type}`)}
          details={[
            ...event.qty_changes.map(({ line_id, ordered_qty, actual_qty, reason }) =>
              [
                t("failedReports.quantity", {
                  goods: getGoods(line_id),
                  actual: formatNumber(actual_qty),
                  ordered: formatNumber(ordered_qty),
                }),
                reason && t(`common:deviationReason.${reason}`),
              ]
                .filter(Boolean)
                .join(" · "),
            ),
            event.note,
          ]}
        />
      ))}
      {report.incidents.map((incident) => (
        <ReportPart
          key={incident.id}
          title={t(`common:incidentType.${incident.type}`)}
          details={[
            incident.description,
            ...incident.line_ids.map(getGoods),
            incident.new_eta && t("failedReports.newArrival", { time: formatDateTime(incident.new_eta) }),
            incident.stop_failure_reason &&
              t("failedReports.failsStop", {
                reason: t(`common:stopFailureReason.${incident.stop_failure_reason}`),
              }),
          ]}
        />
      ))}
      {report.proofs.map((proof) => (
        <ReportPart
          key={proof.id}
          title={t(`common:proofKind.${proof.kind}`)}
          details={[
            t("failedReports.signedBy", {
              name: proof.signer_name,
              role: t(`common:signerRole.${proof.signer_role}`),
            }),
            proof.remarks,
          ]}
        />
      ))}
      <AttachmentGallery attachments={report.attachments} />
    </>
  );
}
