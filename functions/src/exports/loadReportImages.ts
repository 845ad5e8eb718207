import { LIMITS } from "@tallyway/domain/limits";
import type { Attachment } from "@tallyway/domain/model/reports";
import type { ServerContext } from "../context";
import { readMedia } from "../media/mediaFiles";

const BATCH_SIZE = 4;
const JPEG_QUALITY = 75;
const MAX_INPUT_PIXELS = 50_000_000;
const SIGNATURE_EDGE_PIXELS = 500;
const MIN_PHOTO_EDGE_PIXELS = 600;
/** Photos beyond this count share the same total pixel area. */
const FULL_SIZE_PHOTO_COUNT = 30;

export type OmissionReason = "not_uploaded" | "unreadable" | "pdf" | "size_limit";
export type ReportImage = { jpeg: Buffer } | { omission: OmissionReason };

/** Re-encodes the file, which bounds its size and keeps malformed input from the PDF library. */
async function loadImage(
  context: ServerContext,
  { remote_key: remoteKey }: Attachment,
  edgePixels: number,
): Promise<ReportImage> {
  const file = remoteKey === null ? null : await readMedia(context, remoteKey);
  if (!file) return { omission: "not_uploaded" };
  if (file.mime === "application/pdf") return { omission: "pdf" };
  const { default: sharp } = await import("sharp");
  try {
    const jpeg = await sharp(file.bytes, {
      autoOrient: true,
      failOn: "error",
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    return { jpeg };
  } catch {
    return { omission: "unreadable" };
  }
}

/** Returns an entry for the id of each of `attachments`. Once a limit is reached, the later ones are omitted. */
export async function loadReportImages(
  context: ServerContext,
  attachments: Attachment[],
  maxTotalBytes: number = LIMITS.maxPdfImageBytes,
): Promise<Map<string, ReportImage>> {
  const images = new Map<string, ReportImage>(attachments.map(({ id }) => [id, { omission: "size_limit" }]));
  const candidates = attachments.slice(0, LIMITS.maxImagesPerPdf);
  const photoCount = candidates.filter(({ kind }) => kind !== "signature").length;
  const photoScale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount));
  const photoEdgePixels = Math.max(MIN_PHOTO_EDGE_PIXELS, Math.round(LIMITS.maxPhotoEdgePixels * photoScale));

  let totalBytes = 0;
  for (let index = 0; index < candidates.length; index += BATCH_SIZE) {
    const batch = await Promise.all(
      candidates.slice(index, index + BATCH_SIZE).map(async (attachment) => {
        const edgePixels = attachment.kind === "signature" ? SIGNATURE_EDGE_PIXELS : photoEdgePixels;
        return { id: attachment.id, image: await loadImage(context, attachment, edgePixels) };
      }),
    );
    for (const { id, image } of batch) {
      totalBytes += "jpeg" in image ? image.jpeg.length : 0;
      if (totalBytes > maxTotalBytes) return images;
      images.set(id, image);
    }
  }
  return images;
}
