import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import BrandMark from "../../../components/BrandMark";
import AppText from "../../../components/ui/AppText";
import LoadingState from "../../../components/ui/LoadingState";
import Touchable from "../../../components/ui/Touchable";
import { findLanguage } from "../../../i18n/languages";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../theme/createStyleHook";
import { BRAND_COLORS } from "../../../theme/theme";
import { useSessionEndStore } from "../sessionEnd";
import LanguageSheet from "./LanguageSheet";

type Props = { title: string; children: ReactNode };

/** The frame of the screens that precede an active session: a card on the brand backdrop. */
export default function AuthLayout({ title, children }: Props): ReactElement {
  const { t, i18n } = useTranslation(["auth", "common"]);
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const screenNavigation = useNavigation();
  const isDeletingAccount = useSessionEndStore((state) => state.isDeletingAccount);
  const isFocused = useIsFocused();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  useEffect(() => screenNavigation.setOptions({ title }), [screenNavigation, title]);

  const links = [
    { label: t("links.help"), onPress: () => navigate("Help") },
    { label: t("links.privacy"), onPress: () => navigate("Privacy") },
    { label: findLanguage(i18n.language)?.nativeName, onPress: () => setIsLanguageSheetOpen(true) },
  ];

  return (
    <LinearGradient colors={[BRAND_COLORS.navy, BRAND_COLORS.lightNavy]} style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.brand}>
              <BrandMark size={64} />
              <View style={styles.brandText}>
                <AppText variant="title" style={styles.onBackdrop}>
                  {t("common:appName")}
                </AppText>
                <AppText variant="small" style={styles.tagline}>
                  {t("tagline")}
                </AppText>
              </View>
            </View>
            <View role="form" style={styles.card}>
              <AppText role="heading" variant="counter">
                {isDeletingAccount ? t("deletingAccount") : title}
              </AppText>
              {isDeletingAccount ? <LoadingState /> : children}
            </View>
            <View style={styles.links}>
              {links.map(({ label, onPress }) => (
                <Touchable key={label} onPress={onPress} style={styles.link}>
                  <AppText variant="smallStrong" style={styles.onBackdrop}>
                    {label}
                  </AppText>
                </Touchable>
              ))}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
      <LanguageSheet isVisible={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </LinearGradient>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  brand: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.xl,
  },
  brandText: { flexShrink: 1 },
  onBackdrop: { color: BRAND_COLORS.white },
  tagline: { color: BRAND_COLORS.green },
  card: {
    width: "100%",
    maxWidth: sizes.dialog,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginTop: spacing.sm },
  link: { minHeight: sizes.target, justifyContent: "center", paddingHorizontal: spacing.lg },
}));
