import type { StopStatus } from "@tallyway/domain/model/stops";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { STOP_TONES } from "../theme/statusTones";
import Badge from "./ui/Badge";

type Props = { status: StopStatus; isProofMissing?: boolean };

export default function StopStatusBadge({ status, isProofMissing }: Props): ReactElement {
  const { t } = useTranslation();
  return isProofMissing ? (
    <Badge label={t("proofMissing")} tone="warning" />
  ) : (
    <Badge label={t(`stopStatus.${status}`)} tone={STOP_TONES[status]} />
  );
}
