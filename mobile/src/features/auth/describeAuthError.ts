import { i18n } from "../../i18n/i18n";
import { getErrorCode } from "../../services/firebase/serverError";

/** Returns the user's text for a failed Firebase Authentication request or account callable. */
export function describeAuthError(error: unknown): string {
  switch (getErrorCode(error)) {
    case "auth/invalid-credential":
    case "auth/user-not-found":
    case "auth/wrong-password":
      return i18n.t("auth:errors.wrongCredentials");
    case "auth/invalid-email":
      return i18n.t("validation.email");
    case "auth/email-already-in-use":
      return i18n.t("auth:errors.emailInUse");
    case "auth/weak-password":
    case "auth/password-does-not-meet-requirements":
      return i18n.t("auth:errors.weakPassword");
    case "auth/user-disabled":
      return i18n.t("auth:errors.accountDisabled");
    case "auth/too-many-requests":
    case "resource-exhausted":
      return i18n.t("errors.rateLimited");
    case "auth/network-request-failed":
    case "auth/timeout":
    case "unavailable":
    case "deadline-exceeded":
      return i18n.t("errors.unreachable");
    default:
      return i18n.t("errors.generic");
  }
}
