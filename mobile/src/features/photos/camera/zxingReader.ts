/** The web build serves the WebAssembly and language files of barcode and text recognition here. */
export const RECOGNITION_ASSET_PATH = "/recognition";

// One shared object, because `prepareZXingModule` reloads the module when its overrides change.
const overrides = { locateFile: (fileName: string): string => `${RECOGNITION_ASSET_PATH}/${fileName}` };

/** Reads the barcodes of `image` in a browser. Retail codes are left out, since they identify goods. */
export async function decodeBarcodes(image: Blob | ImageData): Promise<string[]> {
  const { prepareZXingModule, purgeZXingModule, readBarcodes } = await import("zxing-wasm/reader");
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // The library would otherwise cache a download that failed while offline.
    purgeZXingModule();
    throw error;
  });
  const barcodes = await readBarcodes(image, {
    formats: ["Code128", "Code39", "Code93", "ITF", "QRCode", "DataMatrix", "PDF417", "Aztec"],
  });
  return barcodes.map((barcode) => barcode.text);
}
