import type { Transport } from "@tallyway/domain/model/transports";
import { getUnseenChange } from "@tallyway/domain/transports/transportGroups";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Notice from "../../../../components/ui/Notice";
import { useProfile } from "../../../../store/sessionStore";
import { CHANGE_APPEARANCE } from "../../changeAppearance";
import { applySeenRevision, markRevisionSeen, useSeenRevisions } from "../../seenRevisionStore";

type Props = { transport: Transport };

/**
 * Opening a transport marks its change as seen. A change that arrives later needs a tap,
 * because the screen can be open on a phone that nobody is looking at.
 */
export default function ChangeNotice({ transport }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { id: userId } = useProfile();
  const unseenChange = getUnseenChange(applySeenRevision(transport, useSeenRevisions(userId)));
  const [openedTransport, setOpenedTransport] = useState(unseenChange && transport);

  useEffect(() => {
    if (openedTransport) markRevisionSeen(userId, openedTransport);
  }, [userId, openedTransport]);

  function dismissNotice(): void {
    markRevisionSeen(userId, transport);
    setOpenedTransport(null);
  }

  const change = unseenChange ?? openedTransport?.last_change;
  if (!change || change === "assigned") return null;
  return (
    <Notice
      {...CHANGE_APPEARANCE[change]}
      title={t(`change.${change}.title`)}
      message={t(`change.${change}.advice`)}
      onDismiss={dismissNotice}
    />
  );
}
