import type { Attachment } from "@tallyway/domain/model/reports";
import type { TFunction } from "i18next";

/** An attachment, a file of a draft or a chat image. */
export interface ViewableFile extends Partial<
  Pick<Attachment, "kind" | "is_summary" | "local_uri" | "remote_key">
> {
  mime: string;
}

export function isPdf(file: ViewableFile): boolean {
  return file.mime === "application/pdf";
}

function getCategory(file: ViewableFile): Attachment["kind"] | "summary" {
  return file.is_summary ? "summary" : (file.kind ?? (isPdf(file) ? "document" : "photo"));
}

/** Returns a name such as "Photo 2", numbered among the `files` of the same category. */
export function getFileLabel(
  file: ViewableFile,
  files: readonly ViewableFile[],
  t: TFunction<"photos">,
): string {
  const category = getCategory(file);
  const number = files.filter((other) => getCategory(other) === category).indexOf(file) + 1;
  return t(`fileLabel.${category}`, { number });
}
