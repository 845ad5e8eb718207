import * as z from "zod";
import { countSchema, idSchema, nameSchema, timeZoneSchema } from "./common";

export const FEATURES = [
  "scan_intake",
  "digital_intake",
  "events",
  "incidents",
  "deviations",
  "photos",
  "proof",
  "gps",
  "chat",
  "tracking",
  "map",
] as const;
export const featureSchema = z.enum(FEATURES);
export type Feature = z.infer<typeof featureSchema>;

export const licenceFlagsSchema = z.record(featureSchema, z.boolean());
export type LicenceFlags = z.infer<typeof licenceFlagsSchema>;

export const DEFAULT_FREE_WAITING_MINUTES = 120;

export const principalSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The paid features, set by the operator. `licence_flags` can only enable these. */
  licensed_features: z.array(featureSchema),
  licence_flags: licenceFlagsSchema,
  time_zone: timeZoneSchema,
  free_waiting_minutes: countSchema,
});
export type Principal = z.infer<typeof principalSchema>;

export const carrierSchema = z.object({
  id: idSchema,
  name: nameSchema,
  invite_code: z.string(),
  principal_ids: z.array(idSchema),
});
export type Carrier = z.infer<typeof carrierSchema>;
