import type { MediaType } from "@tallyway/domain/model/reports";
import { printToFileAsync } from "expo-print";

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 40;

/** Renders `html` to a temporary PDF. */
export async function printSummary(html: string): Promise<{ uri: string; mime: MediaType }> {
  const { uri } = await printToFileAsync({
    html,
    ...A4_POINTS,
    // iOS reads `margins`; Android reads the template's `@page` rule.
    margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
    // Android would otherwise apply the phone's font scale to the document.
    textZoom: 100,
  });
  return { uri, mime: "application/pdf" };
}
