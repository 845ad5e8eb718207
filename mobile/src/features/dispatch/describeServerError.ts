import { failureReasonSchema } from "@tallyway/domain/model/reports";
import * as z from "zod";
import { i18n } from "../../i18n/i18n";
import { getErrorCode } from "../../services/firebase/serverError";

const refusalSchema = z.object({
  details: z.object({ reason: z.enum([...failureReasonSchema.options, "last_dispatcher"]) }),
});

/** Translates a rejected `callServer` into a sentence for the user. */
export function describeServerError(error: unknown): string {
  const reason = refusalSchema.safeParse(error).data?.details.reason;
  if (reason === "last_dispatcher") return i18n.t("team:lastDispatcher");
  if (reason) return i18n.t(`common:failureReason.${reason}`);
  switch (getErrorCode(error)) {
    case "unavailable":
    case "deadline-exceeded":
      return i18n.t("common:errors.unreachable");
    case "permission-denied":
      return i18n.t("common:errors.permissionDenied");
    case "resource-exhausted":
      return i18n.t("common:errors.rateLimited");
    default:
      return i18n.t("common:errors.generic");
  }
}
