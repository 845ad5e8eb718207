import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema } from "../model/common";
import { reportSchema, type FailureReason } from "../model/reports";
import { scannedTransportSchema } from "../transports/scannedTransport";
import { defineCallable } from "./defineCallable";

const failedReportInputSchema = z.object({ failed_report_id: z.string().regex(/^[A-Za-z0-9][\w-]{0,256}$/) });

/**
 * Files a report that the rules refused, and answers why they did. Idempotent: a repeat adds the `remote_key`s
 * of files uploaded since. `failure_reason` is null when the report is in fact stored and accepted.
 * `scan` is required when the transport does not exist because `createScannedTransport` was refused.
 */
export const createFailedReportCallable = defineCallable<{ failure_reason: FailureReason | null }>()(
  "createFailedReport",
  z.object({ report: reportSchema, scan: scannedTransportSchema.nullish() }),
);

export const acceptFailedReportCallable = defineCallable()("acceptFailedReport", failedReportInputSchema);

/** Takes a failed report off the attention list. It stays stored and can still be accepted. */
export const dismissFailedReportCallable = defineCallable()("dismissFailedReport", failedReportInputSchema);

export const reopenStopCallable = defineCallable()(
  "reopenStop",
  z.object({
    transport_id: idSchema,
    stop_id: idSchema,
    reason: z.string().trim().min(1).max(LIMITS.maxNoteLength),
  }),
);
