/** Reads the size and at most `byteCount` leading bytes of an object URL. */
export async function readFileHeader(
  uri: string,
  byteCount: number,
): Promise<{ sizeBytes: number; header: Uint8Array }> {
  const blob = await (await fetch(uri)).blob();
  return { sizeBytes: blob.size, header: new Uint8Array(await blob.slice(0, byteCount).arrayBuffer()) };
}

export function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function openPdf(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}
