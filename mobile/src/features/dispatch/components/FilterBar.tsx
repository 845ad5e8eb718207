import { transportStatusSchema } from "@tallyway/domain/model/transports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import FilterChip from "../../../components/ui/FilterChip";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import ExportButton from "../../exports/components/ExportButton";
import { useTeam } from "../../team/hooks/useTeam";
import { CLEARED_FILTERS, hasListFilter, isAttentionView, type BoardFilters } from "../boardFilters";
import { buildListQuery } from "../boardQuery";
import { useStaffScope } from "../hooks/useStaffScope";
import ChipRow from "./ChipRow";
import CompanyFilter from "./CompanyFilter";
import DayRangeFilter from "./DayRangeFilter";
import FilterMenu from "./FilterMenu";

function DriverFilter({ driverId }: { driverId: string | undefined }): ReactNode {
  const { t } = useTranslation("dispatch");
  const { setParams } = useAppNavigation();
  const [hasOpened, setHasOpened] = useState(false);
  const { members, hasFailed, retryLoading } = useTeam(hasOpened || driverId !== undefined);
  return (
    <FilterMenu
      label={t("filters.driver")}
      icon="person-outline"
      value={driverId}
      options={members
        ?.filter(({ status }) => status !== "pending")
        .map(({ id, display_name }) => ({ value: id, label: display_name }))}
      onChange={(driver) => setParams({ driver })}
      onOpen={() => setHasOpened(true)}
      onRetry={hasFailed ? retryLoading : undefined}
    />
  );
}

export default function FilterBar({ filters }: { filters: BoardFilters }): ReactNode {
  const { t } = useTranslation(["dispatch", "common"]);
  const { setParams } = useAppNavigation();
  const scope = useStaffScope();
  return (
    <ChipRow label={t("filters.title")}>
      <FilterChip
        label={t("views.open")}
        isSelected={filters.view === "open"}
        onPress={() =>
          setParams({ view: undefined, search: undefined, status: undefined, figure: undefined })
        }
      />
      <FilterChip
        label={t("views.all")}
        isSelected={filters.view === "all"}
        onPress={() => setParams({ view: "all" })}
      />
      {filters.figure && (
        <FilterChip
          icon="close"
          label={t(`figures.${filters.figure}`)}
          isSelected
          onPress={() => setParams({ view: "all", figure: undefined })}
        />
      )}
      <FilterMenu
        label={t("filters.status")}
        icon="flag-outline"
        value={filters.status}
        options={transportStatusSchema.options.map((status) => ({
          value: status,
          label: t(`common:transportStatus.${status}`),
        }))}
        onChange={(status) => setParams({ status })}
      />
      {scope.role === "dispatcher" && <DriverFilter driverId={filters.driver} />}
      <CompanyFilter filters={filters} />
      <DayRangeFilter range={filters} isSelected={Boolean(filters.from ?? filters.to)} />
      {hasListFilter(filters) && (
        <Button variant="text" label={t("filters.clear")} onPress={() => setParams(CLEARED_FILTERS)} />
      )}
      {!isAttentionView(filters.view) && <ExportButton transportQuery={buildListQuery(scope, filters)} />}
    </ChipRow>
  );
}
