import type { Attachment } from "@tallyway/domain/model/reports";
import type { TimelineEntry } from "@tallyway/domain/transports/timeline";
import type { Content } from "pdfmake/interfaces";
import { listEntryFiles } from "../reportFiles";
import { formatEntryTime, getEntryHeading } from "./describeEntry";
import { buildText, joinParts } from "./elements";
import type { ReportModel } from "./reportModel";
import { CONTENT_WIDTH, GAP, TONES } from "./theme";

const COLUMN_COUNT = 3;
const TILE_SIZE = (CONTENT_WIDTH - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;

export interface GalleryItem {
  attachment: Attachment;
  title: string;
  time: string;
}

/** Returns the image fitted into `[width, height]`, or the reason why the report lacks it. */
export function buildImage(
  { t, images }: ReportModel,
  attachment: Attachment | undefined,
  fit: [number, number],
): Content {
  const image = (attachment && images.get(attachment.id)) ?? { omission: "not_uploaded" };
  return "jpeg" in image
    ? { image: `data:image/jpeg;base64,${image.jpeg.toString("base64")}`, fit }
    : buildText(t(`omission.${image.omission}`), "strong", { color: TONES.warning.color });
}

export function listGalleryItems(report: ReportModel, entry: TimelineEntry): GalleryItem[] {
  return listEntryFiles(entry).map((attachment, index) => ({
    attachment,
    title: joinParts([
      report.t(attachment.kind === "photo" ? "file.photo" : "file.document", { number: index + 1 }),
      getEntryHeading(report, entry),
    ]),
    time: formatEntryTime(report, entry, attachment.created_at),
  }));
}

export function buildGalleryRows(report: ReportModel, items: GalleryItem[]): Content[] {
  return Array.from({ length: Math.ceil(items.length / COLUMN_COUNT) }, (_, rowIndex) => ({
    columns: items
      .slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
      .map(({ attachment, title, time }) => ({
        width: TILE_SIZE,
        stack: [
          buildImage(report, attachment, [TILE_SIZE, TILE_SIZE]),
          buildText(title, "caption", { marginTop: 3 }),
          buildText(time, "caption"),
        ],
      })),
    columnGap: GAP,
    marginTop: GAP,
    unbreakable: true,
  }));
}
