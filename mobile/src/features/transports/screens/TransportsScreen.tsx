import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import IconButton from "../../../components/ui/IconButton";
import LoadingState from "../../../components/ui/LoadingState";
import { useAssignedTransports } from "../../../hooks/useAssignedTransports";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useProfile, useSessionStore } from "../../../store/sessionStore";
import TransportList from "../components/list/TransportList";

export default function TransportsScreen(): ReactNode {
  const { t } = useTranslation("transports");
  const navigation = useAppNavigation();
  const profile = useProfile();
  const { status, bundles, refreshList, isRefreshing } = useAssignedTransports();
  const canScan = useSessionStore(({ principals }) =>
    Object.values(principals).some((principal) => principal.licence_flags.scan_intake),
  );
  const openScanner = (): void => navigation.navigate("ScanDocument");
  const emptyStates = {
    loading: <LoadingState />,
    unavailable: <ErrorState message={t("list.unavailable")} onRetry={() => void refreshList()} />,
    ready: (
      <EmptyState
        icon="file-tray-outline"
        message={t("list.empty")}
        actionLabel={t("list.scan")}
        onAction={canScan ? openScanner : undefined}
      />
    ),
  };

  return (
    <Screen
      variant="tab"
      title={t("list.title")}
      subtitle={t("list.subtitle", { name: profile.display_name, company: profile.company_name })}
      isScrollable={false}
      onRefresh={refreshList}
      headerRight={
        canScan && <IconButton variant="filled" icon="add" label={t("list.scan")} onPress={openScanner} />
      }
    >
      <TransportList
        bundles={bundles}
        isRefreshing={isRefreshing}
        onRefresh={() => void refreshList()}
        emptyState={emptyStates[status]}
      />
    </Screen>
  );
}
