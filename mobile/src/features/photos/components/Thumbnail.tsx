import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { useMediaUrl } from "../../../hooks/useMediaUrl";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import { isPdf, type ViewableFile } from "../viewableFile";

interface Props {
  file: ViewableFile;
  size: number;
}

function ImagePreview({ file }: Pick<Props, "file">): ReactElement {
  const styles = useStyles();
  const { status, url } = useMediaUrl(file);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (status === "loading") return <Icon name="image-outline" color="secondaryText" />;
  if (status === "pending") return <Icon name="cloud-upload-outline" color="secondaryText" />;
  if (url === null || url === failedUrl) return <Icon name="cloud-offline-outline" color="secondaryText" />;
  return (
    <Image
      source={{ uri: url }}
      resizeMode={file.kind === "signature" || file.is_summary ? "contain" : "cover"}
      resizeMethod="resize"
      style={styles.image}
      onError={() => setFailedUrl(url)}
    />
  );
}

/** A decorative square preview. The enclosing control carries the accessible name. */
export default function Thumbnail({ file, size }: Props): ReactElement {
  const { t } = useTranslation("photos");
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {isPdf(file) ? (
        <>
          <Icon name="document-text-outline" color="accent" />
          <AppText variant="label">{t("pdf")}</AppText>
        </>
      ) : (
        <ImagePreview file={file} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
  image: { width: "100%", height: "100%", backgroundColor: CAPTURE_COLORS.paper },
}));
