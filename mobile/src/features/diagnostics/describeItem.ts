import type { TFunction } from "i18next";
import { isRefusedItem, listPendingFiles, type QueueItem } from "../../services/queue/queueItem";

type Translate = TFunction<["sync", "common"]>;

export function describeKind({ report, scan }: QueueItem, t: Translate): string {
  const [proof] = report.proofs;
  const [incident] = report.incidents;
  const event = report.events.at(-1);
  if (proof) return t(`common:proofKind.${proof.kind}`);
  if (incident) return t("kind.incident", { type: t(`common:incidentType.${incident.type}`) });
  if (event) return t(`common:eventType.${event.type}`);
  if (report.attachments[0]?.kind === "document") return t("kind.proofDocuments");
  return t(scan ? "kind.scan" : "kind.scanPages");
}

/** True when the dispatchers hold the refused report and all of its files. */
export function isFiledWhole({ stage, report, remote_keys }: QueueItem): boolean {
  return stage === "filed" && report.attachments.every(({ id }) => id in remote_keys);
}

function describeRefusal({ failure_reason: reason }: QueueItem, t: Translate): string {
  if (reason === null) return t("refused");
  return reason === "driver_not_assigned" ? t("reassigned") : t(`common:failureReason.${reason}`);
}

/** Returns sentences that say why `item` is still on the device, and what happens next. */
export function describeReasons(item: QueueItem, t: Translate): string[] {
  const { last_error: lastError } = item;
  const sentences = [...new Set(Object.values(item.file_errors))].map((error): string =>
    t(`fileError.${error}`),
  );
  if (!isRefusedItem(item)) {
    if (item.stage !== "unsent" && listPendingFiles(item).length > 0) sentences.push(t("next.filesFollow"));
    return lastError ? [...sentences, t(`sendError.${lastError}`)] : sentences;
  }
  const isFiled = item.stage === "filed" && listPendingFiles(item).length === 0;
  return [describeRefusal(item, t), ...sentences, t(isFiled ? "next.filed" : "next.filing")];
}
