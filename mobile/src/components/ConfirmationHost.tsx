import { useEffect, useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { createStyleHook } from "../theme/createStyleHook";
import { useTheme } from "../theme/useTheme";
import { registerConfirmationHost, resolveConfirmation, useConfirmationStore } from "./feedback/confirmation";
import AppModal from "./ui/AppModal";
import AppText from "./ui/AppText";
import Button from "./ui/Button";
import ModalFrame from "./ui/ModalFrame";

/** Renders the dialog of `requestConfirmation`. Mounted at the root and inside each sheet. */
export default function ConfirmationHost({ isInModal }: { isInModal?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const hostId = useId();
  const request = useConfirmationStore((state) => (state.hostIds.at(-1) === hostId ? state.request : null));
  useEffect(() => registerConfirmationHost(hostId), [hostId]);
  if (!request) return null;

  const cancelRequest = (): void => resolveConfirmation(false);
  const dialog = (
    <ModalFrame position="center" maxWidth={sizes.dialog} onClose={cancelRequest}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={2} variant="heading">
          {request.title}
        </AppText>
        <AppText color="secondaryText">{request.message}</AppText>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t("actions.cancel")}
            onPress={cancelRequest}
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
  // The answer can close the sheet too. Of two nested modals dismissed at once, iOS leaves the outer one on screen.
  if (isInModal && Platform.OS === "ios")
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {dialog}
      </View>
    );
  return (
    <AppModal isTransparent label={request.title} onClose={cancelRequest}>
      {dialog}
    </AppModal>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, maxWidth: "100%" },
}));
