import { useRef, type ReactElement } from "react";
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTheme } from "../../theme/useTheme";

type Props = Pick<ScrollViewProps, "children" | "refreshControl" | "scrollEnabled"> & {
  bodyStyle: StyleProp<ViewStyle>;
};

const CONTAINER_STYLE = { flexGrow: 1 };

/** Keeps the focused field visible when the keyboard shrinks the viewport, which iOS omits for multiline fields. */
export default function FormScrollView({ bodyStyle, children, ...scrollViewProps }: Props): ReactElement {
  const { spacing } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== "ios" || !bodyRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.lg - layout.height;
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTAINER_STYLE}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedInput}
    >
      <View ref={bodyRef} style={bodyStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
