import { getLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import type { ConversationResult } from "@tallyway/domain/conversation/conversationState";
import { LIMITS } from "@tallyway/domain/limits";
import type { PositionFix } from "@tallyway/domain/model/positions";
import type { Channel, FailureReason } from "@tallyway/domain/model/reports";
import { buildLatestPosition } from "@tallyway/domain/positions/buildLatestPosition";
import { addSeconds } from "@tallyway/domain/positions/time";
import { buildReportDocuments } from "@tallyway/domain/reports/buildReportDocuments";
import { isWellFormedReport } from "@tallyway/domain/reports/reportDocuments";
import type { IncidentInput } from "@tallyway/domain/reports/reportInput";
import { Timestamp } from "firebase-admin/firestore";
import { fileFailedReport } from "../reports/fileFailedReport";
import { buildPrepareContext, submitReport } from "../reports/submitReport";
import { getCollection } from "../store/collections";
import type { TransportChange } from "../transports/TransportChange";
import { type AccessLink } from "./linkStore";

function storePosition(change: TransportChange, userId: string, fix: PositionFix): void {
  const { context, batch, now } = change;
  const { transport } = change.state;
  const expires_at = Timestamp.fromDate(new Date(addSeconds(now, LIMITS.positionRetentionDays * 86_400)));
  const ping = { ...fix, id: context.createId(), transport_id: transport.id, user_id: userId, expires_at };
  const latestPosition = { ...buildLatestPosition(transport, userId, fix), expires_at };
  batch.create(getCollection(context, "positionPings").doc(ping.id), ping);
  batch.set(getCollection(context, "latestPositions").doc(latestPosition.id), latestPosition);
}

/** Submits a report of the link's holder, and files it for the dispatchers when it is refused. */
export async function storeLinkReport(
  change: TransportChange,
  link: AccessLink,
  channel: Channel,
  { input, occurredAt, fix }: NonNullable<ConversationResult["report"]>,
): Promise<void> {
  const author = { id: getLinkDriverId(link), name: link.driver_name, channel };
  const options = { occurredAt, fix, isOutOfOrderConfirmed: true };
  const isAssigned = change.state.transport.driver_id === author.id;
  const result = isAssigned ? await submitReport(change, input, author, options) : null;
  if (result?.ok) {
    if (fix) storePosition(change, author.id, fix);
    return;
  }
  const report = buildReportDocuments(input, buildPrepareContext(change, author, options));
  if (isWellFormedReport(report))
    await fileFailedReport(change, report, result?.reason ?? "driver_not_assigned", author.name);
}

/** Files `draft` for the dispatchers. Its photos were licensed when uploaded, and accepting it checks the flags again. */
export async function fileUnsentDraft(
  change: TransportChange,
  link: AccessLink,
  draft: IncidentInput,
  occurredAt: string,
  reason: FailureReason,
): Promise<void> {
  const author = { id: getLinkDriverId(link), name: link.driver_name, channel: "link" } as const;
  const context = buildPrepareContext(change, author, { occurredAt });
  const report = buildReportDocuments(draft, { ...context, flags: { ...context.flags, photos: true } });
  await fileFailedReport(change, report, reason, author.name);
}
