import { dequal } from "dequal";
import { quantitySchema } from "../model/common";
import type { QuantityChange } from "../model/reports";
import { deviationReasonSchema, type DeviationReason, type Line, type Stop } from "../model/stops";
import {
  getCarriedShortage,
  getFinalQuantity,
  getStopLines,
  parseTypedQuantity,
} from "../reports/quantities";
import { BACK_CHOICE, createChoice, createPrompt } from "./choices";
import {
  keepDialog,
  moveToStep,
  type Choice,
  type ConversationResult,
  type ConversationState,
  type Prompt,
  type QuantityDraft,
  type QuantityStep,
} from "./conversationState";
import type { Action } from "./messages";
import { recordReport } from "./recordReport";
import { createText, describeLine, describeQuantity, describeValue, type Text } from "./texts";

export function findLine(state: ConversationState, draft: QuantityDraft, lineId: string): Line | undefined {
  return state.lines.find((line) => line.id === lineId && line.stop_id === draft.stop_id);
}

/** Returns the entries of `draft` that differ from the stored lines. */
function listChanges(state: ConversationState, draft: QuantityDraft): QuantityChange[] {
  return draft.entries.filter((entry) => {
    const line = state.flags.deviations ? findLine(state, draft, entry.line_id) : undefined;
    return line && (entry.actual_qty !== getFinalQuantity(line) || entry.reason !== line.deviation_reason);
  });
}

function describeDraftLine(line: Line, changes: QuantityChange[]): Text {
  const change = changes.find(({ line_id }) => line_id === line.id);
  return change
    ? describeLine(line, change.actual_qty, change.reason)
    : describeLine(line, getFinalQuantity(line), line.deviation_reason);
}

/** Asks for each line that a pickup shortage may affect, and then for a review of all lines. */
function reviewQuantities(state: ConversationState, quantities: QuantityDraft): ConversationResult {
  const lineId = getCarriedShortage(state, quantities.stop_id).uncertainLineIds.find(
    (id) => state.flags.deviations && !quantities.entries.some((entry) => entry.line_id === id),
  );
  return moveToStep(
    lineId ? { name: "quantity", quantities, line_id: lineId } : { name: "quantities", quantities },
  );
}

export function startQuantities(
  state: ConversationState,
  stop: Stop,
  purpose: QuantityDraft["purpose"],
): ConversationResult {
  const entries = getCarriedShortage(state, stop.id).changes;
  const quantities = { purpose, stop_id: stop.id, entries, photos: [], documents: [] };
  return stop.line_ids.length === 0 && state.flags.proof
    ? moveToStep({ name: "paper", quantities })
    : reviewQuantities(state, quantities);
}

function setEntry(
  state: ConversationState,
  draft: QuantityDraft,
  line: Line,
  actualQuantity: number,
  reason: DeviationReason | null,
): ConversationResult {
  const entry = { line_id: line.id, ordered_qty: line.ordered_qty, actual_qty: actualQuantity, reason };
  const otherEntries = draft.entries.filter(({ line_id }) => line_id !== line.id);
  return reviewQuantities(state, { ...draft, entries: [...otherEntries, entry] });
}

export function enterQuantity(
  state: ConversationState,
  { quantities, line_id }: Extract<QuantityStep, { name: "quantity" }>,
  text: string,
): ConversationResult {
  const line = findLine(state, quantities, line_id);
  const quantity = quantitySchema.safeParse(parseTypedQuantity(text)).data;
  if (!line || quantity === undefined) return keepDialog(state, createText("notice.invalidNumber"));
  return quantity === line.ordered_qty
    ? setEntry(state, quantities, line, quantity, null)
    : moveToStep({ name: "reason", quantities, line_id, actual_qty: quantity });
}

function finishQuantities(
  state: ConversationState,
  quantities: QuantityDraft,
  occurredAt: string,
): ConversationResult {
  const { purpose, stop_id, photos } = quantities;
  const fields = { stop_id, photos, qty_changes: listChanges(state, quantities) };
  if (purpose === "correction") {
    const receipt = createText("notice.corrected");
    return fields.qty_changes.length === 0
      ? moveToStep({ name: "idle" })
      : recordReport(state, { kind: "deviation", ...fields }, { occurredAt, receipt });
  }
  if (state.flags.proof) return moveToStep({ name: "paper", quantities });
  const receipt = createText("notice.stopDone");
  return recordReport(state, { kind: "handover", ...fields, signature: null }, { occurredAt, receipt });
}

