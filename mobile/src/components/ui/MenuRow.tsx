import type { ReactElement } from "react";
import type { IconName } from "../../theme/icons";
import type { Tone } from "../../theme/theme";
import { useIsCompactLayout } from "../../theme/useIsCompactLayout";
import AppText from "./AppText";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import IconTile from "./IconTile";
import RowText from "./RowText";
import Touchable from "./Touchable";
import { useRowStyles } from "./useRowStyles";

type Props = {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  badgeCount?: number;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => unknown;
};

export default function MenuRow({
  icon,
  label,
  description,
  value,
  badgeCount = 0,
  tone,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const styles = useRowStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <RowText
        label={label}
        description={isCompact ? [value, description].filter(Boolean).join("\n") : description}
      />
      {value && !isCompact ? (
        <AppText variant="small" color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      <CountBadge count={badgeCount} />
      {!isCompact && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}
