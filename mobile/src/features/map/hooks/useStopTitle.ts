import type { Stop } from "@tallyway/domain/model/stops";
import { useTranslation } from "react-i18next";

/** Returns the function that names a stop: its company, else its address. */
export function useStopTitle(): (stop: Stop) => string {
  const { t } = useTranslation("map");
  return (stop) => stop.company_name || stop.address || t("stop.noAddress");
}
