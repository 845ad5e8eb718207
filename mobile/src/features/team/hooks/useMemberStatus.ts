import { setUserStatusCallable } from "@tallyway/domain/callables/users";
import type { UserProfile } from "@tallyway/domain/model/users";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import { showToast } from "../../../components/feedback/toast";
import { callServer } from "../../../services/firebase/callServer";
import { useServerAction } from "../../dispatch/hooks/useServerAction";

type StatusChange = "approve" | "decline" | "block" | "restore";

interface MemberStatus {
  changeStatus: (change: StatusChange) => Promise<void>;
  isPending: boolean;
}

export function useMemberStatus(member: UserProfile): MemberStatus {
  const { t } = useTranslation("team");
  const { runAction, isPending } = useServerAction("toast");

  const changeStatus = async (change: StatusChange): Promise<void> => {
    const name = member.display_name;
    const status = change === "approve" || change === "restore" ? "active" : "blocked";
    const needsConfirmation = status === "blocked" || member.role === "dispatcher";
    const isConfirmed =
      !needsConfirmation ||
      (await requestConfirmation({
        title: t(`${change}.question`, { name }),
        message: t(status === "blocked" ? "blockWarning" : "dispatcherWarning"),
        confirmLabel: t(`${change}.action`),
        isDestructive: status === "blocked",
      }));
    if (!isConfirmed) return;
    await runAction(async () => {
      await callServer(setUserStatusCallable, { user_id: member.id, status });
      showToast({ message: t(`${change}.done`, { name }) });
    });
  };
  return { changeStatus, isPending };
}
