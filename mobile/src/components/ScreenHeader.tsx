import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyleHook } from "../theme/createStyleHook";
import { useIsCompactLayout } from "../theme/useIsCompactLayout";
import { useTheme } from "../theme/useTheme";
import AppText from "./ui/AppText";
import FixedBar from "./ui/FixedBar";
import IconButton from "./ui/IconButton";

type Props = {
  variant: "tab" | "pushed";
  title: string;
  subtitle?: string;
  actions: ReactNode;
  children: ReactNode;
  columnStyle: StyleProp<ViewStyle>;
  onBack: () => void;
};

export default function ScreenHeader({
  variant,
  title,
  subtitle,
  actions,
  children,
  columnStyle,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabTitleVariant = useIsCompactLayout() ? "counter" : "title";
  const isTab = variant === "tab";
  const textStyle = !isTab && styles.centeredText;

  const content = (
    <FixedBar style={[columnStyle, { paddingTop: insets.top }]}>
      <View style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && (
          <IconButton variant="outlined" icon="chevron-back" label={t("actions.back")} onPress={onBack} />
        )}
        <View style={isTab ? styles.tabTitles : styles.pushedTitles}>
          <AppText
            role="heading"
            variant={isTab ? tabTitleVariant : "rowTitle"}
            numberOfLines={2}
            style={textStyle}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant={isTab ? "small" : "caption"}
              color="secondaryText"
              numberOfLines={2}
              style={textStyle}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={[styles.actions, !isTab && styles.pushedActions]}>{actions}</View>
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </FixedBar>
  );

  return isTab ? (
    <LinearGradient colors={[colors.accentTint, colors.background]}>{content}</LinearGradient>
  ) : (
    <View style={styles.pushedHeader}>{content}</View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, sizes }) => ({
  pushedHeader: { borderBottomWidth: 1, borderBottomColor: colors.hairline, backgroundColor: colors.card },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabBar: { paddingTop: spacing.xl },
  tabTitles: { flex: 1, minHeight: sizes.target, justifyContent: "center" },
  pushedTitles: { flex: 1 },
  centeredText: { textAlign: "center" },
  actions: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  pushedActions: { minWidth: sizes.target },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
