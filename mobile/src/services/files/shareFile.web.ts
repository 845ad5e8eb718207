const OBJECT_URL_LIFETIME_MS = 60_000;

export async function shareFile(
  fileName: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}
