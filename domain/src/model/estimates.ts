import * as z from "zod";
import { idSchema, timestampSchema } from "./common";

export const estimateGradeSchema = z.enum(["on_time", "at_risk", "late"]);
export type EstimateGrade = z.infer<typeof estimateGradeSchema>;

export const stopEstimateSchema = z.object({
  stop_id: idSchema,
  arrival_at: timestampSchema,
  /** Null when the stop has no `window_to`. */
  grade: estimateGradeSchema.nullable(),
  source: z.enum(["position", "reported_delay"]),
});
export type StopEstimate = z.infer<typeof stopEstimateSchema>;

/** Predicted arrivals for the remaining stops, in stop order. Written only by the server. */
export const arrivalEstimateSchema = z.object({
  computed_at: timestampSchema,
  stops: z.array(stopEstimateSchema),
});
export type ArrivalEstimate = z.infer<typeof arrivalEstimateSchema>;
