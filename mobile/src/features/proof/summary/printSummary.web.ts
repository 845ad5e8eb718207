import type { MediaType } from "@tallyway/domain/model/reports";
import { domToBlob } from "modern-screenshot";
import { CAPTURE_COLORS } from "../../../theme/captureColors";

const A4_WIDTH_PIXELS = 794;
const MARGIN_PIXELS = 48;
const SCALE = 1.5;

/** Renders `html` to the object URL of a PNG. The iframe isolates the template's styles from the app's. */
export async function printSummary(html: string): Promise<{ uri: string; mime: MediaType }> {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, inert: true });
  frame.style.cssText = `position: fixed; right: 100%; top: 0; width: ${A4_WIDTH_PIXELS}px; border: 0`;
  try {
    await new Promise((resolve) => {
      frame.addEventListener("load", resolve);
      document.body.append(frame);
    });
    const page = frame.contentDocument;
    if (!page) throw new Error("The summary iframe has no contentDocument");
    page.documentElement.style.overflow = "hidden";
    page.body.style.padding = `${MARGIN_PIXELS}px`;
    const blob = await domToBlob(page.body, {
      type: "image/png",
      scale: SCALE,
      font: false,
      backgroundColor: CAPTURE_COLORS.paper,
      // The image uses the template's style sheet; copying each element's computed style is much slower.
      includeStyleProperties: [],
      onCreateForeignObjectSvg: (svg) => svg.append(...page.querySelectorAll("style")),
      style: { padding: page.body.style.padding },
    });
    return { uri: URL.createObjectURL(blob), mime: "image/png" };
  } finally {
    frame.remove();
  }
}
