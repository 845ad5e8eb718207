import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from "react-native";
import { useMediaUrl } from "../../../hooks/useMediaUrl";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { openPdf } from "../files/deviceFiles";
import { isPdf, type ViewableFile } from "../viewableFile";
import OverlayButton from "./OverlayButton";
import OverlayMessage from "./OverlayMessage";

const ZOOM_FACTOR = 2.5;

interface Props {
  file: ViewableFile;
  label: string;
  isZoomed: boolean;
}

/** The viewer's body: an image, the way to open a PDF, or the reason why the file is not available. */
export default function FileContent({ file, label, isZoomed }: Props): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const { status, url, retryLoading } = useMediaUrl(file);
  const [hasFailed, setHasFailed] = useState(false);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const scale = isZoomed ? ZOOM_FACTOR : 1;

  function reloadFile(): void {
    setHasFailed(false);
    retryLoading();
  }

  if (status === "pending") {
    return (
      <OverlayMessage
        icon="cloud-upload-outline"
        title={t("viewer.pending.title")}
        message={t("viewer.pending.message")}
      />
    );
  }
  if (status === "error" || hasFailed) {
    return (
      <OverlayMessage
        icon="cloud-offline-outline"
        title={t("viewer.error.title")}
        message={t("viewer.error.message")}
      >
        <OverlayButton label={t("common:actions.retry")} onPress={reloadFile} />
      </OverlayMessage>
    );
  }
  if (url !== null && isPdf(file)) {
    return (
      <OverlayMessage icon="document-text-outline" title={t("viewer.pdfDocument")}>
        <OverlayButton
          label={t("viewer.openPdf")}
          isHighlighted
          onPress={() => void openPdf(url).catch(() => setHasFailed(true))}
        />
      </OverlayMessage>
    );
  }
  return (
    <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      {!isImageLoaded && (
        <ActivityIndicator
          aria-label={label}
          color={CAPTURE_COLORS.foreground}
          style={StyleSheet.absoluteFill}
        />
      )}
      {url !== null && (
        <ScrollView maximumZoomScale={ZOOM_FACTOR} style={StyleSheet.absoluteFill}>
          <ScrollView horizontal>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri: url }}
              resizeMode="contain"
              resizeMethod="scale"
              style={{ width: viewport.width * scale, height: viewport.height * scale }}
              onLoad={() => setIsImageLoaded(true)}
              onError={() => setHasFailed(true)}
            />
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
