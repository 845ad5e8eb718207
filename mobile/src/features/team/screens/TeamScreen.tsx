import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Screen from "../../../components/Screen";
import Card from "../../../components/ui/Card";
import ErrorState from "../../../components/ui/ErrorState";
import IconButton from "../../../components/ui/IconButton";
import LoadingState from "../../../components/ui/LoadingState";
import Section from "../../../components/ui/Section";
import Sheet from "../../../components/ui/Sheet";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsWideLayout } from "../../../theme/useIsWideLayout";
import InvitePanel from "../components/InvitePanel";
import MemberList from "../components/MemberList";
import { useTeam } from "../hooks/useTeam";

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation("team");
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const profile = useProfile();
  const { members, hasFailed, retryLoading } = useTeam();
  const [isInviteVisible, setIsInviteVisible] = useState(false);

  return (
    <Screen
      variant="tab"
      title={t("title")}
      subtitle={profile.company_name}
      isFullWidth={isWide}
      headerRight={
        !isWide && (
          <IconButton
            variant="filled"
            icon="person-add-outline"
            label={t("invite.title")}
            onPress={() => setIsInviteVisible(true)}
          />
        )
      }
    >
      <View style={styles.columns}>
        <View style={styles.members}>
          {members ? (
            <MemberList members={members} />
          ) : hasFailed ? (
            <ErrorState onRetry={retryLoading} />
          ) : (
            <LoadingState />
          )}
        </View>
        {isWide && (
          <View style={styles.invite}>
            <Section title={t("invite.title")}>
              <Card>
                <InvitePanel />
              </Card>
            </Section>
          </View>
        )}
      </View>
      <Sheet isVisible={isInviteVisible} title={t("invite.title")} onClose={() => setIsInviteVisible(false)}>
        <InvitePanel />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  columns: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xxl },
  members: { flex: 1, gap: spacing.lg },
  invite: { width: 360 },
}));
