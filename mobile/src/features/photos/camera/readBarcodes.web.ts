import { decodeBarcodes } from "./zxingReader";

export async function readBarcodes(imageUri: string): Promise<string[]> {
  return decodeBarcodes(await (await fetch(imageUri)).blob());
}
