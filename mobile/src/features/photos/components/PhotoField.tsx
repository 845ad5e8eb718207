import { LIMITS } from "@tallyway/domain/limits";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { useEffect, useLayoutEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/ui/Button";
import FieldFrame from "../../../components/ui/FieldFrame";
import { createStyleHook } from "../../../theme/createStyleHook";
import { usePhotoPicker } from "../hooks/usePhotoPicker";
import AttachmentGallery from "./AttachmentGallery";
import RemoveFileButton from "./RemoveFileButton";

interface Props {
  label: string;
  value: ReportFile[];
  onChange: (files: ReportFile[]) => void;
  maxCount?: number;
  allowsPdf?: boolean;
  /** Shown while the field is empty. */
  hint?: string;
  /** Reports true while picked files are not in `value` yet, so that the form can defer saving. */
  onProcessingChange?: (isProcessing: boolean) => void;
}

export default function PhotoField({
  label,
  value,
  onChange,
  maxCount = LIMITS.maxPhotosPerReport,
  allowsPdf = false,
  hint,
  onProcessingChange,
}: Props): ReactElement {
  const { t } = useTranslation("photos");
  const styles = useStyles();
  // Two imports can finish between renders, so each change builds on the previous change, not on `value`.
  const filesRef = useRef(value);
  useLayoutEffect(() => {
    filesRef.current = value;
  }, [value]);

  function updateFiles(getFiles: (files: ReportFile[]) => ReportFile[]): void {
    filesRef.current = getFiles(filesRef.current);
    onChange(filesRef.current);
  }

  const picker = usePhotoPicker({
    remainingCount: maxCount - value.length,
    onAdd: (file) => updateFiles((files) => [...files, file]),
  });
  const { isProcessing } = picker;
  useEffect(() => {
    if (!isProcessing) return;
    onProcessingChange?.(true);
    return () => onProcessingChange?.(false);
  }, [isProcessing, onProcessingChange]);

  const idleHint = value.length > 0 ? t("position", { number: value.length, total: maxCount }) : hint;
  const buttonProps = {
    variant: "secondary",
    style: styles.button,
    isDisabled: isProcessing || value.length >= maxCount,
  } as const;

  return (
    <FieldFrame
      label={label}
      hint={isProcessing ? t("processing") : idleHint}
      error={picker.errorMessage ?? undefined}
    >
      <AttachmentGallery
        attachments={value}
        renderActions={({ local_uri }, fileLabel) => (
          <RemoveFileButton
            fileLabel={fileLabel}
            onRemove={() => updateFiles((files) => files.filter((file) => file.local_uri !== local_uri))}
          />
        )}
      />
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon="camera-outline"
          label={t("camera.title")}
          onPress={picker.openCamera}
        />
        <Button {...buttonProps} icon="images-outline" label={t("gallery")} onPress={picker.openGallery} />
        {allowsPdf && (
          <Button
            {...buttonProps}
            icon="document-attach-outline"
            label={t("addPdf")}
            onPress={picker.openPdfPicker}
          />
        )}
      </View>
      {picker.cameraModal}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
}));
