import type { Transport } from "@tallyway/domain/model/transports";
import type { AttentionItem } from "@tallyway/domain/transports/attention";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import TransportStatusBadge from "../../../components/TransportStatusBadge";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { useFormat } from "../../../i18n/useFormat";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useTheme } from "../../../theme/useTheme";
import { ATTENTION_STYLES } from "../attentionStyles";
import LiveProgress from "./LiveProgress";
import { useColumnStyles, type RowLayout } from "./useColumnStyles";

/** The first comma that a name follows, as opposed to only a house number. */
const STREET_END_PATTERN = /,(?=.*\D{3})/;

interface Props {
  transport: Transport;
  attentionItems: readonly AttentionItem[];
  layout: RowLayout;
}

function CellText({
  children,
  isSecondary = false,
  numberOfLines = 1,
}: {
  children: ReactNode;
  isSecondary?: boolean;
  numberOfLines?: number;
}): ReactNode {
  return (
    <AppText variant="small" color={isSecondary ? "secondaryText" : "text"} numberOfLines={numberOfLines}>
      {children}
    </AppText>
  );
}

/** Truncates the street first, so that the town stays readable. */
function AddressLine({
  address,
  isDestination = false,
  isStreetHidden,
}: {
  address: string;
  isDestination?: boolean;
  isStreetHidden: boolean;
}): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const text = address || t("row.noAddress");
  const streetLength = text.search(STREET_END_PATTERN) + 1;
  const showsStreet = streetLength > 0 && !isStreetHidden;
  return (
    <View style={styles.inline}>
      <Icon name={isDestination ? "location" : "ellipse-outline"} size={12} />
      {showsStreet && (
        <AppText variant="small" color="secondaryText" numberOfLines={1} style={styles.street}>
          {text.slice(0, streetLength)}
        </AppText>
      )}
      <AppText variant="small" numberOfLines={1} style={showsStreet ? styles.town : styles.street}>
        {text.slice(streetLength).trim()}
      </AppText>
    </View>
  );
}

function AttentionSummary({ items }: { items: readonly AttentionItem[] }): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const [firstItem] = items;
  if (!firstItem) return null;
  const { icon, tone } = ATTENTION_STYLES[firstItem.kind];
  return (
    <View style={styles.inline}>
      <Icon name={icon} size={14} color={tone} />
      <AppText variant="caption" color={tone} numberOfLines={2} style={styles.attentionLabel}>
        {t(`attention.topics.${firstItem.kind}`)}
      </AppText>
      {items.length > 1 && (
        <AppText variant="caption" color="secondaryText">
          +{items.length - 1}
        </AppText>
      )}
    </View>
  );
}

export default function BoardRowCells({ transport, attentionItems, layout }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const columns = useColumnStyles();
  const { fontScale } = useTheme();
  const { formatDateTime, formatWindow } = useFormat();
  const companyName = useProfile().role === "stakeholder" ? transport.carrier_name : transport.principal_name;
  const driverName = transport.driver_name ?? t("row.noDriver");
  const stopProgress = t("row.stopProgress", {
    finished: transport.finished_stop_count,
    count: transport.stop_count,
  });

  // The new status is painted before the live line mounts and starts its listener.
  const isRunning = useDeferredValue(transport.status === "in_progress");
  const isStreetHidden = layout === "narrow" || fontScale > 1;
  const statusBadge = <TransportStatusBadge status={transport.status} outcome={transport.outcome} />;
  const route = (
    <>
      <AddressLine address={transport.origin} isStreetHidden={isStreetHidden} />
      <AddressLine address={transport.destination} isStreetHidden={isStreetHidden} isDestination />
    </>
  );
  const nextStop = (
    <>
      <CellText numberOfLines={3}>
        {transport.is_open
          ? formatWindow(
              transport.next_stop_window_from,
              transport.next_stop_window_to,
              transport.next_stop_time_zone,
            )
          : formatDateTime(transport.scheduled_at)}
      </CellText>
      {isRunning ? (
        <LiveProgress transport={transport} fallbackText={stopProgress} />
      ) : (
        layout !== "card" && <CellText isSecondary>{stopProgress}</CellText>
      )}
    </>
  );

  if (layout === "card") {
    return (
      <View style={styles.card}>
        <View style={styles.cardHeader}>
          <AppText variant="rowTitle" style={styles.cardTitle}>
            {transport.reference}
          </AppText>
          {statusBadge}
        </View>
        <CellText isSecondary numberOfLines={2}>
          {[driverName, transport.vehicle_plate, companyName].filter(Boolean).join(" · ")}
        </CellText>
        <View>{route}</View>
        <View>{nextStop}</View>
        <AttentionSummary items={attentionItems} />
      </View>
    );
  }
  return (
    <>
      <View style={columns.reference}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {transport.reference}
        </AppText>
        <CellText isSecondary>{layout === "full" ? companyName : driverName}</CellText>
      </View>
      <View style={columns.route}>{route}</View>
      {layout === "full" && (
        <View style={columns.driver}>
          <CellText isSecondary={transport.driver_id === null}>{driverName}</CellText>
          {transport.vehicle_plate && <CellText isSecondary>{transport.vehicle_plate}</CellText>}
        </View>
      )}
      <View style={columns.nextStop}>{nextStop}</View>
      <View style={[columns.status, styles.statusCell]}>
        {statusBadge}
        <AttentionSummary items={attentionItems} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  inline: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  street: { flexShrink: 1 },
  town: { flexShrink: 0, maxWidth: "80%" },
  attentionLabel: { flexShrink: 1, fontWeight: "700" },
  statusCell: { gap: spacing.xs / 2 },
  card: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
  cardHeader: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  cardTitle: { flexGrow: 1, flexShrink: 1 },
}));
