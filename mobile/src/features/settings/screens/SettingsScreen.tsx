import Constants from "expo-constants";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import Screen from "../../../components/Screen";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import MenuRow from "../../../components/ui/MenuRow";
import RowGroup from "../../../components/ui/RowGroup";
import Section from "../../../components/ui/Section";
import { useQueueSummary } from "../../../hooks/useQueueSummary";
import { TAB_ICONS } from "../../../navigation/tabs";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useTabLayout } from "../../../navigation/useTabLayout";
import { useProfile } from "../../../store/sessionStore";
import { endSession } from "../../auth/sessionEnd";
import LocationSharingRow from "../../location/components/LocationSharingRow";
import PreferenceRows from "../components/PreferenceRows";
import ProfileSheet from "../components/ProfileSheet";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth", "common"]);
  const { navigate } = useAppNavigation();
  const profile = useProfile();
  const { overflowTabs } = useTabLayout();
  const { queuedCount, failedCount } = useQueueSummary();
  const [isEditingProfile, setIsEditingProfile] = useState(false);
  const unsentCount = queuedCount + failedCount;

  async function requestSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: unsentCount > 0 ? t("signOut.unsentTitle", { count: unsentCount }) : t("signOut.title"),
      message: t(unsentCount > 0 ? "signOut.unsentMessage" : "signOut.message"),
      confirmLabel: t("auth:signOut"),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await endSession();
  }

  return (
    <Screen
      variant="tab"
      title={t("title")}
      subtitle={t("membership", { role: t(`common:role.${profile.role}`), company: profile.company_name })}
    >
      <RowGroup>
        <MenuRow
          icon="person-outline"
          label={profile.display_name}
          description={profile.email}
          onPress={() => setIsEditingProfile(true)}
        />
        {overflowTabs.map((name) => (
          <MenuRow
            key={name}
            icon={TAB_ICONS[name].inactive}
            label={t(`common:tabs.${name}`)}
            onPress={() => navigate(name)}
          />
        ))}
      </RowGroup>
      {profile.role !== "stakeholder" && (
        <Section title={t("sections.reporting")}>
          <RowGroup>
            <LocationSharingRow />
            <MenuRow
              icon="cloud-upload-outline"
              tone={failedCount > 0 ? "danger" : "accent"}
              label={t("diagnostics.title")}
              description={
                unsentCount > 0 ? t("diagnostics.unsent", { count: unsentCount }) : t("diagnostics.allSent")
              }
              onPress={() => navigate("Diagnostics")}
            />
          </RowGroup>
        </Section>
      )}
      <Section title={t("sections.preferences")}>
        <PreferenceRows />
      </Section>
      <Section title={t("sections.support")}>
        <RowGroup>
          <MenuRow icon="help-circle-outline" label={t("auth:links.help")} onPress={() => navigate("Help")} />
          <MenuRow
            icon="shield-checkmark-outline"
            label={t("privacy.title")}
            onPress={() => navigate("Privacy")}
          />
        </RowGroup>
      </Section>
      <Button variant="secondary" icon="log-out-outline" label={t("auth:signOut")} onPress={requestSignOut} />
      <AppText variant="caption" color="secondaryText" style={styles.version}>
        {t("version", { version: Constants.expoConfig?.version })}
      </AppText>
      {isEditingProfile && <ProfileSheet onClose={() => setIsEditingProfile(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
