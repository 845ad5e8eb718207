import { i18n } from "../../i18n/i18n";
import { requestConfirmation } from "./confirmation";

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("actions.discard"),
    cancelLabel: i18n.t("discard.keepEditing"),
    isDestructive: true,
  });
}
