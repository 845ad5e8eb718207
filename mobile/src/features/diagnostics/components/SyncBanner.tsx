import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../../components/ui/AppText";
import FixedBar from "../../../components/ui/FixedBar";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { useIsSyncBannerVisible, useQueueSummary } from "../../../hooks/useQueueSummary";
import { useIsOnline } from "../../../store/networkStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useTheme } from "../../../theme/useTheme";

type Props = { onOpenDetails: () => void };

export default function SyncBanner({ onOpenDetails }: Props): ReactElement | null {
  const { t } = useTranslation("sync");
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isVisible = useIsSyncBannerVisible();
  const { queuedCount, failedCount, isSending } = useQueueSummary();
  if (!isVisible) return null;

  const tone = failedCount > 0 ? "danger" : queuedCount > 0 ? "warning" : "neutral";
  const icon =
    failedCount > 0 ? "alert-circle-outline" : isOnline ? "cloud-upload-outline" : "cloud-offline-outline";
  const phrases = [
    !isOnline && t("banner.offline"),
    failedCount > 0 && t("banner.failed", { count: failedCount }),
    queuedCount > 0 && t("banner.queued", { count: queuedCount }),
  ];
  const insetStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[insetStyle, { backgroundColor: tones[tone].background }]}>
      <FixedBar style={styles.row}>
        {isSending && failedCount === 0 ? (
          <ActivityIndicator aria-hidden color={tones[tone].foreground} />
        ) : (
          <Icon name={icon} size={20} color={tone} />
        )}
        <AppText role="status" aria-live="polite" variant="smallStrong" color={tone} style={styles.message}>
          {phrases.filter(Boolean).join(" · ")}
        </AppText>
        {queuedCount + failedCount > 0 && (
          <Touchable
            aria-label={t("banner.detailsLabel")}
            onPress={() => onOpenDetails()}
            style={styles.action}
          >
            <AppText variant="smallStrong" color={tone}>
              {t("banner.details")}
            </AppText>
            <Icon name="chevron-forward" size={16} color={tone} />
          </Touchable>
        )}
      </FixedBar>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.target, minWidth: sizes.target, flexDirection: "row", alignItems: "center" },
}));
