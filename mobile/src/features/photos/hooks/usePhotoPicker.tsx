import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { useState, type ReactElement } from "react";
import PhotoCameraModal from "../components/PhotoCameraModal";
import { useFileImport, type FileImport, type FileImportOptions } from "./useFileImport";

interface PhotoPicker extends Omit<FileImport, "importCapture"> {
  openCamera: () => void;
  /** The caller renders this element. */
  cameraModal: ReactElement | null;
}

/** Adds photos from the in-app camera or the gallery. The camera closes when `remainingCount` is used up. */
export function usePhotoPicker({ remainingCount, onAdd }: FileImportOptions): PhotoPicker {
  // Null while the camera is closed.
  const [capturedPhotos, setCapturedPhotos] = useState<ReportFile[] | null>(null);
  const { importCapture, ...fileImport } = useFileImport({
    remainingCount,
    onAdd: (file) => {
      setCapturedPhotos((photos) => (photos && remainingCount > 1 ? [...photos, file] : null));
      onAdd(file);
    },
  });

  return {
    ...fileImport,
    openCamera: () => setCapturedPhotos([]),
    cameraModal: capturedPhotos && (
      <PhotoCameraModal
        photos={capturedPhotos}
        errorMessage={fileImport.errorMessage}
        onCapture={importCapture}
        onClose={() => setCapturedPhotos(null)}
      />
    ),
  };
}
