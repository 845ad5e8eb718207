import type { ReactNode } from "react";
import { confirmDiscard } from "../../../components/feedback/confirmDiscard";
import AppText from "../../../components/ui/AppText";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";

interface Props {
  title: string;
  explanation: string;
  errorMessage: string | null;
  submitButton: ReactNode;
  children: ReactNode;
  getReason: () => string;
  onClose: () => void;
}

/** The frame of an action that needs a typed reason. It asks before discarding one. */
export default function ReasonSheet({
  title,
  explanation,
  errorMessage,
  submitButton,
  children,
  getReason,
  onClose,
}: Props): ReactNode {
  const requestClose = async (): Promise<void> => {
    if (getReason().trim() === "" || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      isVisible
      title={title}
      onClose={() => void requestClose()}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          {submitButton}
        </>
      }
    >
      <AppText variant="small" color="secondaryText">
        {explanation}
      </AppText>
      {children}
    </Sheet>
  );
}
