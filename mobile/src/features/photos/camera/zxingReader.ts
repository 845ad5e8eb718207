import type { readBarcodes } from "zxing-wasm/reader";

/** The web build serves the WebAssembly and language files of barcode and text recognition here. */
export const RECOGNITION_ASSET_PATH = "/recognition";

// One shared object, because `prepareZXingModule` reloads the module when its overrides change.
const overrides = { locateFile: (fileName: string): string => `${RECOGNITION_ASSET_PATH}/${fileName}` };

export async function loadZxingReader(): Promise<typeof readBarcodes> {
  const zxing = await import("zxing-wasm/reader");
  await zxing.prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // The library would otherwise cache a download that failed while offline.
    zxing.purgeZXingModule();
    throw error;
  });
  return zxing.readBarcodes;
}

/** Reads the barcodes of `image` in a browser. Retail codes are left out, since they identify goods. */
export async function decodeBarcodes(image: Blob | ImageData): Promise<string[]> {
  const readImage = await loadZxingReader();
  const barcodes = await readImage(image, {
    formats: ["Code128", "Code39", "Code93", "ITF", "QRCode", "DataMatrix", "PDF417", "Aztec"],
    tryInvert: false,
  });
  return barcodes.map((barcode) => barcode.text);
}
