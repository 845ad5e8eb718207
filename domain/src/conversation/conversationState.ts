import type { LicenceFlags } from "../model/companies";
import type { PositionFix } from "../model/positions";
import type { IncidentType, QuantityChange } from "../model/reports";
import type { Stop, StopFailureReason } from "../model/stops";
import type { TransportState } from "../model/transports";
import type { IncidentInput, ReportFile, ReportInput } from "../reports/reportInput";
import type { Action } from "./messages";
import type { Keywords } from "./parseText";
import type { Text } from "./texts";

export interface Choice {
  label: Text;
  action: Action;
}

export interface Prompt {
  question: Text;
  details: Text[];
  choices: Choice[];
  /** `affirmation`: the first choice answers the question with yes. `number`: a typed number is not a choice. */
  expects: "affirmation" | "choice" | "number" | "text";
}

export interface IncidentDraft {
  type: IncidentType;
  stop_id: string | null;
  stop_failure_reason: StopFailureReason | null;
  description: string;
  photos: ReportFile[];
}

export interface QuantityDraft {
  purpose: "handover" | "correction";
  stop_id: string;
  /** Every prefilled or entered quantity, including those that equal the stored one. */
  entries: QuantityChange[];
  photos: ReportFile[];
  /** Photos of the signed paper. They precede the signature, so that the proof is one report. */
  documents: ReportFile[];
}

export type QuantityStep = { quantities: QuantityDraft } & (
  | { name: "quantities" | "line" | "paper" | "signature" }
  | { name: "quantity"; line_id: string }
  | { name: "reason"; line_id: string; actual_qty: number }
);

export type Step =
  | { name: "idle" | "menu" | "reject" | "delay" | "problem" | "stop" }
  | { name: "failure"; stop_id: string }
  | { name: "incident"; incident: IncidentDraft }
  | QuantityStep;

/** An action that runs only after the driver confirms it. */
export interface Confirmation {
  question: Text;
  action: Action;
  /** The text that was interpreted as `action`. */
  typed_text: string | null;
  occurred_at: string;
}

/** The stored part of a conversation. */
export interface Dialog {
  step: Step;
  confirmation: Confirmation | null;
}

export const IDLE_DIALOG: Dialog = { step: { name: "idle" }, confirmation: null };

/** `lines` must hold all lines of the transport. */
export interface ConversationState extends TransportState {
  flags: LicenceFlags;
  dialog: Dialog;
  driverId: string;
  now: string;
  /** The keywords of each language that typed answers may use, the driver's own first. */
  vocabulary: Keywords[];
  /** The numbered list that a text channel sent last. Null on the page, where choices are buttons. */
  numberedChoices: Choice[] | null;
}

export interface ChatPost {
  text: string;
  remote_key: string | null;
}

export interface ConversationResult {
  dialog: Dialog;
  /** Shown before the next prompt. */
  replies: Text[];
  /** To be submitted, and filed for the dispatchers when it is refused. */
  report?: { input: ReportInput; occurredAt: string; fix: PositionFix | null };
  chatPosts?: ChatPost[];
  /** To be filed for the dispatchers, never submitted. */
  unsentDraft?: IncidentInput;
  /** The message's file has no use here, so the sender must keep it. */
  isFileDeclined?: true;
}

export function moveToStep(step: Step, ...replies: Text[]): ConversationResult {
  return { dialog: { step, confirmation: null }, replies };
}

export function keepDialog({ dialog }: ConversationState, ...replies: Text[]): ConversationResult {
  return { dialog, replies };
}

export function requestConfirmation(
  state: ConversationState,
  confirmation: Confirmation,
): ConversationResult {
  return { dialog: { step: state.dialog.step, confirmation }, replies: [] };
}

export function findStop(state: TransportState, stopId: string | null): Stop | undefined {
  return state.stops.find((stop) => stop.id === stopId);
}
