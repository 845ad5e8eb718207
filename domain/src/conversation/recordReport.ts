import type { PositionFix } from "../model/positions";
import { prepareReport, type PrepareResult } from "../reports/prepareReport";
import type { ReportInput } from "../reports/reportInput";
import { IDLE_DIALOG, type ConversationResult, type ConversationState } from "./conversationState";
import { createText, type Text } from "./texts";

interface RecordOptions {
  occurredAt: string;
  /** The reply when the report is accepted. */
  receipt: Text;
  fix?: PositionFix;
}

/** Returns what submitting `report` to `state` does. */
export function previewReport(
  state: ConversationState,
  report: NonNullable<ConversationResult["report"]>,
): PrepareResult {
  let idCount = 0;
  return prepareReport(report.input, {
    ...report,
    state,
    flags: state.flags,
    now: state.now,
    userId: state.driverId,
    channel: "link",
    clientSeq: 0,
    createId: () => `preview-${++idCount}`,
    // Choosing another stop has its own confirmation; otherwise the stop was next when the question was asked.
    isOutOfOrderConfirmed: true,
  });
}

/** Yields `input` as a report, with the reply that matches its preview. */
export function recordReport(
  state: ConversationState,
  input: ReportInput,
  { occurredAt, receipt, fix }: RecordOptions,
): ConversationResult {
  const report = { input, occurredAt, fix: fix ?? null };
  const result = previewReport(state, report);
  if (!result.ok && result.reason === "invalid_report")
    return { dialog: IDLE_DIALOG, replies: [createText("notice.outdated")], isFileDeclined: true };

  const replies = [result.ok ? receipt : createText("notice.filed")];
  if (!state.flags.photos && "photos" in input && input.photos?.length)
    replies.push(createText("notice.photosOff"));
  return { dialog: IDLE_DIALOG, replies, report };
}
