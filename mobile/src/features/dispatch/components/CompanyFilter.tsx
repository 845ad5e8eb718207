import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { BoardFilters } from "../boardFilters";
import { useCounterparties } from "../hooks/useCounterparties";
import FilterMenu from "./FilterMenu";

/** Filters the focused route by principal, or by carrier for a stakeholder. */
export default function CompanyFilter({
  filters,
}: {
  filters: Pick<BoardFilters, "principal" | "carrier">;
}): ReactNode {
  const { t } = useTranslation("dispatch");
  const { setParams } = useAppNavigation();
  const [hasOpened, setHasOpened] = useState(false);
  const { paramName, companies, hasFailed, retryLoading } = useCounterparties(
    hasOpened || filters.carrier !== undefined,
  );
  return (
    <FilterMenu
      label={t(`filters.${paramName}`)}
      icon="business-outline"
      value={filters[paramName]}
      options={companies?.map(({ id, name }) => ({ value: id, label: name }))}
      onChange={(companyId) => setParams({ [paramName]: companyId })}
      onOpen={() => setHasOpened(true)}
      onRetry={hasFailed ? retryLoading : undefined}
    />
  );
}
