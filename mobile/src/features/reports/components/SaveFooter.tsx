import type { ReactNode } from "react";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import type { IconName } from "../../../theme/icons";

type Props = {
  label: string;
  icon?: IconName;
  isSaving: boolean;
  errorMessage: string | null;
  onPress: () => void;
};

export default function SaveFooter({
  label,
  icon = "checkmark",
  isSaving,
  errorMessage,
  onPress,
}: Props): ReactNode {
  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button variant="main" icon={icon} label={label} isLoading={isSaving} onPress={onPress} />
    </>
  );
}
