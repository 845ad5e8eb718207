import type { StopPrompt } from "@tallyway/domain/positions/stopPrompts";
import { useLocationStore } from "../../store/locationStore";
import { saveReport } from "../sync/syncActions";
import { processFixes } from "./processFixes";

/** Reports the stop's pending prompt with its detected time. Resolves to null when nothing was reported. */
export async function confirmStopPrompt(transportId: string, stopId: string): Promise<StopPrompt | null> {
  await processFixes([]);
  const prompt = useLocationStore
    .getState()
    .trackers[transportId]?.prompts.find(({ stop_id }) => stop_id === stopId);
  if (!prompt) return null;
  const result = await saveReport(
    transportId,
    { kind: "event", type: prompt.type, stop_id: stopId, is_detected: true },
    { occurredAt: prompt.occurred_at },
  );
  return result.ok ? prompt : null;
}
