import type { TransportBundle } from "@tallyway/domain/model/transports";
import { suggestDelayReport, type DelaySuggestion } from "@tallyway/domain/positions/currentEstimate";
import { useNow } from "../../../components/useNow";
import { useLicenceFlags, useProfile } from "../../../store/sessionStore";
import { AGE_REFRESH_INTERVAL_MS } from "../ageRefreshInterval";
import { useLatestPosition } from "./useLatestPosition";

/** Returns the values for a prefilled delay report when the user is the driver and is predicted to be late. */
export function useDelaySuggestion({ transport }: TransportBundle): DelaySuggestion | null {
  const profile = useProfile();
  const flags = useLicenceFlags(transport.principal_id);
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const canReport = transport.driver_id === profile.id && flags?.incidents === true;
  const position = useLatestPosition(transport, canReport && transport.estimate !== null);
  return canReport ? suggestDelayReport(transport, position, now) : null;
}