/** Returns null when `action` does not belong to `step`. */
export function runQuantityAction(
  state: ConversationState,
  step: QuantityStep,
  action: Action,
  occurredAt: string,
): ConversationResult | null {
  const { quantities } = step;
  switch (action.type) {
    case "confirm_quantities":
      return step.name === "quantities" ? finishQuantities(state, quantities, occurredAt) : null;
    case "edit_quantities": {
      const [line, ...otherLines] = getStopLines(state.lines, quantities.stop_id);
      if (!line) return null;
      return moveToStep(
        otherLines.length > 0
          ? { name: "line", quantities }
          : { name: "quantity", quantities, line_id: line.id },
      );
    }
    case "finish_paper":
      return step.name === "paper" ? moveToStep({ name: "signature", quantities }) : null;
    case "choose_line":
      return moveToStep({ name: "quantity", quantities, line_id: action.line_id });
    case "choose_reason": {
      if (step.name !== "reason") return null;
      const line = findLine(state, quantities, step.line_id);
      return line ? setEntry(state, quantities, line, step.actual_qty, action.reason) : null;
    }
    case "back": {
      const review = reviewQuantities(state, quantities);
      return dequal(review.dialog.step, step) ? moveToStep({ name: "idle" }) : review;
    }
    default:
      return null;
  }
}

function getLinePrompt(step: QuantityStep, line: Line): Prompt {
  const ordered = describeQuantity(line.ordered_qty, line.unit);
  const details = [createText("detail.ordered", { ordered })];
  if (step.name !== "reason") {
    const question = createText("ask.quantity", { goods: line.description });
    return createPrompt("number", question, [BACK_CHOICE], details);
  }
  const isSurplus = step.actual_qty > line.ordered_qty;
  const choices = deviationReasonSchema.options
    .filter((reason) => (reason === "over") === isSurplus)
    .map((reason) => createChoice(`deviationReason.${reason}`, { type: "choose_reason", reason }));
  const actual = describeValue(line.description, describeQuantity(step.actual_qty, line.unit));
  return createPrompt("choice", createText("ask.reason"), [...choices, BACK_CHOICE], [actual, ...details]);
}

function getPaperPrompt({ documents }: QuantityDraft): Prompt {
  const hasPages = documents.length > 0;
  return createPrompt("affirmation", createText(hasPages ? "ask.morePaper" : "ask.paper"), [
    createChoice("choice.paper", { type: "capture_photo" }),
    createChoice(hasPages ? "choice.lastPage" : "choice.noPaper", { type: "finish_paper" }),
    BACK_CHOICE,
  ]);
}

export function getQuantityPrompt(state: ConversationState, step: QuantityStep): Prompt {
  const { flags } = state;
  const { stop_id } = step.quantities;
  if (step.name === "paper") return getPaperPrompt(step.quantities);
  const editedLine = "line_id" in step && findLine(state, step.quantities, step.line_id);
  if (editedLine) return getLinePrompt(step, editedLine);

  const lines = getStopLines(state.lines, stop_id);
  const changes = listChanges(state, step.quantities);
  const details = lines.map((line) => describeDraftLine(line, changes));
  if (step.name === "line") {
    const choices = lines.map((line): Choice => ({
      label: describeDraftLine(line, changes),
      action: { type: "choose_line", line_id: line.id },
    }));
    return createPrompt("choice", createText("ask.line"), [...choices, BACK_CHOICE]);
  }
  if (step.name === "signature") {
    const choices = [
      createChoice("choice.sign", { type: "capture_signature", stop_id, qty_changes: changes }),
      flags.photos && createChoice("choice.addPhoto", { type: "capture_photo" }),
      BACK_CHOICE,
    ];
    return createPrompt("affirmation", createText("ask.signature"), choices, details);
  }
  const hasLines = lines.length > 0;
  const choices = [
    createChoice(hasLines ? "choice.quantitiesCorrect" : "choice.yes", { type: "confirm_quantities" }),
    flags.deviations && hasLines && createChoice("choice.changeQuantity", { type: "edit_quantities" }),
    BACK_CHOICE,
  ];
  return createPrompt(
    "affirmation",
    createText(hasLines ? "ask.quantities" : "ask.finish"),
    choices,
    details,
  );
}
