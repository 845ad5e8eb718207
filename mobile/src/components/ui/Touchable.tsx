import type { ReactElement, Ref } from "react";
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";
import { useTheme } from "../../theme/useTheme";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** A Pressable that dims while pressed or disabled. */
export default function Touchable({ style, ...pressableProps }: Props): ReactElement {
  const { opacity } = useTheme();
  return (
    <Pressable
      role={pressableProps.accessibilityRole ? undefined : "button"}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        pressableProps.disabled && { opacity: opacity.disabled },
      ]}
    />
  );
}
