import { rotateInviteCodeCallable } from "@tallyway/domain/callables/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import ShareLinkPanel from "../../../components/ShareLinkPanel";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import { getDependencies } from "../../../dependencies";
import { callServer } from "../../../services/firebase/callServer";
import { useSessionStore } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useServerAction } from "../../dispatch/hooks/useServerAction";

export default function InvitePanel(): ReactNode {
  const { t } = useTranslation("team");
  const styles = useStyles();
  const carrier = useSessionStore((state) => state.carrier);
  const { runAction, isPending, errorMessage } = useServerAction("inline");
  if (!carrier) return <LoadingState />;

  const rotateCode = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t("invite.rotateQuestion"),
      message: t("invite.rotateWarning"),
      confirmLabel: t("invite.rotateConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => callServer(rotateInviteCodeCallable, {}));
  };

  return (
    <View style={styles.panel}>
      <AppText variant="small" color="secondaryText">
        {t("invite.explanation")}
      </AppText>
      <View style={styles.codeBox} role="group" aria-label={t("invite.code")}>
        <AppText variant="label" color="secondaryText">
          {t("invite.code")}
        </AppText>
        <AppText variant="counter" style={styles.code} selectable>
          {carrier.invite_code}
        </AppText>
      </View>
      <ShareLinkPanel
        url={`${getDependencies().webAppUrl}/register?code=${encodeURIComponent(carrier.invite_code)}`}
        message={t("invite.message", { carrier: carrier.name, code: carrier.invite_code })}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant="text"
        icon="refresh-outline"
        label={t("invite.rotate")}
        isLoading={isPending}
        onPress={() => void rotateCode()}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  panel: { gap: spacing.md },
  codeBox: {
    alignItems: "center",
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  code: { letterSpacing: 2 },
}));
