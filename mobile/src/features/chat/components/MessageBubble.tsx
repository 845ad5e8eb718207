import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { useFormat } from "../../../i18n/useFormat";
import { createStyleHook } from "../../../theme/createStyleHook";
import AttachmentGallery from "../../photos/components/AttachmentGallery";
import type { StoredMessage } from "../api";

const PHOTO_SIZE = 200;

type Props = { message: StoredMessage; previousMessage: StoredMessage | undefined; isOwn: boolean };

function getSentAt(message: StoredMessage): string {
  return message.sent_at.toDate().toISOString();
}

export default function MessageBubble({ message, previousMessage, isOwn }: Props): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const styles = useStyles();
  const { formatDate, formatTime } = useFormat();
  const date = formatDate(getSentAt(message));
  const startsDay = !previousMessage || formatDate(getSentAt(previousMessage)) !== date;
  const startsGroup = startsDay || previousMessage.user_id !== message.user_id;
  const isRead = message.readBy.length > 0;
  const receiptColor = isRead ? "accent" : "secondaryText";

  return (
    <View style={startsGroup ? styles.firstInGroup : styles.continuation}>
      {startsDay && (
        <AppText variant="label" style={styles.date}>
          {date}
        </AppText>
      )}
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {startsGroup && !isOwn && (
          <AppText variant="smallStrong" color="accent">
            {t("author", { name: message.author_name, role: t(`common:role.${message.author_role}`) })}
          </AppText>
        )}
        {message.remote_key !== null && (
          <AttachmentGallery
            attachments={[{ mime: "image/jpeg", kind: "photo", remote_key: message.remote_key }]}
            thumbnailSize={PHOTO_SIZE}
          />
        )}
        {message.text !== "" && <AppText selectable>{message.text}</AppText>}
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText">
            {formatTime(getSentAt(message))}
          </AppText>
          {isOwn && (
            <>
              <Icon name={isRead ? "checkmark-done" : "checkmark"} size={16} color={receiptColor} />
              <AppText variant="caption" color={receiptColor}>
                {t(isRead ? "read" : "sent")}
              </AppText>
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  firstInGroup: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  date: { alignSelf: "center", marginBottom: spacing.md },
  bubble: {
    maxWidth: "85%",
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.action,
  },
  ownBubble: {
    alignSelf: "flex-end",
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentTint,
  },
  otherBubble: { alignSelf: "flex-start", borderBottomLeftRadius: spacing.xs, backgroundColor: colors.card },
  details: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.xs },
}));
