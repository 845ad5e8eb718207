import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";
import type { Tone } from "../../../theme/theme";
import { useTheme } from "../../../theme/useTheme";
import { MAX_ATTENTION_COUNT } from "../api/attentionQueries";
import { ATTENTION_STYLES } from "../attentionStyles";
import { ATTENTION_TOPICS, CLEARED_FILTERS, type BoardView } from "../boardFilters";
import type { Attention } from "../hooks/useAttention";
import ChipRow from "./ChipRow";

interface CounterChipProps {
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
  onPress: () => void;
}

function CounterChip({ label, count, icon, tone, isSelected, onPress }: CounterChipProps): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const { tones } = useTheme();
  const color = isSelected ? "onAccent" : tone;
  const total = count < MAX_ATTENTION_COUNT ? String(count) : `${MAX_ATTENTION_COUNT - 1}+`;
  const stateProps = Platform.OS === "web" ? { "aria-pressed": isSelected } : { "aria-selected": isSelected };
  return (
    <Touchable
      {...stateProps}
      aria-label={t("attention.counter", { label, total })}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: tones[tone][isSelected ? "foreground" : "background"] }]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="heading" color={color}>
        {total}
      </AppText>
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One counter for each topic that needs attention. A counter opens its list; pressed again, it closes it. */
export default function AttentionStrip({
  attention,
  view,
}: {
  attention: Attention;
  view: BoardView;
}): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const { setParams } = useAppNavigation();
  const { counts, hasFailed } = attention;
  const counters = ATTENTION_TOPICS.map((topic) => ({ topic, count: counts?.[topic] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  const toggleView = (target: BoardView): void =>
    setParams({ ...CLEARED_FILTERS, view: target === view ? undefined : target });

  if (counters.length === 0) {
    const isClear = counts !== undefined && !hasFailed;
    return (
      <View style={styles.status}>
        <Icon
          name={isClear ? "checkmark-circle" : "notifications-outline"}
          size={20}
          color={isClear ? "success" : "secondaryText"}
        />
        <AppText variant="smallStrong" color="secondaryText" style={styles.statusText}>
          {t(isClear ? "attention.none" : hasFailed ? "attention.unavailable" : "attention.loading")}
        </AppText>
      </View>
    );
  }
  return (
    <ChipRow label={t("attention.title")}>
      <CounterChip
        label={t("attention.title")}
        count={counters.reduce((total, { count }) => total + count, 0)}
        icon="notifications"
        tone="neutral"
        isSelected={view === "attention"}
        onPress={() => toggleView("attention")}
      />
      {counters.map(({ topic, count }) => (
        <CounterChip
          key={topic}
          {...ATTENTION_STYLES[topic]}
          label={t(`attention.topics.${topic}`)}
          count={count}
          isSelected={view === topic}
          onPress={() => toggleView(topic)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyleHook(({ radius, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  status: { minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  statusText: { flex: 1 },
}));
