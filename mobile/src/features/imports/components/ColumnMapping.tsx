import {
  IMPORT_FIELDS,
  listMissingFields,
  listRepeatedFields,
  type ImportField,
} from "@tallyway/domain/spreadsheets/columns";
import { getCellText, getColumnLetters } from "@tallyway/domain/spreadsheets/sheet";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import SelectField from "../../../components/ui/SelectField";
import type { ImportPlan } from "../hooks/useImportPlan";

const IGNORED = "ignored";

/** Opens with the columns that their names did not settle. */
export default function ColumnMapping({
  plan: { sheet, layout, mapColumn },
}: {
  plan: ImportPlan;
}): ReactElement {
  const { t } = useTranslation("imports");
  const [initialLayout] = useState(layout);
  const [showsAllColumns, setShowsAllColumns] = useState(false);
  const joinLabels = (fields: ImportField[]): string =>
    fields.map((field) => t(`fields.${field}`)).join(", ");
  const missingFields = joinLabels(listMissingFields(layout));
  const repeatedFields = joinLabels(listRepeatedFields(layout));
  const options = ([IGNORED, ...IMPORT_FIELDS] as const).map((value) => ({
    value,
    label: t(`fields.${value}`),
  }));

  const columns = initialLayout.fields.flatMap((field, index) => {
    const exampleRow = sheet.rows.find(
      (cells, rowIndex) => rowIndex > layout.headerRowIndex && getCellText(cells[index]),
    );
    const isUnsettled =
      field === null ? exampleRow !== undefined : listRepeatedFields(initialLayout).includes(field);
    return showsAllColumns || isUnsettled
      ? { index, example: getCellText(exampleRow?.[index]).slice(0, 80) }
      : [];
  });

  return (
    <Section title={t("columns.title")}>
      {missingFields !== "" && (
        <Notice tone="danger" message={t("columns.missing", { fields: missingFields })} />
      )}
      {repeatedFields !== "" && (
        <Notice tone="danger" message={t("columns.repeated", { fields: repeatedFields })} />
      )}
      {columns.length > 0 && (
        <Card>
          {columns.map(({ index, example }) => (
            <SelectField
              key={index}
              label={getCellText(sheet.rows[layout.headerRowIndex]?.[index]) || getColumnLetters(index)}
              hint={example ? t("columns.example", { value: example }) : undefined}
              options={options}
              value={layout.fields[index] ?? IGNORED}
              onChange={(value) => mapColumn(index, value === IGNORED ? null : value)}
            />
          ))}
        </Card>
      )}
      {!showsAllColumns && (
        <Button variant="secondary" label={t("columns.showAll")} onPress={() => setShowsAllColumns(true)} />
      )}
    </Section>
  );
}
