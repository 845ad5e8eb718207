import { markMessagesReadCallable } from "@tallyway/domain/callables/chat";
import type { FailedReport } from "@tallyway/domain/model/failedReports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import RowGroup from "../../../components/ui/RowGroup";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { callServer } from "../../../services/firebase/callServer";
import MemberRow from "../../team/components/MemberRow";
import type { GeneralAttention } from "../boardRows";
import AttentionEntry from "./AttentionEntry";
import FailedReportsSheet from "./FailedReportsSheet";

/** The attention items that no transport row carries: refused scans, unread chats and users awaiting approval. */
export default function GeneralAttentionList({
  failedScans,
  unreadChats,
  pendingUsers,
}: GeneralAttention): ReactNode {
  const { t } = useTranslation(["dispatch", "common"]);
  const { navigate } = useAppNavigation();
  const [openScan, setOpenScan] = useState<FailedReport | null>(null);
  return (
    <>
      <RowGroup>
        {failedScans.map((failedScan) => (
          <AttentionEntry
            key={failedScan.transport_id}
            topic="failed_reports"
            title={t("attention.failedScan", { reference: failedScan.reference })}
            description={t(`common:failureReason.${failedScan.failure_reason}`)}
            fix={{ label: t("attention.fixes.reviewReports"), onPress: () => setOpenScan(failedScan) }}
          />
        ))}
        {unreadChats.map(({ channel_id, title, last_author_name: name, last_message_text: text }) => (
          <AttentionEntry
            key={channel_id}
            topic="unread_chats"
            title={t("attention.unreadChat", { title })}
            description={
              text ? t("attention.lastMessage", { name, text }) : t("attention.lastPhoto", { name })
            }
            fix={{
              label: t("attention.fixes.reply"),
              onPress: () => navigate("Chat", { channelId: channel_id }),
            }}
            markHandled={() => callServer(markMessagesReadCallable, { channel_id })}
          />
        ))}
        {pendingUsers.map((user) => (
          <MemberRow key={user.id} member={user} />
        ))}
      </RowGroup>
      {openScan && (
        <FailedReportsSheet
          transportId={openScan.transport_id}
          reference={openScan.reference}
          onClose={() => setOpenScan(null)}
        />
      )}
    </>
  );
}
