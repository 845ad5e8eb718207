import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import Card from "../../../components/ui/Card";
import { useFormat } from "../../../i18n/useFormat";
import { getItemState, type QueueItem } from "../../../services/queue/queueItem";
import { useSyncStore } from "../../../store/syncStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { describeKind, describeReasons, isFiledWhole } from "../describeItem";
import DiscardButton from "./DiscardButton";

type Props = { item: QueueItem };

function getLoss(item: QueueItem): ComponentProps<typeof DiscardButton>["loss"] {
  if (isFiledWhole(item)) return "nothing";
  if (item.report.proofs.some((proof) => !(proof.signature_file_id in item.remote_keys))) return "signature";
  return item.stage === "unsent" || item.stage === "refused" ? "report" : "files";
}

export default function QueueItemCard({ item }: Props): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const isSending = useSyncStore((state) => state.sendingIds.has(item.report.id));
  const isFailed = getItemState(item) === "failed";
  const tone = isFailed ? "danger" : isSending ? "info" : "warning";
  const kind = describeKind(item, t);
  const totalCount = item.report.attachments.length;
  const facts = [
    t("item.savedAt", { time: formatDateTime(item.saved_at) }),
    totalCount > 0 && t("item.files", { sentCount: Object.keys(item.remote_keys).length, totalCount }),
    item.attempt_count > 0 && t("item.attempts", { count: item.attempt_count }),
  ];

  return (
    <Card
      edgeTone={tone}
      accessibilityLabel={t("common:labelledValue", { label: item.reference, value: kind })}
    >
      <View style={styles.row}>
        <AppText variant="rowTitle" style={styles.text}>
          {item.reference}
        </AppText>
        <Badge
          tone={tone}
          label={t(isFailed ? "state.failed" : isSending ? "state.sending" : "state.queued")}
        />
      </View>
      <AppText>{kind}</AppText>
      {describeReasons(item, t).map((sentence, index) => (
        <AppText key={sentence} variant="small" color={isFailed && index === 0 ? "danger" : "text"}>
          {sentence}
        </AppText>
      ))}
      <View style={styles.row}>
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {facts.filter(Boolean).join("\n")}
        </AppText>
        <DiscardButton itemId={item.report.id} loss={getLoss(item)} isDisabled={isSending} />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
}));
