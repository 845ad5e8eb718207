import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import type { IconName } from "../../theme/icons";
import type { ColorName } from "../../theme/theme";
import { useTheme } from "../../theme/useTheme";

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon, hidden from assistive technology. */
export default function Icon({ name, size, color = "secondaryText" }: Props): ReactElement {
  const { colors, sizes } = useTheme();
  return <Ionicons aria-hidden name={name} size={size ?? sizes.icon} color={colors[color]} />;
}
