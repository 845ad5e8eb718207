import { isAssignedDriver } from "@tallyway/domain/access/visibility";
import { LIMITS } from "@tallyway/domain/limits";
import type { SignerRole } from "@tallyway/domain/model/reports";
import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import TextField from "../../../components/ui/TextField";
import { useProfile } from "../../../store/sessionStore";
import { validateSigner, type ProofDraft } from "../proofDraft";
import SignatureField from "../signature/SignatureField";

interface Props {
  transport: Transport;
  draft: ProofDraft;
  deviationCount: number;
  showsErrors: boolean;
  nameInputRef: Ref<TextInput>;
  onChange: (fields: Partial<ProofDraft>) => void;
  onScrollLockChange: (isLocked: boolean) => void;
}

export default function SignatureStep({
  transport,
  draft,
  deviationCount,
  showsErrors,
  nameInputRef,
  onChange,
  onScrollLockChange,
}: Props): ReactElement {
  const { t } = useTranslation(["proof", "common"]);
  const profile = useProfile();
  const roles: SignerRole[] = ["site", isAssignedDriver(profile, transport) ? "driver" : "dispatcher"];
  const { isNameValid, isSignatureValid } = validateSigner(draft);
  const nameError = t("errors.signerName", {
    min: LIMITS.minSignerNameLength,
    max: LIMITS.maxSignerNameLength,
  });
  const signatureError = t(draft.signature ? "errors.signatureTooShort" : "errors.signatureMissing");

  function changeRole(role: SignerRole): void {
    const hasTypedName = !["", profile.display_name].includes(draft.signer_name.trim());
    const defaultName = role === "site" ? "" : profile.display_name;
    onChange({ signer_role: role, signer_name: hasTypedName ? draft.signer_name : defaultName });
  }

  return (
    <>
      <TextField
        ref={nameInputRef}
        label={t("signerName")}
        value={draft.signer_name}
        error={showsErrors && !isNameValid ? nameError : undefined}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(signer_name) => onChange({ signer_name })}
      />
      <SignatureField
        value={draft.signature}
        hint={
          deviationCount > 0
            ? t("signature.withDeviations", { count: deviationCount })
            : t("signature.asOrdered")
        }
        error={showsErrors && !isSignatureValid ? signatureError : undefined}
        onChange={(signature) => onChange({ signature })}
        onScrollLockChange={onScrollLockChange}
      />
      <ChoiceGroup
        label={t("signerRole.label")}
        hint={draft.signer_role === "site" ? undefined : t("signerRole.hint")}
        options={roles.map((role) => ({ value: role, label: t(`common:signerRole.${role}`) }))}
        value={draft.signer_role}
        onChange={changeRole}
      />
      <TextField
        label={t("remarks.label")}
        hint={t("remarks.hint")}
        value={draft.remarks}
        maxLength={LIMITS.maxNoteLength}
        multiline
        onChangeText={(remarks) => onChange({ remarks })}
      />
    </>
  );
}
