import type { Outcome, TransportStatus } from "@tallyway/domain/model/transports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getTransportTone } from "../theme/statusTones";
import Badge from "./ui/Badge";

type Props = { status: TransportStatus; outcome?: Outcome | null };

export default function TransportStatusBadge({ status, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const label = outcome ? t(`completedStatus.${outcome}`) : t(`transportStatus.${status}`);
  return <Badge label={label} tone={getTransportTone({ status, outcome })} />;
}
