import type { PositionFix } from "@tallyway/domain/model/positions";
import { isPositionStale } from "@tallyway/domain/positions/staleness";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import DetailLine from "../../../components/ui/DetailLine";
import { useFormat } from "../../../i18n/useFormat";

type Props = { position: PositionFix | null; now: string };

export default function PositionAgeLine({ position, now }: Props): ReactElement {
  const { t } = useTranslation("location");
  const { formatAge } = useFormat();
  if (position === null) return <DetailLine icon="navigate-outline" text={t("position.none")} />;
  const age = formatAge(position.recorded_at, now);
  return isPositionStale(position, now) ? (
    <DetailLine icon="warning-outline" color="warning" text={t("position.stale", { age })} />
  ) : (
    <DetailLine icon="navigate-outline" text={t("position.fresh", { age })} />
  );
}
