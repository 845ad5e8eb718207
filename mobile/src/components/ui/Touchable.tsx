import type { ReactElement, Ref } from "react";
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { useTheme } from "../../theme/useTheme";

/** react-native-web activates only buttons with the space key. */
const SPACE_KEY_ROLES: PressableProps["role"][] = Platform.OS === "web" ? ["checkbox", "radio", "tab"] : [];

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** A Pressable that dims while pressed or disabled. */
export default function Touchable({ style, ...pressableProps }: Props): ReactElement {
  const { opacity } = useTheme();
  const { role, disabled, onPress } = pressableProps;

  function handleKeyDown(event: GestureResponderEvent & { key: string }): void {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    onPress?.(event);
  }

  return (
    <Pressable
      role={pressableProps.accessibilityRole ? undefined : "button"}
      {...(SPACE_KEY_ROLES.includes(role) && { onKeyDown: handleKeyDown })}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    />
  );
}
