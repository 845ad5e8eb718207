import { useState, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import IconButton from "../../../components/ui/IconButton";
import Touchable from "../../../components/ui/Touchable";
import { createStyleHook } from "../../../theme/createStyleHook";
import StopFields, { type StopFieldsProps } from "./StopFields";

/** A longer order opens with its stops collapsed. */
const MAX_EXPANDED_STOP_COUNT = 4;

interface Props extends StopFieldsProps {
  stopCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export default function StopCard({ stopCount, onMove, onRemove, ...fieldsProps }: Props): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const styles = useStyles();
  const { form, stopIndex, storedStop } = fieldsProps;
  const { control } = form;
  const name = `stops.${stopIndex}` as const;
  const [kind, address] = useWatch({ control, name: [`${name}.kind`, `${name}.address`] });
  const hasErrors = useFormState({ control, name }).errors.stops?.[stopIndex] !== undefined;
  const [isExpanded, setIsExpanded] = useState(stopCount <= MAX_EXPANDED_STOP_COUNT || !address);
  if (hasErrors && !isExpanded) setIsExpanded(true);
  const number = stopIndex + 1;
  const isWorked =
    storedStop !== undefined && (storedStop.status !== "open" || storedStop.previous_attempts.length > 0);

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t("stop.removeQuestion", { number }),
      message: t("stop.removeWarning"),
      confirmLabel: t("common:actions.remove"),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  };

  return (
    <Card
      accessibilityLabel={t("stop.title", { number })}
      edgeTone={hasErrors ? "danger" : "accent"}
      style={styles.card}
    >
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Icon name={isExpanded ? "chevron-down" : "chevron-forward"} size={18} />
          <View style={styles.titles}>
            <AppText variant="rowTitle">{t("stop.title", { number })}</AppText>
            {!isExpanded && (
              <AppText variant="small" color="secondaryText" numberOfLines={2}>
                {[t(`common:stopKind.${kind}`), address].filter(Boolean).join(" · ")}
              </AppText>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="arrow-up"
          label={t("stop.moveUp", { number })}
          isDisabled={stopIndex === 0}
          onPress={() => onMove(stopIndex - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("stop.moveDown", { number })}
          isDisabled={number === stopCount}
          onPress={() => onMove(stopIndex + 1)}
        />
        <IconButton
          icon="trash-outline"
          label={t("stop.remove", { number })}
          isDisabled={isWorked || stopCount === 1}
          onPress={confirmRemoval}
        />
      </View>
      {isExpanded && <StopFields {...fieldsProps} isWorked={isWorked} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  card: { gap: spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  toggle: { flex: 1, minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
}));
