import type { ReactNode } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import CountBadge from "../../../components/ui/CountBadge";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";
import { useIsCompactLayout } from "../../../theme/useIsCompactLayout";
import { useTheme } from "../../../theme/useTheme";

const MIN_TILE_WIDTH = 96;

export interface GridAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  isLoading?: boolean;
}

/** An entry that is `false` is an action that the role, the status or a licence flag hides. */
type Props = { actions: (GridAction | false)[] };

export default function ActionGrid({ actions }: Props): ReactNode {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const visibleActions = actions.filter((action) => action !== false);
  if (visibleActions.length === 0) return null;
  return (
    <View style={styles.grid}>
      {visibleActions.map(({ icon, label, onPress, badgeCount = 0, isLoading }) => (
        <Touchable
          key={label}
          onPress={onPress}
          disabled={isLoading}
          style={[styles.tile, isCompact && styles.rowTile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <View style={styles.symbol}>
            {isLoading ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name={icon} size={sizes.icon} color="accent" />
            )}
            <CountBadge count={badgeCount} />
          </View>
          <AppText variant="smallStrong" style={isCompact ? styles.rowLabel : styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  rowTile: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.md },
  symbol: { flexDirection: "row", alignItems: "center", gap: spacing.xs, minHeight: sizes.icon + spacing.xs },
  rowLabel: { flex: 1 },
  label: { textAlign: "center" },
}));
