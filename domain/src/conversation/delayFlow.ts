import { incidentDescriptionSchema } from "../model/reports";
import type { Stop } from "../model/stops";
import { addSeconds } from "../positions/time";
import { BACK_CHOICE, createPrompt } from "./choices";
import type { Choice, ConversationResult, ConversationState, Prompt } from "./conversationState";
import { recordReport } from "./recordReport";
import { createText, describeStop } from "./texts";

const OFFERED_MINUTES = [15, 30, 60, 120];

function findDelayedStop({ stops }: ConversationState): Stop | undefined {
  return stops.find((stop) => stop.status === "open");
}

export function canReportDelay(state: ConversationState): boolean {
  return state.flags.incidents && state.transport.is_open && findDelayedStop(state) !== undefined;
}

/** A delay counts from the end of the stop's window, or from `occurredAt` once that has passed. */
export function getDelayedArrival(
  state: ConversationState,
  minutes: number,
  occurredAt: string,
): { time: string; time_zone: string } {
  const stop = findDelayedStop(state);
  const plannedAt = stop?.window_to ?? stop?.window_from ?? occurredAt;
  return {
    time: addSeconds(plannedAt > occurredAt ? plannedAt : occurredAt, minutes * 60),
    time_zone: (stop ?? state.stops[0])?.time_zone ?? "UTC",
  };
}

export function getDelayPrompt(state: ConversationState): Prompt {
  const stop = findDelayedStop(state);
  const time = getDelayedArrival(state, 0, state.now);
  const choices = OFFERED_MINUTES.map((minutes): Choice => ({
    label: createText("choice.duration", { duration: { minutes } }),
    action: { type: "delay", minutes },
  }));
  const question =
    time.time > state.now ? createText("ask.delayAfter", { time }) : createText("ask.delayFromNow");
  return createPrompt("choice", question, [...choices, BACK_CHOICE], [stop ? describeStop(stop) : null]);
}

export function recordDelay(
  state: ConversationState,
  minutes: number,
  occurredAt: string,
  typedText: string | null,
): ConversationResult {
  const time = getDelayedArrival(state, minutes, occurredAt);
  const description = incidentDescriptionSchema.safeParse(typedText).data ?? `+${minutes} min`;
  const stop_id = findDelayedStop(state)?.id ?? null;
  return recordReport(
    state,
    { kind: "incident", type: "delay", description, stop_id, new_eta: time.time },
    { occurredAt, receipt: createText("notice.delay", { time }) },
  );
}
