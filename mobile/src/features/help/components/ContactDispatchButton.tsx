import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import Button from "../../../components/ui/Button";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useProfile } from "../../../store/sessionStore";

export default function ContactDispatchButton(): ReactElement {
  const { t } = useTranslation(["help", "chat"]);
  const { navigate } = useAppNavigation();
  const profile = useProfile();

  async function contactDispatch(): Promise<void> {
    if (profile.role !== "stakeholder")
      return navigate("Chat", { channelId: getSupportChannelId(profile.id) });
    // A principal has several carriers, so the transport decides which dispatchers are meant.
    const isConfirmed = await requestConfirmation({
      title: t("chooseTransport.title"),
      message: t("chooseTransport.message"),
      confirmLabel: t("chooseTransport.action"),
    });
    if (isConfirmed) navigate("Board");
  }

  return (
    <Button
      variant="main"
      icon="headset-outline"
      label={t("chat:contactDispatch")}
      onPress={contactDispatch}
    />
  );
}
