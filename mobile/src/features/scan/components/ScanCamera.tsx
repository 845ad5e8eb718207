import { useIsFocused } from "@react-navigation/native";
import { LIMITS } from "@tallyway/domain/limits";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Touchable from "../../../components/ui/Touchable";
import { useTheme } from "../../../theme/useTheme";
import CameraCapture from "../../photos/camera/CameraCapture";
import OverlayButton from "../../photos/components/OverlayButton";
import Thumbnail from "../../photos/components/Thumbnail";
import type { FileImport } from "../../photos/hooks/useFileImport";
import DocumentFrame from "./DocumentFrame";

interface Props {
  pages: ReportFile[];
  /** The page that the next capture replaces. */
  retakeIndex: number | null;
  latestBarcode: string | undefined;
  fileImport: FileImport;
  onBarcode: (barcode: string) => void;
  onContinue: () => void;
  onClose: () => void;
}

export default function ScanCamera({
  pages,
  retakeIndex,
  latestBarcode,
  fileImport,
  onBarcode,
  onContinue,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation(["scan", "photos", "common"]);
  const { sizes, spacing } = useTheme();
  const isFocused = useIsFocused();
  const isFull = retakeIndex === null && pages.length >= LIMITS.maxPhotosPerReport;
  const hasResult = pages.length > 0 || latestBarcode !== undefined;
  const aimMessage = latestBarcode ? t("camera.barcode", { barcode: latestBarcode }) : t("camera.aim");

  useEffect(() => {
    if (latestBarcode) notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  }, [latestBarcode]);

  // A covered screen stays mounted, and must not keep the camera and the torch on.
  if (!isFocused) return null;
  return (
    <CameraCapture
      title={retakeIndex === null ? t("title") : t("pages.retake", { number: retakeIndex + 1 })}
      shutterLabel={t("camera.shutter")}
      isShutterDisabled={isFull || fileImport.isProcessing}
      errorMessage={fileImport.errorMessage}
      overlay={<DocumentFrame message={isFull ? t("camera.full") : aimMessage} />}
      toolbar={
        pages.length > 0 && (
          <ScrollView horizontal contentContainerStyle={{ gap: spacing.sm }}>
            {pages.map((page, index) => (
              <Touchable
                key={page.local_uri}
                aria-label={t("photos:fileLabel.scan", { number: index + 1 })}
                onPress={onContinue}
              >
                <Thumbnail file={page} size={sizes.target} />
              </Touchable>
            ))}
          </ScrollView>
        )
      }
      shutterLeft={
        <OverlayButton
          icon="images-outline"
          label={t("photos:gallery")}
          isDisabled={isFull || fileImport.isProcessing}
          onPress={fileImport.openGallery}
        />
      }
      shutterRight={
        <OverlayButton
          label={t(hasResult ? "common:actions.next" : "camera.typeReference")}
          icon={hasResult ? undefined : "keypad-outline"}
          isHighlighted={hasResult}
          isDisabled={fileImport.isProcessing}
          onPress={onContinue}
        />
      }
      fallbackActions={
        <>
          <OverlayButton
            label={t(hasResult ? "common:actions.next" : "camera.typeReference")}
            isHighlighted
            onPress={onContinue}
          />
          <OverlayButton label={t("photos:gallery")} isDisabled={isFull} onPress={fileImport.openGallery} />
        </>
      }
      onCapture={fileImport.importCapture}
      onBarcode={onBarcode}
      onClose={onClose}
    />
  );
}
