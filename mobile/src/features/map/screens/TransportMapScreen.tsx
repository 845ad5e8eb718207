import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import { useTransportBundle } from "../../../hooks/useTransportBundle";
import { useRouteParams } from "../../../navigation/useRouteParams";
import MapLayout from "../components/MapLayout";
import MapStopRow from "../components/MapStopRow";
import TransportMap from "../components/TransportMap";

export default function TransportMapScreen(): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const { transportId } = useRouteParams("TransportMap");
  const { status, bundle, flags, retryLoading } = useTransportBundle(transportId);
  return (
    <Screen title={t("title")} subtitle={bundle?.transport.reference} isScrollable={false} isFullWidth>
      {status === "loading" && <LoadingState />}
      {status === "unavailable" && (
        <ErrorState message={t("common:errors.unreachable")} onRetry={retryLoading} />
      )}
      {status === "not_found" && <EmptyState icon="search-outline" message={t("notFound")} />}
      {flags?.map === false && <EmptyState icon="lock-closed-outline" message={t("unlicensed")} />}
      {bundle && flags.map && (
        <MapLayout
          map={<TransportMap bundle={bundle} />}
          list={
            <FlatList
              data={bundle.stops}
              extraData={bundle.transport}
              renderItem={({ item, index }) => (
                <MapStopRow transport={bundle.transport} stop={item} number={index + 1} />
              )}
            />
          }
        />
      )}
    </Screen>
  );
}
