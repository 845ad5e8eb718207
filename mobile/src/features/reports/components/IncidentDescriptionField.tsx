import type { IncidentType } from "@tallyway/domain/model/reports";
import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormTextField from "../../../components/form/FormTextField";
import type { IncidentFormValues } from "../incidentFormValues";
import TextSuggestions from "./TextSuggestions";

const SUGGESTIONS_BY_TYPE = {
  damage: ["packagingDamaged", "goodsWet"],
  delay: ["traffic", "breakdown", "previousStop"],
  refused: ["notOrdered", "tooLate"],
  other: [],
} as const satisfies Record<IncidentType, string[]>;

type Props = { control: Control<IncidentFormValues>; type: IncidentType | null };

export default function IncidentDescriptionField({ control, type }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const { field } = useController({ control, name: "description" });
  const failsStop = useWatch({ control, name: "failsStop" });
  const suggestionKeys =
    failsStop && type === "other"
      ? (["nobodyOnSite", "noAccess"] as const)
      : SUGGESTIONS_BY_TYPE[type ?? "other"];

  return (
    <TextSuggestions
      suggestions={suggestionKeys.map((key) => t(`suggestions.${key}`))}
      text={field.value}
      onChange={field.onChange}
    >
      <FormTextField control={control} name="description" label={t("incident.description")} multiline />
    </TextSuggestions>
  );
}
