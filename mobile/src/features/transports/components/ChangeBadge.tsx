import type { Transport } from "@tallyway/domain/model/transports";
import { getUnseenChange } from "@tallyway/domain/transports/transportGroups";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Badge from "../../../components/ui/Badge";
import { useProfile } from "../../../store/sessionStore";
import { CHANGE_APPEARANCE } from "../changeAppearance";

type Props = { transport: Transport };

/** Marks a change that the user, as the assigned driver, has not opened. */
export default function ChangeBadge({ transport }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const profile = useProfile();
  const change = transport.driver_id === profile.id ? getUnseenChange(transport) : null;
  return change && <Badge label={t(`change.${change}.badge`)} {...CHANGE_APPEARANCE[change]} />;
}
