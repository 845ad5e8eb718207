import type { Report } from "../model/reports";
import type { TransportState } from "../model/transports";
import { applyReport, type Refusal } from "./applyReport";
import { buildReportDocuments, findStopSkippedByInput, type BuildContext } from "./buildReportDocuments";
import type { ReportInput } from "./reportInput";

export interface PrepareContext extends BuildContext {
  now: string;
  /** The user confirmed the out-of-order dialog. */
  isOutOfOrderConfirmed?: boolean;
}

export type PrepareResult = { ok: true; report: Report; state: TransportState } | Refusal;

/**
 * Builds and checks a report at the moment of saving, for every channel.
 * Only this step refuses unconfirmed out-of-order work: the server cannot, because the order may
 * have gained a stop while the author was offline.
 */
export function prepareReport(input: ReportInput, context: PrepareContext): PrepareResult {
  const report = buildReportDocuments(input, context);
  const result = applyReport(context.state, report, context);
  if (!result.ok) return result;
  if (!context.isOutOfOrderConfirmed && findStopSkippedByInput(context.state.stops, input)) {
    return { ok: false, reason: "stop_order_unconfirmed" };
  }
  return { ok: true, report, state: result.state };
}
