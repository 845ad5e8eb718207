import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema, nameSchema, timestampSchema } from "./common";
import { LANGUAGES } from "./languages";

export const roleSchema = z.enum(["driver", "dispatcher", "stakeholder"]);
export type Role = z.infer<typeof roleSchema>;

export const userStatusSchema = z.enum(["pending", "active", "blocked"]);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const userProfileSchema = z.object({
  id: idSchema,
  carrier_id: idSchema.nullable(),
  principal_id: idSchema.nullable(),
  /** Name of the carrier or principal, which a pending user cannot read. */
  company_name: nameSchema,
  role: roleSchema,
  status: userStatusSchema,
  display_name: nameSchema,
  email: z.string(),
  phone: z.string().max(LIMITS.maxPhoneLength).nullable(),
  language: z.enum(LANGUAGES),
  device_id: z.string().max(LIMITS.maxIdLength),
  created_at: timestampSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;
