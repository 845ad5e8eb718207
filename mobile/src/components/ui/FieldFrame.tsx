import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../../theme/useTheme";
import AppText from "./AppText";

export type FieldProps = {
  label: string;
  error?: string | null;
  hint?: string;
  /** The label remains the control's accessible name. */
  isLabelHidden?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
};

/** Places a label above a control, and its error or hint below. */
export default function FieldFrame({
  label,
  error,
  hint,
  isLabelHidden,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { spacing } = useTheme();
  return (
    <View style={[{ gap: spacing.xs }, containerStyle]}>
      {!isLabelHidden && <AppText variant="smallStrong">{label}</AppText>}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
