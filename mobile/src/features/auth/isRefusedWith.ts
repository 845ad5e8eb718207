import type { UserErrorReason } from "@tallyway/domain/callables/users";
import { ServerError } from "../../services/firebase/serverError";

export function isRefusedWith(error: unknown, reason: UserErrorReason): boolean {
  return error instanceof ServerError && error.details.reason === reason;
}
