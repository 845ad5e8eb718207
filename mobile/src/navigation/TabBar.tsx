import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import BrandMark from "../components/BrandMark";
import AppText from "../components/ui/AppText";
import { useUnreadCount } from "../store/chatStore";
import { useProfile } from "../store/sessionStore";
import { createStyleHook } from "../theme/createStyleHook";
import { useIsWideLayout } from "../theme/useIsWideLayout";
import TabButton from "./TabButton";
import { useTabLayout } from "./useTabLayout";

/** The bottom bar on phones and the sidebar in wide windows. */
export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const profile = useProfile();
  const { visibleTabs } = useTabLayout();
  const unreadCount = useUnreadCount();

  const buttons = visibleTabs.map((name) => (
    <TabButton
      key={name}
      name={name}
      isInSidebar={isWide}
      isSelected={state.routes[state.index]?.name === name}
      unreadCount={name === "Chats" ? unreadCount : 0}
      onPress={() => navigation.navigate(name, undefined, { merge: true })}
    />
  ));

  if (!isWide) {
    return (
      <View role="navigation">
        <View
          role="tablist"
          style={[
            styles.bottomBar,
            { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.brand}>
        <BrandMark size={36} />
        <AppText variant="heading">{t("appName")}</AppText>
      </View>
      <ScrollView>
        <View role="tablist" style={styles.sidebarTabs}>
          {buttons}
        </View>
      </ScrollView>
      <View style={styles.account}>
        <AppText variant="smallStrong" numberOfLines={1}>
          {profile.display_name}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {profile.company_name}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, sizes }) => ({
  bottomBar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  sidebar: {
    width: sizes.sidebar,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.card,
  },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
  },
  sidebarTabs: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  account: { padding: spacing.xl, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
