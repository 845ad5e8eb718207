import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import IconButton from "../../../components/ui/IconButton";

interface Props {
  fileLabel: string;
  onRemove: () => void;
}

export default function RemoveFileButton({ fileLabel, onRemove }: Props): ReactElement {
  const { t } = useTranslation(["photos", "common"]);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("remove.title", { name: fileLabel }),
      message: t("remove.message"),
      confirmLabel: t("common:actions.remove"),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t("remove.label", { name: fileLabel })}
      onPress={() => void confirmRemoval()}
    />
  );
}
