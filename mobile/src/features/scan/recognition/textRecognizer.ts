/** On-device text recognition. No image leaves the device. */
export interface TextRecognizer {
  recognizeText: (imageUri: string) => Promise<string>;
  /** Frees the engine's memory, where the platform does not manage it. */
  release?: () => void;
}
