import { LIMITS } from "@tallyway/domain/limits";
import type { ReferenceCandidate } from "@tallyway/domain/scan/rankReferenceCandidates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import TextField from "../../../components/ui/TextField";
import type { PageRecognition } from "../hooks/usePageRecognition";

interface Props {
  value: string;
  onChange: (reference: string) => void;
  isInvalid: boolean;
  candidates: ReferenceCandidate[];
  /** Null when there is no page to read. */
  recognitionStatus: PageRecognition["status"] | null;
}

/** The typed reference and the recognised candidates. A candidate fills the field only when it is tapped. */
export default function ReferenceField({
  value,
  onChange,
  isInvalid,
  candidates,
  recognitionStatus,
}: Props): ReactElement {
  const { t } = useTranslation("scan");
  const needsHint = recognitionStatus === "reading" || candidates.length === 0;
  return (
    <>
      <TextField
        label={t("reference.label")}
        value={value}
        hint={needsHint ? t(`reference.hint.${recognitionStatus ?? "noPages"}`) : undefined}
        error={isInvalid ? t("errors.reference", { max: LIMITS.maxReferenceLength }) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      {candidates.length > 0 && (
        <ChoiceGroup
          label={t("reference.candidates")}
          options={candidates.map(({ reference, source }) => ({
            value: reference,
            label: reference,
            description: t(`reference.source.${source}`),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
