import type { TDocumentDefinitions } from "pdfmake/interfaces";

/** Embeds pdfmake's Roboto, which covers the Latin, Greek and Cyrillic scripts. */
export async function renderPdf(definition: TDocumentDefinitions): Promise<Uint8Array<ArrayBuffer>> {
  const [{ default: pdfmake }, { default: fonts }] = await Promise.all([
    import("pdfmake"),
    import("pdfmake/fonts/Roboto.js"),
  ]);
  pdfmake.setFonts(fonts);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => Object.values(fonts.Roboto).includes(path));
  return new Uint8Array(await pdfmake.createPdf(definition).getBuffer());
}
