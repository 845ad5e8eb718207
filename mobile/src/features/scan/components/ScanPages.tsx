import { LIMITS } from "@tallyway/domain/limits";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import FieldFrame from "../../../components/ui/FieldFrame";
import IconButton from "../../../components/ui/IconButton";
import { useTheme } from "../../../theme/useTheme";
import AttachmentGallery from "../../photos/components/AttachmentGallery";
import RemoveFileButton from "../../photos/components/RemoveFileButton";

interface Props {
  pages: ReportFile[];
  errorMessage: string | null;
  onChange: (pages: ReportFile[]) => void;
  /** Opens the camera for a new page, or to replace the page at `retakeIndex`. */
  onOpenCamera: (retakeIndex: number | null) => void;
}

export default function ScanPages({ pages, errorMessage, onChange, onOpenCamera }: Props): ReactElement {
  const { t } = useTranslation("scan");
  const { sizes } = useTheme();
  return (
    <FieldFrame label={t("pages.label")} error={errorMessage}>
      <AttachmentGallery
        attachments={pages.map((page, index) => ({ ...page, kind: "scan" as const, index }))}
        thumbnailSize={sizes.target * 2}
        renderActions={({ index }, label) => (
          <>
            <IconButton
              icon="camera-outline"
              label={t("pages.retake", { number: index + 1 })}
              onPress={() => onOpenCamera(index)}
            />
            <RemoveFileButton
              fileLabel={label}
              onRemove={() => onChange(pages.filter((_, pageIndex) => pageIndex !== index))}
            />
          </>
        )}
      />
      <Button
        variant="secondary"
        icon="scan-outline"
        label={t("pages.add")}
        isDisabled={pages.length >= LIMITS.maxPhotosPerReport}
        onPress={() => onOpenCamera(null)}
      />
    </FieldFrame>
  );
}
