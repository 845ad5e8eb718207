import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import { useFleet } from "../../location/hooks/useFleet";
import FleetView from "../components/FleetView";

export default function FleetMapScreen(): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  // Tabs stay mounted, and a hidden map would still read every ping of the fleet.
  const { status, vehicles, retryLoading } = useFleet(useIsFocused());
  return (
    <Screen
      variant="tab"
      title={t("fleet.title")}
      subtitle={status === "ready" ? t("fleet.runningCount", { count: vehicles.length }) : undefined}
      isScrollable={false}
      isFullWidth
    >
      {status === "unlicensed" && <EmptyState icon="lock-closed-outline" message={t("unlicensed")} />}
      {status === "failed" && <ErrorState message={t("common:errors.unreachable")} onRetry={retryLoading} />}
      {(status === "loading" || status === "ready") && (
        <FleetView vehicles={vehicles} isLoading={status === "loading"} />
      )}
    </Screen>
  );
}
