import { cp } from "node:fs/promises";
import path from "node:path";
import { resolveFromRoot } from "./paths";

const RECOGNITION_ASSETS = [
  "tesseract.js/dist/worker.min.js",
  "tesseract.js-core/tesseract-core-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
  "zxing-wasm/dist/reader/zxing_reader.wasm",
];

/** The web app serves its text and barcode recognition itself; by default both libraries load from a CDN. */
export async function copyRecognitionAssets(): Promise<void> {
  await Promise.all(
    RECOGNITION_ASSETS.map((asset) =>
      cp(
        resolveFromRoot("node_modules", asset),
        resolveFromRoot("mobile/public/recognition", path.basename(asset)),
      ),
    ),
  );
}
