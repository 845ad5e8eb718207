import { LIMITS } from "@tallyway/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Screen from "../../../components/Screen";
import AppText from "../../../components/ui/AppText";
import HeroCard from "../../../components/ui/HeroCard";
import { useSessionStore } from "../../../store/sessionStore";
import OwnDataSection from "../components/OwnDataSection";

const DATA_KINDS = [
  { kind: "location", icon: "location-outline" },
  { kind: "reports", icon: "document-text-outline" },
  { kind: "chat", icon: "chatbubbles-outline" },
  { kind: "account", icon: "person-outline" },
  { kind: "device", icon: "phone-portrait-outline" },
] as const;

const ASPECTS = ["what", "when", "who"] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const hasAccount = useSessionStore((state) => state.account !== null);
  return (
    <Screen title={t("privacy.title")}>
      <AppText color="secondaryText">{t("privacy.introduction")}</AppText>
      {hasAccount && <OwnDataSection />}
      {DATA_KINDS.map(({ kind, icon }) => (
        <HeroCard key={kind} icon={icon} title={t(`privacy.${kind}.title`)}>
          {ASPECTS.map((aspect) => (
            <View key={aspect}>
              <AppText variant="label">{t(`privacy.aspects.${aspect}`)}</AppText>
              <AppText>{t(`privacy.${kind}.${aspect}`, { days: LIMITS.positionRetentionDays })}</AppText>
            </View>
          ))}
        </HeroCard>
      ))}
      <AppText variant="small" color="secondaryText">
        {t("privacy.processors")}
      </AppText>
    </Screen>
  );
}
