import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import HeroCard from "../../../components/ui/HeroCard";
import Notice from "../../../components/ui/Notice";
import { useIsOnline } from "../../../store/networkStore";
import { useSessionStore } from "../../../store/sessionStore";
import AuthLayout from "../components/AuthLayout";
import { endSession } from "../sessionEnd";

/** Shown while the profile is pending, blocked or not reachable. The profile listener moves the user on. */
export default function AwaitingApprovalScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const profile = useSessionStore((state) => state.profile);
  const isOnline = useIsOnline();
  const signOutButton = (
    <Button variant="secondary" icon="log-out-outline" label={t("signOut")} onPress={endSession} />
  );

  if (!profile) {
    return (
      <AuthLayout title={t("unavailable.title")}>
        <Notice tone="warning" icon="cloud-offline-outline" message={t("unavailable.message")} />
        {signOutButton}
      </AuthLayout>
    );
  }

  const status = profile.status === "blocked" ? "blocked" : "pending";
  const companyKind = profile.role === "stakeholder" ? "principal" : "carrier";
  return (
    <AuthLayout title={t(`${status}.title`)}>
      <AppText color="secondaryText">
        {t(`${status}.${companyKind}`, { company: profile.company_name })}
      </AppText>
      <HeroCard
        icon={status === "blocked" ? "lock-closed-outline" : "hourglass-outline"}
        tone={status === "blocked" ? "danger" : "warning"}
        eyebrow={t(`common:role.${profile.role}`)}
        title={profile.display_name}
        subtitle={profile.email}
      />
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={t("pending.offline")} />}
      {signOutButton}
    </AuthLayout>
  );
}
