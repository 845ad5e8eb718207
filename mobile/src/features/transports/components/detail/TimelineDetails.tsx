import type { Line } from "@tallyway/domain/model/stops";
import type { TimelineEntry, TimelineQuantityChange } from "@tallyway/domain/transports/timeline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../../components/ui/AppText";
import DetailLine from "../../../../components/ui/DetailLine";
import { useFormat } from "../../../../i18n/useFormat";
import AttachmentGallery from "../../../photos/components/AttachmentGallery";
import LineList from "../LineList";

type Props = { entry: TimelineEntry };

/** Returns the line as this correction left it, whatever later corrections did. */
function toCorrectedLines({ line, ordered_qty, actual_qty, reason }: TimelineQuantityChange): Line[] {
  return line ? [{ ...line, ordered_qty, actual_qty, deviation_reason: reason }] : [];
}

export default function TimelineDetails({ entry }: Props): ReactNode {
  const { t } = useTranslation(["transports", "common"]);
  const { formatDateTime } = useFormat();

  // The files of a proof are in the proof section.
  if (entry.kind === "proof")
    return <AppText>{t("timeline.signer", { name: entry.document.signer_name })}</AppText>;

  if (entry.kind === "event") {
    const { note, skippedStopSeq, quantityChanges } = entry;
    return (
      <>
        {skippedStopSeq !== null && (
          <DetailLine icon="shuffle" text={t("timeline.skippedStop", { seq: skippedStopSeq })} />
        )}
        {note !== null && <AppText selectable>{note}</AppText>}
        {quantityChanges.length > 0 && <LineList lines={quantityChanges.flatMap(toCorrectedLines)} />}
        <AttachmentGallery attachments={entry.attachments} />
      </>
    );
  }

  const { description, new_eta: newEta, stop_failure_reason: failureReason } = entry.document;
  return (
    <>
      <AppText selectable>{description}</AppText>
      {newEta !== null && (
        <DetailLine
          icon="time-outline"
          color="warning"
          text={t("timeline.newEta", { time: formatDateTime(newEta, entry.stop?.time_zone) })}
        />
      )}
      {failureReason !== null && (
        <DetailLine
          icon="close-circle-outline"
          color="danger"
          text={t("stop.failure", { reason: t(`common:stopFailureReason.${failureReason}`) })}
        />
      )}
      {entry.lines.map((line) => (
        <DetailLine key={line.id} icon="cube-outline" text={line.description} />
      ))}
      <AttachmentGallery attachments={entry.attachments} />
    </>
  );
}
