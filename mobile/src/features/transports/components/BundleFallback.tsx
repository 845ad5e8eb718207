import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";

type Props = { status: "loading" | "not_found" | "unavailable"; onRetry: () => void };

export default function BundleFallback({ status, onRetry }: Props): ReactNode {
  const { t } = useTranslation("transports");
  if (status === "loading") return <LoadingState />;
  if (status === "unavailable") return <ErrorState message={t("detail.unavailable")} onRetry={onRetry} />;
  return (
    <EmptyState icon="search-outline" title={t("detail.notFoundTitle")} message={t("detail.notFound")} />
  );
}
