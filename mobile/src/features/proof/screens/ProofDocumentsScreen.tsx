import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import ErrorState from "../../../components/ui/ErrorState";
import { useRouteParams } from "../../../navigation/useRouteParams";
import TransportBundleGate from "../../transports/components/TransportBundleGate";
import ProofDocumentsForm from "../components/ProofDocumentsForm";

export default function ProofDocumentsScreen(): ReactElement {
  const { t } = useTranslation("proof");
  const { transportId, proofId } = useRouteParams("ProofDocuments");
  return (
    <TransportBundleGate transportId={transportId} title={t("documents.title")} feature="proof">
      {(bundle) => {
        const proof = bundle.proofs.find((candidate) => candidate.id === proofId);
        return proof ? (
          <ProofDocumentsForm key={proof.id} bundle={bundle} proof={proof} />
        ) : (
          <Screen title={t("documents.title")}>
            <ErrorState message={t("errors.proofNotFound")} />
          </Screen>
        );
      }}
    </TransportBundleGate>
  );
}
