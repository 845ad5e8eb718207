import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../components/ui/AppText";
import CountBadge from "../components/ui/CountBadge";
import Icon from "../components/ui/Icon";
import Touchable from "../components/ui/Touchable";
import { createStyleHook } from "../theme/createStyleHook";
import { TAB_ICONS, type TabName } from "./tabs";

type Props = {
  name: TabName;
  isSelected: boolean;
  isInSidebar: boolean;
  unreadCount: number;
  onPress: () => void;
};

export default function TabButton({
  name,
  isSelected,
  isInSidebar,
  unreadCount,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? "accent" : "secondaryText";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t("unreadLabel", { label, count: unreadCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={isInSidebar ? [styles.sidebarButton, isSelected && styles.selected] : styles.bottomButton}
    >
      <Icon name={TAB_ICONS[name][isSelected ? "active" : "inactive"]} color={color} />
      <AppText
        variant={isInSidebar ? "body" : "caption"}
        color={color}
        numberOfLines={1}
        allowFontScaling={isInSidebar}
        adjustsFontSizeToFit
        style={[styles.label, isInSidebar && styles.sidebarLabel]}
      >
        {label}
      </AppText>
      <CountBadge count={unreadCount} style={!isInSidebar && styles.bottomBadge} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  bottomButton: {
    flex: 1,
    // The web ignores `adjustsFontSizeToFit`, so there a long label widens its button.
    minWidth: "auto",
    minHeight: sizes.mainAction,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  bottomBadge: { position: "absolute", top: 2, left: "50%", marginLeft: spacing.xs },
  sidebarButton: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentTint },
  label: { fontWeight: "600" },
  sidebarLabel: { flex: 1 },
}));
