import { getStampDistance } from "@tallyway/domain/positions/stampDistance";
import type { TimelineEntry, TimelineMark } from "@tallyway/domain/transports/timeline";
import { dequal } from "dequal";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/ui/AppText";
import Badge from "../../../../components/ui/Badge";
import Icon from "../../../../components/ui/Icon";
import { useFormat } from "../../../../i18n/useFormat";
import { createStyleHook } from "../../../../theme/createStyleHook";
import { useTheme } from "../../../../theme/useTheme";
import { useStopLabels } from "../../hooks/useStopLabels";
import {
  EVENT_APPEARANCE,
  INCIDENT_APPEARANCE,
  PROOF_APPEARANCE,
  type ReportAppearance,
} from "../../reportAppearance";
import TimelineDetails from "./TimelineDetails";

const DOT_SIZE = 28;
const DOT_ICON_SIZE = 16;

const MARK_APPEARANCE: Record<TimelineMark, ReportAppearance> = {
  queued: { icon: "cloud-upload-outline", tone: "warning" },
  on_behalf: { icon: "people-outline", tone: "info" },
  detected: { icon: "radio-outline", tone: "neutral" },
  out_of_order: { icon: "shuffle", tone: "warning" },
  no_position: { icon: "navigate-outline", tone: "neutral" },
  clock_ahead: { icon: "alarm-outline", tone: "warning" },
};

type Props = { entry: TimelineEntry; isLast: boolean; isGpsLicensed: boolean };

function TimelineRow({ entry, isLast, isGpsLicensed }: Props): ReactNode {
  const { t } = useTranslation(["transports", "common"]);
  const { formatDateTime, formatDistance } = useFormat();
  const { getStopOption } = useStopLabels();
  const { tones } = useTheme();
  const styles = useStyles();
  const { kind, document, stop } = entry;

  function getHeading(): ReportAppearance & { title: string } {
    if (kind === "event")
      return { ...EVENT_APPEARANCE[document.type], title: t(`common:eventType.${document.type}`) };
    if (kind === "incident")
      return { ...INCIDENT_APPEARANCE[document.type], title: t(`common:incidentType.${document.type}`) };
    return { ...PROOF_APPEARANCE, title: t(`common:proofKind.${document.kind}`) };
  }

  const { icon, tone, title } = getHeading();
  const origin = [
    formatDateTime(document.occurred_at),
    document.author_name,
    document.channel !== "app" && t(`common:channel.${document.channel}`),
  ];
  const marks = entry.marks.filter((mark) => mark !== "no_position" || isGpsLicensed);
  const distance = stop && getStampDistance(document, stop);

  return (
    <View role="article" aria-label={title} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].background }]}>
          <Icon name={icon} size={DOT_ICON_SIZE} color={tone} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.body, !isLast && styles.bodyGap]}>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          {stop && (
            <AppText variant="small" color="secondaryText" numberOfLines={1}>
              {getStopOption(stop).label}
            </AppText>
          )}
          <AppText variant="small" color="secondaryText">
            {origin.filter(Boolean).join(" · ")}
          </AppText>
        </View>
        <TimelineDetails entry={entry} />
        {(marks.length > 0 || distance !== null) && (
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Badge key={mark} label={t(`timeline.marks.${mark}`)} {...MARK_APPEARANCE[mark]} />
            ))}
            {distance !== null && (
              <Badge
                tone="warning"
                icon="navigate-outline"
                label={t("timeline.distance", { distance: formatDistance(distance) })}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

// Each report rebuilds every entry object.
export default memo(TimelineRow, dequal);

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  row: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center" },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.hairline },
  body: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs / 2 },
  bodyGap: { paddingBottom: spacing.lg },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
}));
