import type { RowError } from "@tallyway/domain/spreadsheets/importErrors";
import { DATE_ORDERS } from "@tallyway/domain/spreadsheets/parseDateTime";
import { DECIMAL_SEPARATORS } from "@tallyway/domain/spreadsheets/parseNumber";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/ui/Card";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import type { ImportPlan } from "../hooks/useImportPlan";

type Props = { plan: ImportPlan; errors: RowError[] };

export default function ImportQuestions({
  plan: { options, addOptions },
  errors,
}: Props): ReactElement | null {
  const { t } = useTranslation("imports");
  const asksDateOrder =
    options.dateOrder !== undefined || errors.some(({ code }) => code === "ambiguous_date");
  const asksSeparator =
    options.decimalSeparator !== undefined || errors.some(({ code }) => code === "ambiguous_number");
  if (!asksDateOrder && !asksSeparator) return null;
  return (
    <Card edgeTone="warning">
      {asksDateOrder && (
        <ChoiceGroup
          label={t("questions.dateOrder")}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`questions.${value}`) }))}
          value={options.dateOrder ?? null}
          onChange={(dateOrder) => addOptions({ dateOrder })}
        />
      )}
      {asksSeparator && (
        <ChoiceGroup
          label={t("questions.decimalSeparator")}
          options={DECIMAL_SEPARATORS.map((value) => ({ value, label: t(`questions.${value}`) }))}
          value={options.decimalSeparator ?? null}
          onChange={(decimalSeparator) => addOptions({ decimalSeparator })}
        />
      )}
    </Card>
  );
}
