import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyleHook } from "../../theme/createStyleHook";
import { useTheme } from "../../theme/useTheme";

type Props = {
  title: string;
  position: "center" | "bottom";
  maxWidth: number;
  onClose: () => void;
  children: ReactNode;
};

/** The backdrop and panel shared by sheets and dialogs. */
export default function ModalFrame({ title, position, maxWidth, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isCentered = position === "center";
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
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
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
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
