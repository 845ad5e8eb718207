import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Touchable from "../../../components/ui/Touchable";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useTheme } from "../../../theme/useTheme";
import { getFileLabel, type ViewableFile } from "../viewableFile";
import FileViewer from "./FileViewer";
import Thumbnail from "./Thumbnail";

interface Props<File extends ViewableFile> {
  attachments: readonly File[];
  thumbnailSize?: number;
  /** Controls below each thumbnail. */
  renderActions?: (file: File, label: string) => ReactNode;
}

/** Thumbnails that open a full-screen viewer. */
export default function AttachmentGallery<File extends ViewableFile>({
  attachments,
  thumbnailSize,
  renderActions,
}: Props<File>): ReactElement | null {
  const { t } = useTranslation("photos");
  const styles = useStyles();
  const { sizes } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (attachments.length === 0) return null;

  return (
    <View style={styles.grid}>
      {attachments.map((file, index) => {
        const label = getFileLabel(file, attachments, t);
        return (
          <View key={`${index}:${file.local_uri || file.remote_key}`}>
            <Touchable aria-label={label} onPress={() => setOpenIndex(index)}>
              <Thumbnail file={file} size={thumbnailSize ?? sizes.thumbnail} />
            </Touchable>
            {renderActions && <View style={styles.actions}>{renderActions(file, label)}</View>}
          </View>
        );
      })}
      {openIndex !== null && (
        <FileViewer files={attachments} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  actions: { flexDirection: "row", justifyContent: "center" },
}));
