import type { Transport } from "@tallyway/domain/model/transports";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import TransportStatusBadge from "../../../components/TransportStatusBadge";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import Card from "../../../components/ui/Card";
import DetailLine from "../../../components/ui/DetailLine";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useUnreadCount } from "../../../store/chatStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { getTransportTone } from "../../../theme/statusTones";
import ChangeBadge from "./ChangeBadge";

type Props = {
  transport: Transport;
  /** Defaults to opening the transport. */
  onPress?: () => void;
  isSelected?: boolean;
  isOverdue?: boolean;
  children?: ReactNode;
};

function TransportCard({ transport, onPress, isSelected, isOverdue, children }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { formatWindow, formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const unreadCount = useUnreadCount(transport.id);
  const { origin, destination, closed_at: closedAt } = transport;
  const { next_stop_window_from: from, next_stop_window_to: to, next_stop_time_zone: timeZone } = transport;
  const window = timeZone !== null && (from ?? to) !== null ? formatWindow(from, to, timeZone) : null;

  return (
    <Card
      edgeTone={getTransportTone(transport)}
      isSelected={isSelected}
      onPress={onPress ?? (() => navigation.navigate("TransportDetail", { transportId: transport.id }))}
    >
      <View style={styles.heading}>
        <AppText variant="rowTitle" style={styles.reference}>
          {transport.reference}
        </AppText>
        <ChangeBadge transport={transport} />
        <TransportStatusBadge status={transport.status} outcome={transport.outcome} />
      </View>
      {origin !== "" && <DetailLine icon="ellipse-outline" color="text" numberOfLines={2} text={origin} />}
      <DetailLine icon="location" color="text" numberOfLines={2} text={destination || t("stop.noAddress")} />
      {window !== null && (
        <DetailLine
          icon="time-outline"
          color={isOverdue ? "danger" : "secondaryText"}
          text={t(isOverdue ? "card.overdue" : "card.nextStop", { window })}
        />
      )}
      {closedAt !== null && <DetailLine icon="flag-outline" text={formatDateTime(closedAt)} />}
      {unreadCount > 0 && (
        <Badge tone="accent" icon="chatbubble" label={t("card.unread", { count: unreadCount })} />
      )}
      {children}
    </Card>
  );
}

export default memo(TransportCard);

const useStyles = createStyleHook(({ spacing }) => ({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  reference: { flexGrow: 1, flexShrink: 1 },
}));
