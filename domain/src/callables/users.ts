import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema } from "../model/common";
import { userProfileSchema, userStatusSchema, type UserProfile } from "../model/users";
import { defineCallable } from "./defineCallable";

/** The `details.reason` of a refused user operation. */
export type UserErrorReason = "invalid_code" | "rate_limited" | "last_dispatcher" | "recent_login_required";

/**
 * Creates the caller's `pending` profile; a repeat returns the existing profile unchanged. `code` is a carrier's
 * invite code, or a principal's access code for a stakeholder; case, spaces and hyphens are ignored.
 * Refusals: `invalid_code`, `rate_limited`.
 */
export const registerUserCallable = defineCallable<{ profile: UserProfile }>()(
  "registerUser",
  userProfileSchema.pick({ display_name: true, role: true, language: true, device_id: true }).extend({
    code: z.string().trim().min(1).max(LIMITS.maxRegistrationCodeLength),
    phone: z.string().trim().max(LIMITS.maxPhoneLength).nullish(),
  }),
);

/** Approves, blocks or restores a user of the dispatcher's carrier. Refusal: `last_dispatcher`. */
export const setUserStatusCallable = defineCallable()(
  "setUserStatus",
  z.object({ user_id: idSchema, status: userStatusSchema.exclude(["pending"]) }),
);

export const rotateInviteCodeCallable = defineCallable<{ invite_code: string }>()(
  "rotateInviteCode",
  z.object({}),
);

export const userDataSectionSchema = z.enum([
  "profile",
  "events",
  "incidents",
  "proofs",
  "attachments",
  "failedReports",
  "messages",
  "positionPings",
  "latestPositions",
  "tripProgress",
]);
export type UserDataSection = z.infer<typeof userDataSectionSchema>;

export interface UserDataPage {
  records: Record<string, unknown>[];
  next_cursor: string | null;
}

/** One page of the caller's own data, whatever the profile's status. `collectUserData` reads all pages. */
export const exportUserDataCallable = defineCallable<UserDataPage>()(
  "exportUserData",
  z.object({
    section: userDataSectionSchema,
    cursor: z
      .string()
      .regex(/^(chats\/[\w-]{1,300}\/messages\/)?[A-Za-z0-9][\w-]{0,300}$/)
      .nullable(),
  }),
);

/** The caller must have just reauthenticated. Refusals: `recent_login_required`, `last_dispatcher`. */
export const deleteAccountCallable = defineCallable()("deleteAccount", z.object({}));
