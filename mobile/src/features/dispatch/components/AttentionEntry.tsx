import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Icon from "../../../components/ui/Icon";
import IconButton from "../../../components/ui/IconButton";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsWideLayout } from "../../../theme/useIsWideLayout";
import { ATTENTION_STYLES } from "../attentionStyles";
import type { AttentionTopic } from "../boardFilters";
import { useServerAction } from "../hooks/useServerAction";

interface Props {
  topic: AttentionTopic;
  title: string;
  description: string;
  fix: { label: string; onPress: () => void } | null;
  markHandled?: () => Promise<unknown>;
}

/** One thing that needs attention: what is wrong, its fix, and "Mark handled". */
export default function AttentionEntry({ topic, title, description, fix, markHandled }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { runAction, isPending } = useServerAction("toast");
  const { icon, tone } = ATTENTION_STYLES[topic];
  return (
    <View role="group" aria-label={title} style={styles.entry}>
      <View style={styles.summary}>
        <Icon name={icon} size={20} color={tone} />
        <View style={styles.text}>
          <AppText variant="smallStrong" color={tone}>
            {title}
          </AppText>
          <AppText variant="small" color="secondaryText" numberOfLines={3}>
            {description}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {fix && <Button variant="text" label={fix.label} style={styles.fix} onPress={fix.onPress} />}
        {markHandled && isWide && (
          <Button
            variant="text"
            icon="checkmark-done"
            label={t("attention.handled")}
            accessibilityLabel={t("attention.markHandled")}
            isLoading={isPending}
            onPress={() => runAction(markHandled)}
          />
        )}
        {markHandled && !isWide && (
          <IconButton
            icon="checkmark-done"
            label={t("attention.markHandled")}
            isDisabled={isPending}
            onPress={() => runAction(markHandled)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  entry: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  actions: { flexDirection: "row", flexShrink: 1, alignItems: "center", marginLeft: "auto" },
  fix: { flexShrink: 1 },
}));
