import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import { useTheme } from "../../theme/useTheme";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import Icon from "./Icon";
import { useControlStyles } from "./useControlStyles";

export type TextFieldProps = FieldProps &
  TextInputProps & {
    icon?: IconName;
    /** Shown after the input, such as a unit or a button. */
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
  };

export default function TextField({
  label,
  error,
  hint,
  isLabelHidden,
  containerStyle,
  icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, isLabelHidden, containerStyle }}>
      <View
        style={[
          controlStyles.control,
          isFocused && controlStyles.focused,
          Boolean(error) && controlStyles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? "dark" : "light"}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, spacing, sizes, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.target * 2, textAlignVertical: "top" },
  readOnly: { backgroundColor: colors.neutralTint },
}));
