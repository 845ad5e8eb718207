import { useEffect, useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { createStyleHook } from "../theme/createStyleHook";
import { useTheme } from "../theme/useTheme";
import { registerConfirmationHost, resolveConfirmation, useConfirmationStore } from "./feedback/confirmation";
import AppText from "./ui/AppText";
import Button from "./ui/Button";
import ModalFrame from "./ui/ModalFrame";

/** Renders the dialog of `requestConfirmation`. Mounted at the root and inside each modal. */
export default function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const hostId = useId();
  const request = useConfirmationStore((state) => (state.hostIds.at(-1) === hostId ? state.request : null));
  useEffect(() => registerConfirmationHost(hostId), [hostId]);
  if (!request) return null;

  return (
    <ModalFrame
      title={request.title}
      position="center"
      maxWidth={sizes.dialog}
      onClose={() => resolveConfirmation(false)}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={2} variant="heading">
          {request.title}
        </AppText>
        <AppText color="secondaryText">{request.message}</AppText>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t("actions.cancel")}
            onPress={() => resolveConfirmation(false)}
            style={styles.action}
          />
          <Button
            variant={request.isDestructive ? "danger" : "primary"}
            label={request.confirmLabel}
            onPress={() => resolveConfirmation(true)}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </ModalFrame>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, maxWidth: "100%" },
}));
