import type { Stop } from "@tallyway/domain/model/stops";
import { useTranslation } from "react-i18next";

interface StopLabels {
  /** Such as "Stop 2 · Delivery". */
  getStopTitle: (stop: Stop) => string;
  /** The company, else the address. */
  getStopName: (stop: Stop) => string;
  getStopOption: (stop: Stop) => { value: string; label: string; description: string };
}

export function useStopLabels(): StopLabels {
  const { t } = useTranslation(["transports", "common"]);
  const getStopName = (stop: Stop): string => stop.company_name ?? (stop.address || t("stop.noAddress"));
  return {
    getStopName,
    getStopTitle: (stop) => t("stop.title", { seq: stop.seq, kind: t(`common:stopKind.${stop.kind}`) }),
    getStopOption: (stop) => ({
      value: stop.id,
      label: t("stop.numberedName", { seq: stop.seq, name: getStopName(stop) }),
      description: t(`common:stopKind.${stop.kind}`),
    }),
  };
}
