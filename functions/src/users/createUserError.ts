import type { UserErrorReason } from "@tallyway/domain/callables/users";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const CODE_BY_REASON: Record<UserErrorReason, FunctionsErrorCode> = {
  invalid_code: "not-found",
  rate_limited: "resource-exhausted",
  last_dispatcher: "failed-precondition",
  recent_login_required: "failed-precondition",
};

export function createUserError(reason: UserErrorReason, message: string): HttpsError {
  return new HttpsError(CODE_BY_REASON[reason], message, { reason });
}
