import type { StopStatus } from "@tallyway/domain/model/stops";
import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { ColorName } from "../../../theme/theme";
import { useTheme } from "../../../theme/useTheme";

type Props = { number: number; status: StopStatus; isCurrent: boolean; isPin?: boolean };

/** A stop's number in its status colour. As a pin it has a pointer and a full-size touch target. */
export default function StopNumber({ number, status, isCurrent, isPin }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isFinished = status === "done" || status === "failed";
  const openColor: ColorName = isCurrent ? "success" : "info";
  const fill = colors[isFinished ? "card" : openColor];
  const outline = colors[isFinished ? "controlBorder" : openColor];
  return (
    <View collapsable={false} style={isPin && styles.pin}>
      <View style={[styles.label, { backgroundColor: fill, borderColor: outline }]}>
        <AppText allowFontScaling={false} variant="smallStrong" color={isFinished ? "text" : "onAccent"}>
          {number}
        </AppText>
        {status === "done" && <Icon name="checkmark" size={14} color="success" />}
        {status === "failed" && <Icon name="close" size={14} color="danger" />}
      </View>
      {isPin && <View style={[styles.pointer, { borderTopColor: outline }]} />}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  pin: { minWidth: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "flex-end" },
  label: {
    minWidth: 30,
    height: 28,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderRadius: spacing.sm,
  },
  pointer: {
    borderTopWidth: spacing.sm,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
}));
