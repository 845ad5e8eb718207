import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyleHook } from "../../theme/createStyleHook";
import { useTheme } from "../../theme/useTheme";

type Props = {
  position: "center" | "bottom";
  maxWidth: number;
  onClose: () => void;
  children: ReactNode;
};

/** The backdrop and panel shared by sheets and dialogs. */
export default function ModalFrame({ position, maxWidth, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isCentered = position === "center";
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View style={[styles.frame, styles[position], { paddingTop: insets.top + spacing.xxl }]}>
        <View
          style={[
            styles.panel,
            { maxWidth },
            isCentered ? styles.centeredPanel : { paddingBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  center: { justifyContent: "center", padding: spacing.xxl },
  bottom: { justifyContent: "flex-end" },
  panel: {
    width: "100%",
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  centeredPanel: { borderRadius: radius.sheet },
}));
