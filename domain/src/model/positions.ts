import * as z from "zod";
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from "./common";
import { SHARDS } from "./shards";

export const positionFixSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracy_m: z.number().min(0),
  recorded_at: timestampSchema,
});
export type PositionFix = z.infer<typeof positionFixSchema>;

/** The stored document also has `expires_at`, a Firestore Timestamp for the TTL policy. */
export const positionPingSchema = positionFixSchema.extend({
  id: idSchema,
  transport_id: idSchema,
  user_id: idSchema,
});
export type PositionPing = z.infer<typeof positionPingSchema>;

/** Stored at `latestPositions/{transport_id}_{user_id}`, with `expires_at` like a ping. */
export const latestPositionSchema = positionPingSchema.extend({
  carrier_id: idSchema,
  principal_id: idSchema,
  shard: z.literal(SHARDS),
});
export type LatestPosition = z.infer<typeof latestPositionSchema>;
