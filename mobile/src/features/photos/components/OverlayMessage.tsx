import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The actions. */
  children?: ReactNode;
}

export default function OverlayMessage({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Ionicons name={icon} size={40} color={CAPTURE_COLORS.foreground} aria-hidden />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message && <AppText style={styles.text}>{message}</AppText>}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  actions: { width: "100%", maxWidth: 320, gap: spacing.md },
  text: { maxWidth: 420, textAlign: "center", color: CAPTURE_COLORS.foreground },
}));
