import { getUnreadCount } from "@tallyway/domain/access/chatAccess";
import type { ChatThread } from "@tallyway/domain/model/chat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import CountBadge from "../../../components/ui/CountBadge";
import IconTile from "../../../components/ui/IconTile";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsCompactLayout } from "../../../theme/useIsCompactLayout";
import { getThreadPreview, getThreadTitle } from "../threadText";

type Props = { thread: ChatThread; userId: string; now: string };

export default function ThreadRow({ thread, userId, now }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useFormat();
  const { navigate } = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const title = getThreadTitle(thread, userId);
  const preview = getThreadPreview(thread);
  const unreadCount = getUnreadCount(thread, userId);
  const label = unreadCount > 0 ? t("unreadLabel", { label: title, count: unreadCount }) : title;

  return (
    <Card
      accessibilityLabel={t("labelledValue", { label, value: preview })}
      onPress={() => navigate("Chat", { channelId: thread.channel_id })}
      style={styles.row}
    >
      <IconTile icon={thread.transport_id ? "cube-outline" : "headset-outline"} shape="circle" />
      <View style={styles.fill}>
        <View style={!isCompact && styles.row}>
          <AppText variant="rowTitle" numberOfLines={1} style={!isCompact && styles.fill}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatAge(thread.last_message_at, now)}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText
            variant={unreadCount > 0 ? "smallStrong" : "small"}
            color={unreadCount > 0 ? "text" : "secondaryText"}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
}));
