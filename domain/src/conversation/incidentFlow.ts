import { LIMITS } from "../limits";
import { incidentDescriptionSchema } from "../model/reports";
import { stopFailureReasonSchema } from "../model/stops";
import { acceptsIncidents } from "../reports/findRefusal";
import { isActiveStatus } from "../transports/nextAction";
import { getNextStop } from "../transports/stopProgress";
import { BACK_CHOICE, createChoice, createPrompt } from "./choices";
import {
  findStop,
  keepDialog,
  moveToStep,
  type ConversationResult,
  type ConversationState,
  type IncidentDraft,
  type Prompt,
} from "./conversationState";
import { createText, describeStop, describeValue } from "./texts";

export function canReportIncident({ flags, transport, now }: ConversationState): boolean {
  return flags.incidents && acceptsIncidents(transport, now);
}

/** By default an incident belongs to the stop where the driver is, and on the road to no stop. */
export function startIncident(state: ConversationState, fields: Partial<IncidentDraft>): ConversationResult {
  const stop = getNextStop(state.stops);
  const incident: IncidentDraft = {
    type: "other",
    stop_id: stop?.status === "arrived" ? stop.id : null,
    stop_failure_reason: null,
    description: "",
    photos: [],
    ...fields,
  };
  return moveToStep({ name: "incident", incident });
}

export function appendDescription(
  state: ConversationState,
  incident: IncidentDraft,
  text: string,
): ConversationResult {
  const description = incidentDescriptionSchema.safeParse(`${incident.description}\n${text}`).data;
  if (description) return moveToStep({ name: "incident", incident: { ...incident, description } });
  const range = { min: LIMITS.minIncidentDescriptionLength, max: LIMITS.maxIncidentDescriptionLength };
  return keepDialog(state, createText("notice.invalidLength", range));
}

export function getProblemPrompt({ transport, stops }: ConversationState): Prompt {
  const stop = isActiveStatus(transport.status) ? getNextStop(stops) : null;
  return createPrompt("choice", createText("ask.problem"), [
    ...(["damage", "refused", "other"] as const).map((type) =>
      createChoice(`incidentType.${type}`, { type: "start_incident", incident_type: type }),
    ),
    stop !== null && createChoice("choice.failStop", { type: "start_failure", stop_id: stop.id }),
    BACK_CHOICE,
  ]);
}

export function getFailurePrompt(state: ConversationState, stopId: string): Prompt {
  const stop = findStop(state, stopId);
  const choices = stopFailureReasonSchema.options.map((reason) =>
    createChoice(`stopFailureReason.${reason}`, { type: "choose_failure", stop_id: stopId, reason }),
  );
  const details = [stop ? describeStop(stop) : null];
  return createPrompt("choice", createText("ask.failure"), [...choices, BACK_CHOICE], details);
}

export function getIncidentPrompt(state: ConversationState, incident: IncidentDraft): Prompt {
  const { type, description, photos, stop_failure_reason: reason } = incident;
  const discardChoice = createChoice("choice.discard", { type: "back" });
  if (description === "") return createPrompt("text", createText("ask.description"), [discardChoice]);
  const choices = [
    createChoice("choice.send", { type: "send_incident" }),
    state.flags.photos && createChoice("choice.addPhoto", { type: "capture_photo" }),
    discardChoice,
  ];
  return createPrompt("affirmation", createText("ask.incident"), choices, [
    describeValue(createText(reason ? `stopFailureReason.${reason}` : `incidentType.${type}`), description),
    photos.length > 0 ? createText("detail.photos", { count: photos.length }) : null,
    reason && createText("detail.failsStop"),
  ]);
}
