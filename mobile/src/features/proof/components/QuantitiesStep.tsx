import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/ui/EmptyState";
import Notice from "../../../components/ui/Notice";
import QuantityEditor from "../../reports/components/QuantityEditor";
import type { QuantityEntries } from "../../reports/quantityEntries";
import LineList from "../../transports/components/LineList";
import type { ProofQuantities } from "../hooks/useProofQuantities";

interface Props {
  quantities: ProofQuantities;
  showsErrors: boolean;
  /** Receives only the entries that the edit changed. */
  onEdit: (editedEntries: QuantityEntries) => void;
}

export default function QuantitiesStep({ quantities, showsErrors, onEdit }: Props): ReactElement {
  const { t } = useTranslation("proof");
  const { lines, shortage, entries, errors, isEditable } = quantities;
  const isUncertain = shortage.uncertainLineIds.length > 0;
  const editableShortageKind = isUncertain ? "uncertain" : "carried";
  if (lines.length === 0) return <EmptyState icon="cube-outline" message={t("quantities.empty")} />;

  return (
    <>
      {(isUncertain || shortage.changes.length > 0) && (
        <Notice
          tone="warning"
          title={t("quantities.shortage.title")}
          message={t(`quantities.shortage.${isEditable ? editableShortageKind : "readOnly"}`)}
        />
      )}
      {isEditable ? (
        <QuantityEditor
          lines={lines}
          value={entries}
          errors={showsErrors ? errors : undefined}
          onChange={(nextEntries) =>
            onEdit(
              Object.fromEntries(
                Object.entries(nextEntries).filter(([lineId, entry]) => entry !== entries[lineId]),
              ),
            )
          }
        />
      ) : (
        <LineList lines={lines} />
      )}
    </>
  );
}
