import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import { showToast } from "../../../components/feedback/toast";
import Button from "../../../components/ui/Button";
import { discardQueueItem } from "../../../services/sync/syncActions";

type Props = {
  itemId: string;
  /** What only this device holds. */
  loss: "nothing" | "report" | "files" | "signature";
  isDisabled?: boolean;
};

export default function DiscardButton({ itemId, loss, isDisabled }: Props): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const isDestructive = loss !== "nothing";
  const label = t(isDestructive ? "common:actions.discard" : "common:actions.remove");

  async function handlePress(): Promise<void> {
    const title = t(isDestructive ? "discard.title" : "discard.removeTitle");
    const message = t(`discard.${loss}`);
    if (!(await requestConfirmation({ title, message, confirmLabel: label, isDestructive }))) return;
    await discardQueueItem(itemId).catch(() =>
      showToast({ tone: "danger", message: t("common:errors.generic") }),
    );
  }

  return (
    <Button
      variant={isDestructive ? "dangerText" : "text"}
      icon="trash-outline"
      label={label}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: "auto" } });
