import type { Transport } from "@tallyway/domain/model/transports";
import type { EventInput } from "@tallyway/domain/reports/reportInput";
import { getUnseenChange } from "@tallyway/domain/transports/transportGroups";
import { useProfile } from "../../../store/sessionStore";
import { useIsDoubleTapGuardActive } from "../../reports/doubleTapGuard";
import { useSaveReport } from "../../reports/hooks/useSaveReport";
import { markRevisionSeen } from "../seenRevisionStore";

interface QuickReporter {
  reportEvent: (event: Omit<EventInput, "kind">, occurredAt?: string) => void;
  isBusy: boolean;
  errorMessage: string | null;
}

/** Saves the events that take one tap and no form. */
export function useQuickReport(transport: Transport): QuickReporter {
  const profile = useProfile();
  const { submitReport, isSaving, errorMessage } = useSaveReport(transport.id);
  const isGuarded = useIsDoubleTapGuardActive();

  async function saveEvent(event: Omit<EventInput, "kind">, occurredAt?: string): Promise<void> {
    if (!(await submitReport({ kind: "event", ...event }, { occurredAt }))) return;
    if (transport.driver_id === profile.id && getUnseenChange(transport) === "assigned")
      markRevisionSeen(profile.id, transport);
  }

  return {
    reportEvent: (event, occurredAt) => void saveEvent(event, occurredAt),
    isBusy: isSaving || isGuarded,
    errorMessage,
  };
}
