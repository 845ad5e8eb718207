import type { Stop } from "@tallyway/domain/model/stops";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, View } from "react-native";
import { showToast } from "../../../components/feedback/toast";
import Button from "../../../components/ui/Button";
import { createStyleHook } from "../../../theme/createStyleHook";
import { buildCallUrl, buildNavigationUrl } from "../stopLinks";

/** Hands the stop to the phone's own navigation and dialler apps. */
export default function StopContactActions({ stop }: { stop: Stop }): ReactElement | null {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const navigationUrl = buildNavigationUrl(stop, Platform.OS);
  const callUrl = buildCallUrl(stop.contact_phone);
  if (!navigationUrl && !callUrl) return null;

  const openUrl = (url: string): Promise<void> =>
    Linking.openURL(url).catch(() => showToast({ tone: "warning", message: t("contact.noApp") }));
  return (
    <View style={styles.actions}>
      {navigationUrl && (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t("contact.navigate")}
          style={styles.action}
          onPress={() => openUrl(navigationUrl)}
        />
      )}
      {callUrl && (
        <Button
          variant="secondary"
          icon="call-outline"
          label={t("contact.call")}
          style={styles.action}
          onPress={() => openUrl(callUrl)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
}));
