import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Option } from "../../../components/ui/ChoiceOption";
import ChoiceSheet from "../../../components/ui/ChoiceSheet";
import ErrorState from "../../../components/ui/ErrorState";
import FilterChip from "../../../components/ui/FilterChip";
import LoadingState from "../../../components/ui/LoadingState";
import Sheet from "../../../components/ui/Sheet";
import type { IconName } from "../../../theme/icons";

const ANY_VALUE = "";

interface Props {
  label: string;
  icon: IconName;
  value: string | undefined;
  /** Undefined while loading. */
  options: Option<string>[] | undefined;
  onChange: (value: string | undefined) => void;
  onOpen?: () => void;
  /** Set when loading `options` has failed. */
  onRetry?: () => void;
}

export default function FilterMenu({
  label,
  icon,
  value,
  options,
  onChange,
  onOpen,
  onRetry,
}: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options?.find((option) => option.value === value)?.label;
  const sheetProps = { isVisible: isOpen, title: label, onClose: () => setIsOpen(false) };
  return (
    <>
      <FilterChip
        icon={icon}
        label={valueLabel ? t("filters.withValue", { label, value: valueLabel }) : label}
        isSelected={value !== undefined}
        onPress={() => {
          setIsOpen(true);
          onOpen?.();
        }}
      />
      {options ? (
        <ChoiceSheet
          {...sheetProps}
          options={[{ value: ANY_VALUE, label: t("filters.any") }, ...options]}
          value={value ?? ANY_VALUE}
          onChange={(nextValue) => onChange(nextValue === ANY_VALUE ? undefined : nextValue)}
        />
      ) : (
        <Sheet {...sheetProps}>{onRetry ? <ErrorState onRetry={onRetry} /> : <LoadingState />}</Sheet>
      )}
    </>
  );
}
