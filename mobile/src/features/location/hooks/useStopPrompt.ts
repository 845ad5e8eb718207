import type { TransportBundle } from "@tallyway/domain/model/transports";
import { isPromptPending, type StopPrompt } from "@tallyway/domain/positions/stopPrompts";
import { logLocationError } from "../../../services/location/locationActions";
import { dismissStopPrompt } from "../../../services/location/processFixes";
import { useLocationStore } from "../../../store/locationStore";

interface PendingStopPrompt {
  type: StopPrompt["type"];
  stopId: string;
  detectedAt: string;
  dismissPrompt: () => void;
}

/** Returns the newest detected arrival or departure that the driver has not answered. */
export function useStopPrompt(bundle: TransportBundle): PendingStopPrompt | null {
  const transportId = bundle.transport.id;
  const prompt = useLocationStore((state) =>
    state.trackers[transportId]?.prompts.filter((candidate) => isPromptPending(candidate, bundle)).at(-1),
  );
  if (!prompt) return null;
  return {
    type: prompt.type,
    stopId: prompt.stop_id,
    detectedAt: prompt.occurred_at,
    dismissPrompt: () => void dismissStopPrompt(transportId, prompt.stop_id).catch(logLocationError),
  };
}
