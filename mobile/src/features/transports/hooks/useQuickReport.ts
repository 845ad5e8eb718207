import type { Transport } from "@tallyway/domain/model/transports";
import type { EventInput } from "@tallyway/domain/reports/reportInput";
import { getUnseenChange } from "@tallyway/domain/transports/transportGroups";
import { useEffect, useState } from "react";
import { useProfile } from "../../../store/sessionStore";
import { useSaveReport } from "../../reports/hooks/useSaveReport";
import { markRevisionSeen } from "../seenRevisionStore";

/** After a save the same button offers the following action, which the second tap of a double tap must not take. */
const DOUBLE_TAP_GUARD_MS = 600;

interface QuickReporter {
  reportEvent: (event: Omit<EventInput, "kind">, occurredAt?: string) => void;
  isBusy: boolean;
  errorMessage: string | null;
}

/** Saves the events that take one tap and no form. */
export function useQuickReport(transport: Transport): QuickReporter {
  const profile = useProfile();
  const { save, isSaving, errorMessage } = useSaveReport(transport.id);
  const [isGuarded, setIsGuarded] = useState(false);

  useEffect(() => {
    if (!isGuarded) return undefined;
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);

  async function saveEvent(event: Omit<EventInput, "kind">, occurredAt?: string): Promise<void> {
    if (!(await save({ kind: "event", ...event }, { occurredAt }))) return;
    setIsGuarded(true);
    if (transport.driver_id === profile.id && getUnseenChange(transport) === "assigned")
      markRevisionSeen(profile.id, transport);
  }

  return {
    reportEvent: (event, occurredAt) => void saveEvent(event, occurredAt),
    isBusy: isSaving || isGuarded,
    errorMessage,
  };
}
