import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import IconButton from "../../../components/ui/IconButton";
import LoadingState from "../../../components/ui/LoadingState";
import { useTransportBundle } from "../../../hooks/useTransportBundle";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import Conversation from "./Conversation";

export default function TransportChat({ transportId }: { transportId: string }): ReactElement {
  const { t } = useTranslation("chat");
  const { popTo } = useAppNavigation();
  const { status, bundle, flags, retryLoading } = useTransportBundle(transportId);

  if (status !== "ready" || !flags.chat) {
    return (
      <Screen title={t("title")}>
        {status === "loading" && <LoadingState />}
        {status === "unavailable" && <ErrorState message={t("unavailable")} onRetry={retryLoading} />}
        {status === "not_found" && <EmptyState icon="search-outline" message={t("notFound")} />}
        {status === "ready" && <EmptyState icon="lock-closed-outline" message={t("notLicensed")} />}
      </Screen>
    );
  }
  const { reference, carrier_name: carrier, principal_name: principal } = bundle.transport;
  return (
    <Conversation
      channelId={transportId}
      title={reference}
      audience={t("audience.transport", { carrier, principal })}
      allowsPhotos={flags.photos}
      headerRight={
        <IconButton
          variant="outlined"
          icon="cube-outline"
          label={t("openTransport")}
          onPress={() => popTo("TransportDetail", { transportId })}
        />
      }
    />
  );
}
