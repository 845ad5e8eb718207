import { scanFromURLAsync, type BarcodeType } from "expo-camera";

/** The symbologies of transport documents. Retail codes are left out, since they identify goods. */
export const BARCODE_TYPES: BarcodeType[] = [
  "code128",
  "code39",
  "code93",
  "itf14",
  "qr",
  "datamatrix",
  "pdf417",
  "aztec",
];

/** Reads the barcodes of a stored image. On iOS this finds only QR codes; the live preview finds all. */
export async function readBarcodes(imageUri: string): Promise<string[]> {
  return (await scanFromURLAsync(imageUri, BARCODE_TYPES)).map((barcode) => barcode.data);
}
