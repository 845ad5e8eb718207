import type { Line } from "@tallyway/domain/model/stops";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Checkbox from "../../../components/ui/Checkbox";
import FieldFrame from "../../../components/ui/FieldFrame";
import { useFormat } from "../../../i18n/useFormat";
import type { IncidentFormValues } from "../incidentFormValues";

type Props = { control: Control<IncidentFormValues>; lines: Line[] };

export default function AffectedLinesField({ control, lines }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const { formatQuantity } = useFormat();
  const { field } = useController({ control, name: "lineIds" });
  if (lines.length === 0) return null;

  function setAffected(lineId: string, isAffected: boolean): void {
    const otherLineIds = field.value.filter((id) => id !== lineId);
    field.onChange(isAffected ? [...otherLineIds, lineId] : otherLineIds);
  }

  return (
    <FieldFrame label={t("incident.affectedLines")}>
      <View>
        {lines.map((line) => (
          <Checkbox
            key={line.id}
            label={line.description}
            description={formatQuantity(line.ordered_qty, line.unit)}
            value={field.value.includes(line.id)}
            onChange={(isAffected) => setAffected(line.id, isAffected)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
