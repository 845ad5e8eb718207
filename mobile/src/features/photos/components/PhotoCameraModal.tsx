import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppModal from "../../../components/ui/AppModal";
import { useTheme } from "../../../theme/useTheme";
import CameraCapture from "../camera/CameraCapture";
import OverlayButton from "./OverlayButton";
import Thumbnail from "./Thumbnail";

interface Props {
  /** The photos taken since the camera opened. */
  photos: ReportFile[];
  errorMessage: string | null;
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

export default function PhotoCameraModal({ photos, errorMessage, onCapture, onClose }: Props): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const { sizes } = useTheme();
  const lastPhoto = photos.at(-1);
  return (
    <AppModal label={t("camera.title")} onClose={onClose}>
      <CameraCapture
        title={lastPhoto ? t("camera.photosTaken", { count: photos.length }) : t("camera.title")}
        shutterLabel={t("camera.shutter")}
        errorMessage={errorMessage}
        shutterLeft={lastPhoto && <Thumbnail file={lastPhoto} size={sizes.mainAction} />}
        shutterRight={
          lastPhoto && <OverlayButton label={t("common:actions.done")} isHighlighted onPress={onClose} />
        }
        onCapture={onCapture}
        onClose={onClose}
      />
    </AppModal>
  );
}
