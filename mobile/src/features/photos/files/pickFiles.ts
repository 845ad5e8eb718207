import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { FileError } from "./fileError";

/** Opens the system photo picker, which needs no permission. Browsers ignore `selectionLimit`. */
export async function pickImageUris(selectionLimit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  }).catch((cause: unknown) => Promise.reject(new FileError("unreadable_image", { cause })));
  return assets?.map((asset) => asset.uri) ?? [];
}

export async function pickPdfUris(): Promise<string[]> {
  const { assets } = await getDocumentAsync({
    type: "application/pdf",
    multiple: true,
    copyToCacheDirectory: true,
    base64: false,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}
