import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import { createStyleHook } from "../../../theme/createStyleHook";

interface Props {
  action: "next" | "finish";
  isLoading: boolean;
  errorMessage: string | null;
  documentCount: number;
  onSubmit: () => void;
  /** Offers the optional documents step beside the main action. */
  onOpenDocuments?: () => void;
}

export default function ProofFooter({
  action,
  isLoading,
  errorMessage,
  documentCount,
  onSubmit,
  onOpenDocuments,
}: Props): ReactElement {
  const { t } = useTranslation(["proof", "common"]);
  const styles = useStyles();
  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.buttons}>
        {onOpenDocuments && (
          <Button
            variant="secondary"
            icon="camera-outline"
            label={documentCount > 0 ? t("documents.count", { count: documentCount }) : t("documents.add")}
            isDisabled={isLoading}
            style={styles.secondaryButton}
            onPress={onOpenDocuments}
          />
        )}
        <Button
          variant="main"
          icon={action === "next" ? "arrow-forward" : "checkmark"}
          label={t(action === "next" ? "common:actions.next" : "finish")}
          isLoading={isLoading}
          style={styles.mainButton}
          onPress={onSubmit}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  secondaryButton: { flexGrow: 1, borderRadius: radius.action },
  mainButton: { flexGrow: 4 },
}));
