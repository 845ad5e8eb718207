import { getNextActionAtStop } from "../transports/nextAction";
import { findSkippedStop } from "../transports/stopProgress";
import {
  findStop,
  keepDialog,
  moveToStep,
  requestConfirmation,
  type ConversationResult,
  type ConversationState,
} from "./conversationState";
import { recordDelay } from "./delayFlow";
import { findUnfinishedStop } from "./getPrompt";
import { startIncident } from "./incidentFlow";
import type { Action } from "./messages";
import { runQuantityAction, startQuantities } from "./quantityFlow";
import { recordReport } from "./recordReport";
import { createText, describeSite } from "./texts";

export function forwardText(state: ConversationState, text: string): ConversationResult {
  const { step } = state.dialog;
  return state.flags.chat
    ? { ...moveToStep(step, createText("notice.forwarded")), chatPosts: [{ text, remote_key: null }] }
    : keepDialog(state, createText("notice.notUnderstood"));
}

function recordArrival(state: ConversationState, stopId: string, occurredAt: string): ConversationResult {
  const stop = findStop(state, stopId);
  if (stop?.arrived_at) return moveToStep({ name: "idle" }, createText("notice.repeated"));
  const time = { time: occurredAt, time_zone: stop?.time_zone ?? "UTC" };
  return recordReport(
    state,
    { kind: "event", type: "arrived", stop_id: stopId },
    { occurredAt, receipt: createText("notice.arrived", { time }) },
  );
}

function chooseStop(state: ConversationState, stopId: string, occurredAt: string): ConversationResult | null {
  const stop = findUnfinishedStop(state, stopId);
  if (!stop) return null;
  const isArrival = getNextActionAtStop(state.transport.status, stop, state.flags)?.type === "arrive";
  const action: Action = { type: isArrival ? "arrive" : "start_handover", stop_id: stopId };
  const skippedStop = findSkippedStop(state.stops, stopId);
  if (!skippedStop) return runAction(state, action, occurredAt);
  const question = createText("ask.skip", { skipped: describeSite(skippedStop), site: describeSite(stop) });
  return requestConfirmation(state, { question, action, typed_text: null, occurred_at: occurredAt });
}

/** Returns null when `action` does not fit the dialog. */
function dispatchAction(
  state: ConversationState,
  action: Action,
  occurredAt: string,
  typedText: string | null,
): ConversationResult | null {
  const { step, confirmation } = state.dialog;
  switch (action.type) {
    case "confirm": {
      if (!confirmation) return null;
      const confirmedState = { ...state, dialog: { step, confirmation: null } };
      return runAction(
        confirmedState,
        confirmation.action,
        confirmation.occurred_at,
        confirmation.typed_text,
      );
    }
    case "forward_text":
      return confirmation?.typed_text ? forwardText(state, confirmation.typed_text) : null;
    case "back":
      if (confirmation) return moveToStep(step);
      return "quantities" in step
        ? runQuantityAction(state, step, action, occurredAt)
        : moveToStep({ name: "idle" });
    case "open":
      return moveToStep({ name: action.step });
    case "accept":
      if (state.transport.status !== "requested") return null;
      return recordReport(
        state,
        { kind: "event", type: "accepted" },
        { occurredAt, receipt: createText("notice.accepted") },
      );
    case "reject":
      if (step.name !== "reject") return null;
      return recordReport(
        state,
        { kind: "event", type: "rejected", note: typedText },
        { occurredAt, receipt: createText("notice.reported") },
      );
    case "arrive":
      return recordArrival(state, action.stop_id, occurredAt);
    case "choose_stop":
      return chooseStop(state, action.stop_id, occurredAt);
    case "start_handover":
    case "start_correction": {
      const stop = findUnfinishedStop(state, action.stop_id);
      const purpose = action.type === "start_handover" ? "handover" : "correction";
      return stop ? startQuantities(state, stop, purpose) : null;
    }
    case "delay":
      if (step.name !== "delay" && typedText === null) return null;
      return recordDelay(state, action.minutes, occurredAt, typedText);
    case "start_incident":
      return startIncident(state, { type: action.incident_type });
    case "start_failure":
      return moveToStep({ name: "failure", stop_id: action.stop_id });
    case "choose_failure":
      return startIncident(state, {
        type: action.reason === "refused" ? "refused" : "other",
        stop_id: action.stop_id,
        stop_failure_reason: action.reason,
      });
    case "send_incident":
      if (step.name !== "incident" || step.incident.description === "") return null;
      return recordReport(
        state,
        { kind: "incident", ...step.incident },
        { occurredAt, receipt: createText("notice.reported") },
      );
    case "capture_photo":
    case "capture_position":
    case "capture_signature":
      return moveToStep(step);
    default:
      return "quantities" in step ? runQuantityAction(state, step, action, occurredAt) : null;
  }
}

/** `typedText` is the confirmed text that `action` was read from. */
export function runAction(
  state: ConversationState,
  action: Action,
  occurredAt: string,
  typedText: string | null = null,
): ConversationResult {
  return (
    dispatchAction(state, action, occurredAt, typedText) ?? keepDialog(state, createText("notice.outdated"))
  );
}
