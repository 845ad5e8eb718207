import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import { useIsOnline } from "../../../store/networkStore";
import { useLicenceFlags, useProfile } from "../../../store/sessionStore";
import { hasListFilter, isAttentionView } from "../boardFilters";
import type { Board } from "../hooks/useBoard";

export default function BoardEmptyState({
  board: { page, filters, isDispatcher },
}: {
  board: Board;
}): ReactNode {
  const { t } = useTranslation(["dispatch", "common"]);
  const isOnline = useIsOnline();
  const flags = useLicenceFlags(useProfile().principal_id ?? "");
  if (flags && !flags.tracking)
    return <EmptyState icon="lock-closed-outline" message={t("empty.notLicensed")} />;
  if (page.status === "loading" && isOnline) return <LoadingState />;
  if (page.status !== "ready")
    return (
      <ErrorState
        message={t(isOnline ? "common:errors.unreachable" : "common:errors.offline")}
        onRetry={page.retryLoading}
      />
    );
  if (isAttentionView(filters.view))
    return <EmptyState icon="checkmark-circle-outline" message={t("empty.attention")} />;
  if (hasListFilter(filters)) return <EmptyState icon="search-outline" message={t("empty.filtered")} />;
  return (
    <EmptyState
      icon="file-tray-outline"
      message={t(isDispatcher ? "empty.dispatcher" : "empty.stakeholder")}
    />
  );
}
