import { useNavigation } from "@react-navigation/native";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Stop } from "@tallyway/domain/model/stops";
import type { TransportState } from "@tallyway/domain/model/transports";
import { findHandoverRefusal } from "@tallyway/domain/proof/previewHandover";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import { useDraft } from "../../../hooks/useDraft";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useProfile } from "../../../store/sessionStore";
import PhotoField from "../../photos/components/PhotoField";
import ActualTimeField from "../../reports/components/ActualTimeField";
import { useFinishHandover } from "../hooks/useFinishHandover";
import { useProofQuantities } from "../hooks/useProofQuantities";
import { useStepNavigation } from "../hooks/useStepNavigation";
import { EMPTY_PROOF_DRAFT, validateSigner, type ProofDraft, type ProofStep } from "../proofDraft";
import ProofFooter from "./ProofFooter";
import QuantitiesStep from "./QuantitiesStep";
import SignatureStep from "./SignatureStep";
import StepIndicator from "./StepIndicator";

interface Props {
  state: TransportState;
  flags: LicenceFlags;
  stop: Stop;
}

export default function ProofFlow({ state, flags, stop }: Props): ReactElement {
  const { t } = useTranslation(["proof", "common"]);
  const { goBack } = useAppNavigation();
  const screenNavigation = useNavigation();
  const { id: userId } = useProfile();
  const { transport } = state;
  // The attempt count is in the key, so that a reopened stop does not inherit an earlier signature.
  const draftKey = `proof:${transport.id}:${stop.id}:${stop.previous_attempts.length}`;
  const { value: draft, setValue: setDraft, clearDraft, isLoaded } = useDraft(draftKey, EMPTY_PROOF_DRAFT);
  const quantities = useProofQuantities(state, flags, stop.id, draft.quantity_entries);
  const { finishHandover, isFinishing, errorMessage } = useFinishHandover(state, flags, stop.id);
  const refusal = useMemo(
    () => findHandoverRefusal(stop.id, { state, flags, userId }),
    [stop.id, state, flags, userId],
  );
  const [stepWithErrors, setStepWithErrors] = useState<ProofStep | null>(null);
  const [isScrollLocked, setIsScrollLocked] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const nameInputRef = useRef<TextInput>(null);

  const updateDraft = (fields: Partial<ProofDraft>): void =>
    setDraft((current) => ({ ...current, ...fields }));
  const areQuantitiesConfirmed = quantities.isValid && draft.confirmed_quantities === quantities.fingerprint;
  const step = flags.proof && areQuantitiesConfirmed ? draft.step : "quantities";
  const action = flags.proof && step === "quantities" ? "next" : "finish";
  const goToPreviousStep = useStepNavigation(step, (previousStep) => updateDraft({ step: previousStep }));

  async function confirmQuantities(): Promise<void> {
    if (draft.signature && !areQuantitiesConfirmed) {
      const dialog = {
        title: t("signAgain.title"),
        message: t("signAgain.message"),
        confirmLabel: t("signAgain.confirm"),
      };
      if (!(await requestConfirmation(dialog))) return;
      updateDraft({ signature: null });
    }
    updateDraft({ step: "signature", confirmed_quantities: quantities.fingerprint });
  }

  async function submitStep(): Promise<void> {
    if (!quantities.isValid) return setStepWithErrors("quantities");
    if (action === "next") return confirmQuantities();
    const { isNameValid, isSignatureValid } = validateSigner(draft);
    if (flags.proof && !(isNameValid && isSignatureValid)) {
      if (!isNameValid) nameInputRef.current?.focus();
      setStepWithErrors("signature");
      return updateDraft({ step: "signature" });
    }
    if (!(await finishHandover(draft, quantities.qty_changes))) return;
    // The user can leave while the summary renders.
    if (screenNavigation.isFocused()) goBack();
    await clearDraft();
  }

  const header = {
    title: t(
      flags.proof
        ? `common:proofKind.${stop.kind === "pickup" ? "pop" : "pod"}`
        : `unsignedTitle.${stop.kind}`,
    ),
    subtitle: [transport.reference, stop.company_name].filter(Boolean).join(" · "),
  };
  if (!isLoaded || isFinishing) {
    return (
      <Screen {...header}>
        <LoadingState message={isFinishing ? t("saving") : undefined} />
      </Screen>
    );
  }
  if (refusal) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="information-circle-outline"
          message={t(`common:failureReason.${refusal}`)}
          actionLabel={t("common:actions.close")}
          onAction={goBack}
        />
      </Screen>
    );
  }

  const showsErrors = stepWithErrors === step;
  return (
    <Screen
      key={step}
      {...header}
      headerContent={flags.proof && <StepIndicator currentStep={step} />}
      isScrollEnabled={!isScrollLocked}
      onBack={goToPreviousStep}
      footer={
        <ProofFooter
          action={action}
          isLoading={isImporting}
          errorMessage={showsErrors && !quantities.isValid ? t("errors.quantities") : errorMessage}
          documentCount={draft.documents.length}
          onSubmit={() => void submitStep()}
          onOpenDocuments={step === "signature" ? () => updateDraft({ step: "documents" }) : undefined}
        />
      }
    >
      {step === "quantities" && (
        <>
          {flags.proof && draft.step !== step && (
            <Notice tone="warning" message={t("quantities.orderChanged")} />
          )}
          <QuantitiesStep
            quantities={quantities}
            showsErrors={showsErrors}
            onEdit={(entries) =>
              updateDraft({ step, quantity_entries: { ...draft.quantity_entries, ...entries } })
            }
          />
          <ActualTimeField
            transport={transport}
            value={draft.occurred_at}
            onChange={(occurred_at) => updateDraft({ occurred_at })}
          />
        </>
      )}
      {step === "signature" && (
        <SignatureStep
          transport={transport}
          draft={draft}
          deviationCount={quantities.deviationCount}
          showsErrors={showsErrors}
          nameInputRef={nameInputRef}
          onChange={updateDraft}
          onScrollLockChange={setIsScrollLocked}
        />
      )}
      {step === "documents" && (
        <PhotoField
          label={t("documents.optionalLabel")}
          hint={t("documents.hint")}
          allowsPdf
          value={draft.documents}
          onChange={(documents) => updateDraft({ documents })}
          onProcessingChange={setIsImporting}
        />
      )}
    </Screen>
  );
}
