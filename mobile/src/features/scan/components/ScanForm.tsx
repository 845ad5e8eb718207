import type { Principal } from "@tallyway/domain/model/companies";
import { rankReferenceCandidates } from "@tallyway/domain/scan/rankReferenceCandidates";
import { resolveScanTarget } from "@tallyway/domain/scan/resolveScanTarget";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import IconButton from "../../../components/ui/IconButton";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import SelectField from "../../../components/ui/SelectField";
import { useAssignedTransports } from "../../../hooks/useAssignedTransports";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import SaveFooter from "../../reports/components/SaveFooter";
import { useConfirmScan } from "../hooks/useConfirmScan";
import type { PageRecognition } from "../hooks/usePageRecognition";
import { findScanErrors, type ScanDraft } from "../scanDraft";
import OrderDetailsFields from "./OrderDetailsFields";
import ReferenceField from "./ReferenceField";

interface Props {
  draft: ScanDraft;
  isRestored: boolean;
  principals: Principal[];
  recognition: PageRecognition;
  liveBarcodes: string[];
  isImporting: boolean;
  pagesField: ReactNode;
  onChange: (fields: Partial<ScanDraft>) => void;
  onDiscard: () => void;
  onSaved: () => Promise<void>;
}

export default function ScanForm(props: Props): ReactElement {
  const { draft, principals, recognition, liveBarcodes, onChange } = props;
  const { t } = useTranslation(["scan", "common"]);
  const navigation = useAppNavigation();
  const { bundles } = useAssignedTransports();
  const { confirmScan, isSaving, errorMessage } = useConfirmScan();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const transports = useMemo(() => bundles.map((bundle) => bundle.transport), [bundles]);
  const candidates = useMemo(
    () =>
      rankReferenceCandidates(
        { text: recognition.text, barcodes: [...recognition.barcodes, ...liveBarcodes] },
        transports.filter((transport) => transport.is_open).map((transport) => transport.reference),
      ),
    [recognition, liveBarcodes, transports],
  );
  const principalIds = principals.map((principal) => principal.id);
  const target = resolveScanTarget(draft, principalIds, transports);
  const { matchingTransport, similarTransport } = target;
  const errors = findScanErrors(draft, target);
  const hasErrors = Object.values(errors).includes(true);
  const visibleErrors = wasSubmitted ? errors : {};

  async function submitScan(): Promise<void> {
    setWasSubmitted(true);
    const transportId = hasErrors ? null : await confirmScan(draft, target);
    if (transportId === null) return;
    navigation.replace("TransportDetail", { transportId });
    await props.onSaved();
  }

  if (isSaving) {
    return (
      <Screen title={t("title")}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("title")}
      headerRight={
        <IconButton
          variant="outlined"
          icon="trash-outline"
          label={t("discard.label")}
          onPress={props.onDiscard}
        />
      }
      footer={
        <SaveFooter
          label={t("common:actions.confirm")}
          isSaving={props.isImporting}
          errorMessage={wasSubmitted && hasErrors ? t("errors.fields") : errorMessage}
          onPress={() => void submitScan()}
        />
      }
    >
      {props.isRestored && (
        <Notice
          tone="info"
          message={t("restored")}
          actionLabel={t("discard.startOver")}
          onAction={props.onDiscard}
        />
      )}
      <ReferenceField
        value={draft.reference}
        isInvalid={visibleErrors.reference === true}
        candidates={candidates}
        recognitionStatus={draft.pages.length > 0 ? recognition.status : null}
        onChange={(reference) => onChange({ reference })}
      />
      {principals.length > 1 && (
        <SelectField
          label={t("principal.label")}
          placeholder={t("principal.placeholder")}
          options={principals.map(({ id, name }) => ({ value: id, label: name }))}
          value={target.principalId}
          error={visibleErrors.principal ? t("errors.principal") : undefined}
          onChange={(principal_id) => onChange({ principal_id })}
        />
      )}
      {matchingTransport && (
        <Notice
          tone="success"
          title={t("match.title", { reference: matchingTransport.reference })}
          message={t(draft.pages.length > 0 ? "match.attach" : "match.open")}
        />
      )}
      {similarTransport && (
        <Notice
          tone="warning"
          message={t("match.otherPrincipal", {
            reference: similarTransport.reference,
            principal: similarTransport.principal_name,
          })}
          actionLabel={t("common:actions.open")}
          onAction={() => navigation.navigate("TransportDetail", { transportId: similarTransport.id })}
        />
      )}
      {props.pagesField}
      {!matchingTransport && <OrderDetailsFields draft={draft} errors={visibleErrors} onChange={onChange} />}
    </Screen>
  );
}
