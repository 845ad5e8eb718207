declare module "pdfmake/fonts/Roboto.js" {
  /** Absolute paths of the font files. */
  const fonts: { Roboto: Record<"normal" | "bold" | "italics" | "bolditalics", string> };
  export default fonts;
}
