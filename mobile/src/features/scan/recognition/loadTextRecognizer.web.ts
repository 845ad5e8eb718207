import type { Worker } from "tesseract.js";
import { RECOGNITION_ASSET_PATH } from "../../photos/camera/zxingReader";
import type { TextRecognizer } from "./textRecognizer";

/** Starts Tesseract in a web worker. Rejects offline until the service worker has cached its assets. */
export async function loadTextRecognizer(): Promise<TextRecognizer> {
  const { createWorker, OEM } = await import("tesseract.js");
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker("eng", OEM.LSTM_ONLY, {
      workerPath: `${RECOGNITION_ASSET_PATH}/worker.min.js`,
      corePath: RECOGNITION_ASSET_PATH,
      langPath: RECOGNITION_ASSET_PATH,
      workerBlobURL: false,
      cacheMethod: "none",
      // `createWorker` never settles when the language data fails to load; only this handler is called.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  return {
    recognizeText: async (imageUri) =>
      (await worker.recognize(await (await fetch(imageUri)).blob())).data.text,
    release: () => void worker.terminate(),
  };
}
