import type { Stop } from "../model/stops";
import { getNextAction, isActiveStatus, listStopActions } from "../transports/nextAction";
import { getNextStop, isStopFinished } from "../transports/stopProgress";
import { BACK_CHOICE, createChoice, createPrompt } from "./choices";
import {
  findStop,
  IDLE_DIALOG,
  type Choice,
  type ConversationState,
  type Dialog,
  type Prompt,
} from "./conversationState";
import { canReportDelay, getDelayPrompt } from "./delayFlow";
import { canReportIncident, getFailurePrompt, getIncidentPrompt, getProblemPrompt } from "./incidentFlow";
import { findLine, getQuantityPrompt } from "./quantityFlow";
import { createText, describeSite, describeStop, describeWindow } from "./texts";

const DELAY_CHOICE = createChoice("choice.delay", { type: "open", step: "delay" });
const PROBLEM_CHOICE = createChoice("choice.problem", { type: "open", step: "problem" });
const MENU_CHOICE = createChoice("choice.more", { type: "open", step: "menu" });

const FEATURE_BY_STEP = {
  line: "deviations",
  quantity: "deviations",
  reason: "deviations",
  paper: "proof",
  signature: "proof",
} as const;

export function findUnfinishedStop(state: ConversationState, stopId: string): Stop | undefined {
  const stop = findStop(state, stopId);
  return stop && isActiveStatus(state.transport.status) && !isStopFinished(stop) ? stop : undefined;
}

function listOtherStops({ transport, stops, flags }: ConversationState): Stop[] {
  const nextStop = getNextStop(stops);
  return stops.filter(
    (stop) => stop !== nextStop && listStopActions(transport.status, stop, flags).length > 0,
  );
}

function listMenuChoices(state: ConversationState): Choice[] {
  const { flags } = state;
  const stop = isActiveStatus(state.transport.status) ? getNextStop(state.stops) : null;
  const canCorrect = stop !== null && flags.deviations && stop.line_ids.length > 0;
  return [
    canReportDelay(state) && DELAY_CHOICE,
    canReportIncident(state) && PROBLEM_CHOICE,
    canCorrect && createChoice("choice.correct", { type: "start_correction", stop_id: stop.id }),
    stop !== null && flags.gps && createChoice("choice.position", { type: "capture_position" }),
    listOtherStops(state).length > 0 && createChoice("choice.otherStop", { type: "open", step: "stop" }),
  ].filter((choice) => choice !== false);
}

function isStepPossible(state: ConversationState): boolean {
  const { step } = state.dialog;
  switch (step.name) {
    case "idle":
      return true;
    case "menu":
    case "stop":
      return isActiveStatus(state.transport.status);
    case "reject":
      return state.transport.status === "requested";
    case "delay":
      return canReportDelay(state);
    case "problem":
      return canReportIncident(state);
    case "failure":
      return canReportIncident(state) && findUnfinishedStop(state, step.stop_id) !== undefined;
    case "incident":
      // A described incident can always be sent: when it is refused, the dispatchers still receive it.
      return step.incident.description !== "" || canReportIncident(state);
    default:
      return (
        findUnfinishedStop(state, step.quantities.stop_id) !== undefined &&
        (step.name === "quantities" || state.flags[FEATURE_BY_STEP[step.name]]) &&
        (!("line_id" in step) || findLine(state, step.quantities, step.line_id) !== undefined)
      );
  }
}

/** Returns the stored dialog, unless a change of the transport or its licence has made its step impossible. */
export function getCurrentDialog(state: ConversationState): Dialog {
  return isStepPossible(state) ? state.dialog : IDLE_DIALOG;
}

export function getIdlePrompt(state: ConversationState): Prompt {
  const { transport, stops, flags } = state;
  const action = getNextAction(state, flags);
  if (!action) {
    const question = createText(transport.is_open ? "ask.menu" : `ask.${transport.status}`);
    return createPrompt("choice", question, listMenuChoices(state));
  }
  if (action.type === "accept") {
    const { carrier_name: carrier, reference } = transport;
    return createPrompt(
      "affirmation",
      createText("ask.accept", { carrier, reference }),
      [
        createChoice("choice.accept", { type: "accept" }),
        createChoice("choice.reject", { type: "open", step: "reject" }),
      ],
      stops.map((stop) => {
        const window = describeWindow(stop);
        return window
          ? createText("detail.stopWindow", { stop: describeStop(stop), window })
          : describeStop(stop);
      }),
    );
  }

  const { stop } = action;
  const isArrival = action.type === "arrive";
  const choices = isArrival
    ? [
        createChoice("choice.arrived", { type: "arrive", stop_id: stop.id }),
        canReportDelay(state) && DELAY_CHOICE,
      ]
    : [
        createChoice(`choice.handover.${stop.kind}`, { type: "start_handover", stop_id: stop.id }),
        canReportIncident(state) && PROBLEM_CHOICE,
      ];
  return createPrompt(
    "affirmation",
    createText(`ask.${isArrival ? "arrive" : "handover"}.${stop.kind}`, {
      site: stop.company_name || describeSite(stop),
    }),
    [...choices, listMenuChoices(state).length > 0 && MENU_CHOICE],
    [
      isArrival && stop.company_name ? stop.address : null,
      isArrival ? describeWindow(stop) : null,
      stop.customer_reference && createText("detail.reference", { reference: stop.customer_reference }),
      stop.contact_phone && createText("detail.phone", { phone: stop.contact_phone }),
      stop.instructions,
    ],
  );
}

/** Returns the question that the driver is to answer next. It changes nothing, so a page load can call it. */
export function getPrompt(state: ConversationState): Prompt {
  const { step, confirmation } = getCurrentDialog(state);
  if (confirmation) {
    const canForward = state.flags.chat && confirmation.typed_text !== null;
    return createPrompt("affirmation", confirmation.question, [
      createChoice("choice.yes", { type: "confirm" }),
      createChoice("choice.no", { type: "back" }),
      canForward && createChoice("choice.forward", { type: "forward_text" }),
    ]);
  }
  switch (step.name) {
    case "idle":
      return getIdlePrompt(state);
    case "menu":
      return createPrompt("choice", createText("ask.menu"), [...listMenuChoices(state), BACK_CHOICE]);
    case "reject":
      return createPrompt("text", createText("ask.reject"), [
        createChoice("choice.rejectWithoutReason", { type: "reject" }),
        BACK_CHOICE,
      ]);
    case "stop": {
      const choices = listOtherStops(state).map((stop): Choice => ({
        label: describeStop(stop),
        action: { type: "choose_stop", stop_id: stop.id },
      }));
      return createPrompt("choice", createText("ask.stop"), [...choices, BACK_CHOICE]);
    }
    case "delay":
      return getDelayPrompt(state);
    case "problem":
      return getProblemPrompt(state);
    case "failure":
      return getFailurePrompt(state, step.stop_id);
    case "incident":
      return getIncidentPrompt(state, step.incident);
    default:
      return getQuantityPrompt(state, step);
  }
}
