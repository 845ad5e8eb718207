import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import DispatchActions from "../../dispatch/components/DispatchActions";
import TransportDetailView from "../../transports/components/TransportDetailView";
import { useReferenceSearch } from "../hooks/useReferenceSearch";
import TransportResults from "./TransportResults";

type Props = { principalId: string; reference: string };

export default function ReferenceResult({ principalId, reference }: Props): ReactNode {
  const { t } = useTranslation("tracking");
  const { result, retryLoading } = useReferenceSearch(principalId, reference);
  switch (result.status) {
    case "loading":
      return <LoadingState />;
    case "unavailable":
      return <ErrorState message={t("unavailable")} onRetry={retryLoading} />;
    case "single":
      return (
        <TransportDetailView
          transportId={result.transport.id}
          renderActions={(bundle) => <DispatchActions bundle={bundle} />}
        />
      );
    case "listed":
      return (
        <>
          {result.matches.length === 0 && (
            <EmptyState
              icon="search-outline"
              title={t("notFoundTitle")}
              message={t("notFound", { reference })}
            />
          )}
          <TransportResults
            title={t("matches", { count: result.matches.length })}
            transports={result.matches}
          />
          <TransportResults title={t("similar")} transports={result.similar} />
        </>
      );
  }
}
