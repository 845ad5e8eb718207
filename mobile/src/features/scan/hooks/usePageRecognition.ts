import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import type { PageContent } from "@tallyway/domain/scan/rankReferenceCandidates";
import { useEffect, useMemo, useState } from "react";
import { resolveLocalFileUrl } from "../../../services/media/mediaAccess";
import { readBarcodes } from "../../photos/camera/readBarcodes";
import { loadTextRecognizer } from "../recognition/loadTextRecognizer";
import type { TextRecognizer } from "../recognition/textRecognizer";

export interface PageRecognition extends PageContent {
  /** Of text recognition. Barcodes are read independently. */
  status: "reading" | "done" | "unavailable";
}

/** Runs `readImage` on one page at a time. A result is undefined until it is read, and null after a failure. */
function usePageResults<Result>(
  pages: readonly ReportFile[],
  readImage: ((imageUri: string) => Promise<Result>) | undefined,
): (Result | null | undefined)[] {
  const [resultsByUri, setResultsByUri] = useState<Record<string, Result | null>>({});
  const nextUri = pages.find((page) => resultsByUri[page.local_uri] === undefined)?.local_uri;

  useEffect(() => {
    if (nextUri === undefined || !readImage) return;
    void resolveLocalFileUrl(nextUri)
      .then((imageUri) => (imageUri === null ? null : readImage(imageUri)))
      .catch(() => null)
      .then((result) => setResultsByUri((results) => ({ ...results, [nextUri]: result })));
  }, [nextUri, readImage]);

  return useMemo(() => pages.map((page) => resultsByUri[page.local_uri]), [pages, resultsByUri]);
}

/** Reads the text and barcodes of `pages`. The engine loads on mount, while the user aims the camera. */
export function usePageRecognition(pages: readonly ReportFile[]): PageRecognition {
  const [recognizer, setRecognizer] = useState<TextRecognizer | null>();
  useEffect(() => {
    const loadedRecognizer = loadTextRecognizer().catch(() => null);
    let isMounted = true;
    void loadedRecognizer.then((result) => isMounted && setRecognizer(result));
    return () => {
      isMounted = false;
      void loadedRecognizer.then((result) => result?.release?.());
    };
  }, []);

  const texts = usePageResults(pages, recognizer?.recognizeText);
  const barcodeLists = usePageResults(pages, readBarcodes);

  return useMemo(() => {
    const readingStatus = texts.includes(undefined) ? "reading" : "done";
    return {
      status: recognizer === null || texts.includes(null) ? "unavailable" : readingStatus,
      text: texts.join("\n"),
      barcodes: barcodeLists.flatMap((barcodes) => barcodes ?? []),
    };
  }, [recognizer, texts, barcodeLists]);
}
