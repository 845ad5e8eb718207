import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppModal from "../../../components/ui/AppModal";
import AppText from "../../../components/ui/AppText";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import { getFileLabel, isPdf, type ViewableFile } from "../viewableFile";
import FileContent from "./FileContent";
import OverlayButton from "./OverlayButton";
import OverlayFrame from "./OverlayFrame";

interface Props {
  files: readonly ViewableFile[];
  initialIndex: number;
  onClose: () => void;
}

export default function FileViewer({ files, initialIndex, onClose }: Props): ReactElement | null {
  const { t } = useTranslation("photos");
  const styles = useStyles();
  const [{ index, isZoomed }, setView] = useState({ index: initialIndex, isZoomed: false });
  const file = files[index];
  if (!file) return null;

  const label = getFileLabel(file, files, t);
  const zoomButton = !isPdf(file) && (
    <OverlayButton
      icon={isZoomed ? "contract-outline" : "expand-outline"}
      label={t(isZoomed ? "viewer.zoomOut" : "viewer.zoomIn")}
      onPress={() => setView({ index, isZoomed: !isZoomed })}
    />
  );
  return (
    <AppModal label={label} onClose={onClose}>
      <OverlayFrame title={label} headerRight={zoomButton} onClose={onClose}>
        <FileContent key={index} file={file} label={label} isZoomed={isZoomed} />
        {files.length > 1 && (
          <View style={styles.pager}>
            <OverlayButton
              icon="chevron-back"
              label={t("viewer.previous")}
              isDisabled={index === 0}
              onPress={() => setView({ index: index - 1, isZoomed: false })}
            />
            <AppText style={styles.position}>
              {t("position", { number: index + 1, total: files.length })}
            </AppText>
            <OverlayButton
              icon="chevron-forward"
              label={t("viewer.next")}
              isDisabled={index === files.length - 1}
              onPress={() => setView({ index: index + 1, isZoomed: false })}
            />
          </View>
        )}
      </OverlayFrame>
    </AppModal>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  pager: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.md,
  },
  position: { color: CAPTURE_COLORS.foreground },
}));
