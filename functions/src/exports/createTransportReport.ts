import type { Principal } from "@tallyway/domain/model/companies";
import type { Language } from "@tallyway/domain/model/languages";
import type { Transport } from "@tallyway/domain/model/transports";
import { buildTimeline } from "@tallyway/domain/transports/timeline";
import type { ServerContext } from "../context";
import { loadReportImages } from "./loadReportImages";
import { buildDocument } from "./pdf/buildDocument";
import { renderPdf } from "./pdf/renderPdf";
import { readAcceptedBundle } from "./readAcceptedBundle";
import { listFilesByPriority } from "./reportFiles";
import { createReportTexts } from "./reportTexts";

/** Returns the transport report as a PDF. The caller has checked the reader's access. */
export async function createTransportReport(
  context: ServerContext,
  transport: Transport,
  principal: Principal,
  language: Language,
): Promise<Uint8Array<ArrayBuffer>> {
  const bundle = await readAcceptedBundle(context, transport);
  const timeline = buildTimeline(bundle);
  const images = await loadReportImages(context, listFilesByPriority(bundle, timeline));
  return renderPdf(
    buildDocument({
      ...createReportTexts(language),
      language,
      principal,
      bundle,
      timeline,
      images,
      now: context.getNow(),
    }),
  );
}
