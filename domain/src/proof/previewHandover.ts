import type { FailureReason, QuantityChange } from "../model/reports";
import type { Line } from "../model/stops";
import type { BuildContext } from "../reports/buildReportDocuments";
import { prepareReport, type PrepareResult } from "../reports/prepareReport";
import { getFinalQuantity, getGoodsKey } from "../reports/quantities";
import type { HandoverInput } from "../reports/reportInput";

export type PreviewContext = Pick<BuildContext, "state" | "flags" | "userId" | "occurredAt" | "fix">;

/** Returns what saving `input` would produce, with placeholder ids. Nothing is stored. */
export function previewHandover(input: HandoverInput, context: PreviewContext): PrepareResult {
  let idCount = 0;
  return prepareReport(input, {
    ...context,
    channel: context.state.transport.driver_id === context.userId ? "app" : "dispatcher",
    now: context.occurredAt,
    clientSeq: 0,
    createId: () => `preview-${++idCount}`,
    isOutOfOrderConfirmed: true,
  });
}

/** Returns why the stop `stopId` cannot be finished, so that nobody signs a proof that cannot be saved. */
export function findHandoverRefusal(
  stopId: string,
  { state, flags, userId }: Pick<PreviewContext, "state" | "flags" | "userId">,
): FailureReason | null {
  const result = previewHandover(
    { kind: "handover", stop_id: stopId, signature: null },
    {
      state,
      userId,
      // The unsigned input stands for a signed one too, which needs `proof` but not `events`.
      flags: { ...flags, events: flags.events || flags.proof },
      occurredAt: state.transport.updated_at,
      fix: null,
    },
  );
  return result.ok ? null : result.reason;
}

/** Identifies the goods and quantities that a signer confirms. A signature is void once this value changes. */
export function getQuantityFingerprint(lines: readonly Line[], changes: readonly QuantityChange[]): string {
  const changesByLineId = new Map(changes.map((change) => [change.line_id, change]));
  return JSON.stringify(
    lines.map((line) => {
      const change = changesByLineId.get(line.id);
      const reason = change ? change.reason : line.deviation_reason;
      return [getGoodsKey(line), change?.actual_qty ?? getFinalQuantity(line), reason];
    }),
  );
}
