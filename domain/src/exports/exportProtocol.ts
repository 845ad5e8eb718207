import * as z from "zod";
import { idSchema } from "../model/common";
import { LANGUAGES } from "../model/languages";
import type { StopRow } from "./buildStopRows";

/**
 * The HTTP protocol of the export function. Both routes take `Authorization: Bearer <ID token>` of an active
 * dispatcher or stakeholder. Ids are in the body, because browsers cache a CORS preflight per URL.
 *
 * | Request        | Body                    | Response           |
 * | -------------- | ----------------------- | ------------------ |
 * | `POST /report` | `reportRequestSchema`   | The PDF            |
 * | `POST /stops`  | `stopRowsRequestSchema` | `StopRowsResponse` |
 */
export const EXPORT_FUNCTION_NAME = "handleExportRequest";

export const EXPORT_ROUTES = { report: "/report", stops: "/stops" } as const;

/** Keeps a response under the platform's 32 MB when every transport has the maximum number of stops. */
export const STOP_ROWS_BATCH_SIZE = 50;

export const reportRequestSchema = z.object({ transport_id: idSchema, language: z.enum(LANGUAGES) });

export const stopRowsRequestSchema = z.object({
  transport_ids: z.array(idSchema).min(1).max(STOP_ROWS_BATCH_SIZE),
});

export interface StopRowsResponse {
  /** In the order of the request, then by `seq`. */
  rows: StopRow[];
  /** The requested transports that do not exist or that the caller may not see. */
  missing_transport_ids: string[];
}
