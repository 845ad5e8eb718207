import type { Stop } from "@tallyway/domain/model/stops";
import { useTranslation } from "react-i18next";
import type { Option } from "../../../components/ui/ChoiceOption";

/** Returns a choice for each of a transport's `stops` that satisfies `isOffered`. */
export function useStopOptions(
  stops: readonly Stop[],
  isOffered: (stop: Stop) => boolean = () => true,
): Option<string>[] {
  const { t } = useTranslation(["dispatch", "common"]);
  return stops.flatMap((stop, index) =>
    isOffered(stop)
      ? {
          value: stop.id,
          label: t("stopOption", { number: index + 1, kind: t(`common:stopKind.${stop.kind}`) }),
          description: stop.address || t("row.noAddress"),
        }
      : [],
  );
}
