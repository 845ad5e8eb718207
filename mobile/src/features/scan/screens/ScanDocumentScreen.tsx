import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import LoadingState from "../../../components/ui/LoadingState";
import { useDraft } from "../../../hooks/useDraft";
import { useSessionStore } from "../../../store/sessionStore";
import ScanFlow from "../components/ScanFlow";
import { EMPTY_SCAN_DRAFT } from "../scanDraft";

export default function ScanDocumentScreen(): ReactElement {
  const { t } = useTranslation("scan");
  const carrier = useSessionStore((session) => session.carrier);
  const principalsById = useSessionStore((session) => session.principals);
  const draft = useDraft("scan", EMPTY_SCAN_DRAFT);
  const principals = Object.values(principalsById)
    .filter(
      (principal) => principal.licence_flags.scan_intake && carrier?.principal_ids.includes(principal.id),
    )
    .sort((left, right) => left.name.localeCompare(right.name));

  if (draft.isLoaded && principals.length > 0) {
    return (
      <ScanFlow
        principals={principals}
        draft={draft.value}
        setDraft={draft.setValue}
        clearDraft={draft.clearDraft}
      />
    );
  }
  const isLoaded = draft.isLoaded && carrier?.principal_ids.every((id) => id in principalsById);
  return (
    <Screen title={t("title")}>
      {isLoaded ? <EmptyState icon="scan-outline" message={t("notLicensed")} /> : <LoadingState />}
    </Screen>
  );
}
