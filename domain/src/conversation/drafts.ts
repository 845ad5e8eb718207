import { LIMITS } from "../limits";
import type { IncidentInput, ReportFile } from "../reports/reportInput";
import type { Step } from "./conversationState";

export function listDraftPhotos(step: Step): ReportFile[] {
  if (step.name === "incident") return step.incident.photos;
  return "quantities" in step ? [...step.quantities.photos, ...step.quantities.documents] : [];
}

/**
 * Returns the description and `photos` of the draft in `step` as an incident to file for the dispatchers, or
 * undefined when there are neither. The driver has not confirmed it, so it never fails a stop.
 */
export function buildUnsentDraft(step: Step, photos = listDraftPhotos(step)): IncidentInput | undefined {
  const incident = step.name === "incident" ? step.incident : undefined;
  if (photos.length === 0 && !incident?.description) return undefined;
  const description = ["Unsent draft", incident?.description].filter(Boolean).join(": ");
  return {
    kind: "incident",
    type: incident?.type ?? "other",
    stop_id: "quantities" in step ? step.quantities.stop_id : incident?.stop_id,
    description: description.slice(-LIMITS.maxIncidentDescriptionLength),
    photos,
  };
}
