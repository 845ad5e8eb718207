import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import { markAttentionHandledCallable } from "@tallyway/domain/callables/transports";
import type { Transport } from "@tallyway/domain/model/transports";
import type { AttentionItem } from "@tallyway/domain/transports/attention";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { callServer } from "../../../services/firebase/callServer";
import { useProfile } from "../../../store/sessionStore";
import { getAttentionFix, type AttentionFix } from "../attentionFixes";
import AssignSheet from "./AssignSheet";
import AttentionEntry from "./AttentionEntry";
import FailedReportsSheet from "./FailedReportsSheet";

interface Props {
  transport: Transport;
  item: AttentionItem;
  /** Omitted where the transport is already open. */
  onOpenTransport?: () => void;
}

export default function TransportAttentionEntry({ transport, item, onOpenTransport }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const { formatDateTime, formatDuration } = useFormat();
  const { navigate } = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<"assign" | "reports" | null>(null);
  const fixName = getAttentionFix(item.kind, transport, useProfile().id);
  const {
    id: transportId,
    driver_id: driverId,
    next_stop_id: nextStopId,
    proof_missing_stop_id: proofStopId,
  } = transport;
  const { kind, fingerprint } = item;

  const fixActions: Record<AttentionFix, (() => void) | undefined> = {
    assign: () => setOpenSheet("assign"),
    reassign: () => setOpenSheet("assign"),
    reviewReports: () => setOpenSheet("reports"),
    messageDriver: () => driverId && navigate("Chat", { channelId: getSupportChannelId(driverId) }),
    openStop: () => nextStopId && navigate("StopDetail", { transportId, stopId: nextStopId }),
    addProof: () => proofStopId && navigate("Proof", { transportId, stopId: proofStopId }),
    compare: () =>
      navigate("Board", { search: transport.reference, selected: transport.duplicate_of ?? undefined }),
    openTransport: onOpenTransport,
  };
  const runFix = fixActions[fixName];

  const describeItem = (): string => {
    switch (kind) {
      case "failed_reports":
        return t("attention.details.failed_reports", { count: transport.failed_report_count });
      case "open_incidents":
        return t("attention.details.open_incidents", { count: transport.open_incident_count });
      case "proof_missing":
        return t("attention.details.proof_missing", { count: transport.proof_missing_count });
      case "deviations":
        return t("attention.details.deviations", { count: transport.deviation_count });
      case "overdue":
        return t("attention.details.overdue", {
          time: formatDateTime(item.due_at, transport.next_stop_time_zone),
        });
      case "waiting_exceeded":
        return t("attention.details.waiting_exceeded", {
          duration: formatDuration(transport.free_waiting_minutes),
          time: formatDateTime(item.due_at),
        });
      case "unassigned":
        return t("attention.details.unassigned", { time: formatDateTime(transport.scheduled_at) });
      case "position_stale":
        return t("attention.details.position_stale", { time: formatDateTime(item.due_at) });
      case "duplicate":
        return t("attention.details.duplicate");
      case "not_accepted":
      case "change_unseen":
        return t(`attention.details.${kind}`, { name: transport.driver_name });
    }
  };

  return (
    <>
      <AttentionEntry
        topic={kind}
        title={t(`attention.topics.${kind}`)}
        description={describeItem()}
        fix={runFix ? { label: t(`attention.fixes.${fixName}`), onPress: runFix } : null}
        markHandled={() =>
          callServer(markAttentionHandledCallable, { transport_id: transportId, kind, fingerprint })
        }
      />
      {openSheet === "assign" && <AssignSheet transports={[transport]} onClose={() => setOpenSheet(null)} />}
      {openSheet === "reports" && (
        <FailedReportsSheet
          transportId={transportId}
          reference={transport.reference}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
