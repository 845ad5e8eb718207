import type * as z from "zod";
import { i18n } from "../../i18n/i18n";

/** Returns the user's text for a zod issue. A refinement supplies its own as `params.message`. */
export function translateIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case "invalid_type":
      return i18n.t("validation.required");
    case "invalid_value":
      return i18n.t("validation.choose");
    case "invalid_format":
      return i18n.t(issue.format === "email" ? "validation.email" : "validation.invalid");
    case "too_small": {
      const count = Number(issue.minimum);
      if (issue.origin === "array") return i18n.t("validation.minItems", { limit: count });
      if (issue.origin !== "string") return i18n.t("validation.minNumber", { limit: count });
      return count === 1 ? i18n.t("validation.required") : i18n.t("validation.minLength", { count });
    }
    case "too_big": {
      const count = Number(issue.maximum);
      if (issue.origin === "string") return i18n.t("validation.maxLength", { count });
      return i18n.t(issue.origin === "array" ? "validation.maxItems" : "validation.maxNumber", {
        limit: count,
      });
    }
    case "custom":
      return typeof issue.params?.message === "string" ? issue.params.message : i18n.t("validation.invalid");
    default:
      return i18n.t("validation.invalid");
  }
}
