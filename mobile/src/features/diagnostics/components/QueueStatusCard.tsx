import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showToast } from "../../../components/feedback/toast";
import Button from "../../../components/ui/Button";
import Counter from "../../../components/ui/Counter";
import HeroCard from "../../../components/ui/HeroCard";
import { useQueueSummary } from "../../../hooks/useQueueSummary";
import { useFormat } from "../../../i18n/useFormat";
import { retryQueue } from "../../../services/sync/syncActions";
import { useIsOnline, useNetworkStore } from "../../../store/networkStore";
import { useSyncStore } from "../../../store/syncStore";
import { createStyleHook } from "../../../theme/createStyleHook";

const APPEARANCE_BY_STATUS = {
  sent: { icon: "cloud-done-outline", tone: "success" },
  offline: { icon: "cloud-offline-outline", tone: "warning" },
  paused: { icon: "lock-closed-outline", tone: "warning" },
  failed: { icon: "alert-circle-outline", tone: "danger" },
  sending: { icon: "cloud-upload-outline", tone: "info" },
  waiting: { icon: "time-outline", tone: "warning" },
} as const;

export default function QueueStatusCard(): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const { queuedCount, failedCount, isSending } = useQueueSummary();
  const pingCount = useSyncStore((state) => state.pingCount);
  const isPaused = useSyncStore((state) => state.isPaused);

  function getStatus(): keyof typeof APPEARANCE_BY_STATUS {
    if (queuedCount + failedCount + pingCount === 0) return "sent";
    if (!isOnline) return "offline";
    if (isPaused) return "paused";
    if (failedCount > 0) return "failed";
    return isSending ? "sending" : "waiting";
  }

  async function handleRetry(): Promise<void> {
    await retryQueue();
    if (!useNetworkStore.getState().isOnline)
      showToast({ tone: "warning", message: t("common:errors.offline") });
  }

  const status = getStatus();
  return (
    <HeroCard
      {...APPEARANCE_BY_STATUS[status]}
      title={t(`status.${status}.title`)}
      subtitle={t(`status.${status}.message`)}
    >
      <View style={styles.counters}>
        <Counter value={formatNumber(queuedCount)} label={t("state.queued")} />
        <Counter
          value={formatNumber(failedCount)}
          label={t("state.failed")}
          tone={failedCount > 0 ? "danger" : undefined}
        />
        <Counter value={formatNumber(pingCount)} label={t("positions")} />
      </View>
      {status !== "sent" && (
        <Button variant="main" icon="refresh" label={t("retryNow")} onPress={handleRetry} />
      )}
    </HeroCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  counters: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
