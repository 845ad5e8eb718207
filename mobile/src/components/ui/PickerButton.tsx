import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../theme/icons";
import AppText from "./AppText";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useControlStyles } from "./useControlStyles";

type Props = FieldProps & {
  valueLabel: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
};

/** A field that shows its value and opens a picker. */
export default function PickerButton({
  valueLabel,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useControlStyles();
  const text = valueLabel ?? placeholder ?? t("actions.choose");
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={t("labelledValue", { label: fieldProps.label, value: text })}
        onPress={onPress}
        style={[styles.control, Boolean(fieldProps.error) && styles.invalid]}
      >
        <AppText color={valueLabel === undefined ? "secondaryText" : "text"} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} size={20} />
      </Touchable>
    </FieldFrame>
  );
}
