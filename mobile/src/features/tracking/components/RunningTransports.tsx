import type { Transport } from "@tallyway/domain/model/transports";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import { useSubscription } from "../../../hooks/useSubscription";
import { watchRunningTransports } from "../api";
import TransportResults from "./TransportResults";

type Props = { principalId: string };

/** What the screen offers before a search. */
export default function RunningTransports({ principalId }: Props): ReactNode {
  const { t } = useTranslation("tracking");
  const {
    status,
    data: transports,
    retryLoading,
  } = useSubscription<Transport[]>(
    useCallback((listener) => watchRunningTransports(principalId, listener), [principalId]),
  );
  if (status === "loading") return <LoadingState />;
  if (status !== "ready") return <ErrorState message={t("unavailable")} onRetry={retryLoading} />;
  if (transports.length === 0) return <EmptyState icon="search-outline" message={t("start")} />;
  return <TransportResults title={t("running")} transports={transports} />;
}
