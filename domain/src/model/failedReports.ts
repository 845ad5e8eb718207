import * as z from "zod";
import { scannedTransportSchema } from "../transports/scannedTransport";
import { idSchema, timestampSchema } from "./common";
import { failureReasonSchema, reportSchema } from "./reports";

/** A refused report, kept whole at `failedReports/{user_id}_{report id}` for the carrier's dispatchers. */
export const failedReportSchema = z.object({
  id: z.string(),
  transport_id: idSchema,
  carrier_id: idSchema,
  reference: z.string(),
  user_id: idSchema,
  author_name: z.string().nullable(),
  failure_reason: failureReasonSchema,
  report: reportSchema,
  /** The keys of the uploaded attachments, for media access checks and the media sweep. */
  remote_keys: z.array(z.string()),
  /** Set when the report's transport is a scan that was refused too. Accepting the report creates it. */
  scan: scannedTransportSchema.nullable(),
  status: z.enum(["open", "accepted", "dismissed"]),
  created_at: timestampSchema,
  resolved_at: timestampSchema.nullable(),
  resolved_by: idSchema.nullable(),
});
export type FailedReport = z.infer<typeof failedReportSchema>;
