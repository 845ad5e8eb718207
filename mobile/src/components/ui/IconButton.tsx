import type { ReactElement } from "react";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: "plain" | "outlined" | "filled";
  isDisabled?: boolean;
  badgeCount?: number;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isDisabled,
  badgeCount = 0,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} color={variant === "filled" ? "onAccent" : "text"} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes }) => ({
  plain: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  filled: { backgroundColor: colors.accent },
  badge: { position: "absolute", top: 0, right: 0 },
}));
