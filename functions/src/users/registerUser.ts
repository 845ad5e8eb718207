import type { registerUserCallable } from "@tallyway/domain/callables/users";
import { LIMITS } from "@tallyway/domain/limits";
import type { UserProfile } from "@tallyway/domain/model/users";
import type * as z from "zod";
import type { Caller } from "../calls/defineCallHandler";
import type { ServerContext } from "../context";
import { getClientAddress } from "../rateLimit/getClientAddress";
import { consumeRateLimit, type RateLimitPolicy, type RateLimitResult } from "../rateLimit/rateLimit";
import { findDocument, getCollection } from "../store/collections";
import { retryOnConflict } from "../store/retryOnConflict";
import { createUserError } from "./createUserError";
import { findCompanyByCode } from "./registrationCodes";

const ACCOUNT_POLICY: RateLimitPolicy = {
  name: "code_guesses_per_account",
  maxCount: LIMITS.maxCodeGuessesPerAccountHour,
  windowSeconds: 3600,
};

/** Anyone can create accounts, so the limit per account alone would not slow guessing. */
const ADDRESS_POLICY: RateLimitPolicy = {
  name: "code_guesses_per_address",
  maxCount: LIMITS.maxCodeGuessesPerAddressHour,
  windowSeconds: 3600,
};

async function requireAttempt(
  context: ServerContext,
  policy: RateLimitPolicy,
  subject: string,
): Promise<RateLimitResult> {
  const attempt = await consumeRateLimit(context, policy, subject);
  if (attempt.isAllowed) return attempt;
  throw createUserError(
    "rate_limited",
    `Limit ${policy.name} of ${policy.maxCount} reached; retry in ${attempt.retryAfterSeconds} s`,
  );
}

/** An existing profile is returned unchanged, so registering again cannot lift a block or change a role. */
export function registerUser(
  context: ServerContext,
  caller: Caller,
  { code, phone, ...fields }: z.output<typeof registerUserCallable.inputSchema>,
): Promise<UserProfile> {
  return retryOnConflict(async () => {
    const storedProfile = await findDocument(context, "users", caller.uid);
    if (storedProfile) return storedProfile;

    const attempts = [
      await requireAttempt(context, ACCOUNT_POLICY, caller.uid),
      await requireAttempt(context, ADDRESS_POLICY, getClientAddress(caller.forwardedFor)),
    ];
    const company = await findCompanyByCode(context, fields.role, code);
    if (!company) throw createUserError("invalid_code", `No company has this code for role ${fields.role}`);
    await Promise.all(attempts.map((attempt) => attempt.refundAttempt()));

    const profile: UserProfile = {
      ...fields,
      ...company,
      id: caller.uid,
      email: caller.email,
      phone: phone || null,
      status: "pending",
      created_at: context.getNow(),
    };
    await getCollection(context, "users").doc(profile.id).create(profile);
    return profile;
  });
}
