import { requireOptionalNativeModule } from "expo";
import type { TextRecognizer } from "./textRecognizer";

/** Loads Vision on iOS and ML Kit on Android. Rejects in a client without the native module, such as Expo Go. */
export async function loadTextRecognizer(): Promise<TextRecognizer> {
  // The package throws at import without its native module, and Metro reports that as a fatal error.
  if (!requireOptionalNativeModule("ExpoTextExtractor")) {
    throw new Error("Native module ExpoTextExtractor is not linked");
  }
  const { extractTextFromImage } = await import("expo-text-extractor");
  return { recognizeText: async (imageUri) => (await extractTextFromImage(imageUri)).join("\n") };
}
