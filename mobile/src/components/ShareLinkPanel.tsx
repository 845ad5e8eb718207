import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { createStyleHook } from "../theme/createStyleHook";
import { BRAND_COLORS } from "../theme/theme";
import AppText from "./ui/AppText";
import Button from "./ui/Button";

const QR_CODE_SIZE = 176;

type Props = {
  url: string;
  /** Precedes `url` in the shared text. */
  message?: string;
};

export default function ShareLinkPanel({ url, message }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [copiedUrl, setCopiedUrl] = useState<string | null>(null);
  const isCopied = copiedUrl === url;
  const canShare = Platform.OS !== "web" || "share" in navigator;

  async function copyUrl(): Promise<void> {
    if (await setStringAsync(url)) setCopiedUrl(url);
  }

  async function shareUrl(): Promise<void> {
    // Browsers reject the promise when the user closes the share sheet.
    await Share.share({ message: message ? `${message}\n${url}` : url }).catch(() => undefined);
  }

  return (
    <View style={styles.panel}>
      <View accessible role="img" aria-label={t("share.qrCode")} style={styles.qrCode}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          color={BRAND_COLORS.navy}
          backgroundColor={BRAND_COLORS.white}
        />
      </View>
      <AppText selectable variant="small" color="secondaryText" style={styles.url}>
        {url}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={isCopied ? "checkmark" : "copy-outline"}
          label={t(isCopied ? "share.copied" : "share.copyLink")}
          onPress={copyUrl}
          style={styles.action}
        />
        {canShare && (
          <Button icon="share-outline" label={t("actions.share")} onPress={shareUrl} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  panel: { gap: spacing.md },
  qrCode: {
    alignSelf: "center",
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: BRAND_COLORS.white,
  },
  url: { textAlign: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
}));
