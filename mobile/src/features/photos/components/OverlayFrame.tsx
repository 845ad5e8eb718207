import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../../components/ui/AppText";
import FixedBar from "../../../components/ui/FixedBar";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import OverlayButton from "./OverlayButton";

interface Props {
  title: string;
  headerRight?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The dark full-screen frame of the camera and the viewer. */
export default function OverlayFrame({ title, headerRight, onClose, children }: Props): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <StatusBar style="light" />
      <FixedBar style={styles.header}>
        <OverlayButton icon="close" label={t("actions.close")} onPress={onClose} />
        <AppText variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.headerRight}>{headerRight}</View>
      </FixedBar>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  frame: { flex: 1, backgroundColor: CAPTURE_COLORS.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, textAlign: "center", color: CAPTURE_COLORS.foreground },
  headerRight: { minWidth: sizes.target },
}));
