type FileErrorCode = "unreadable_image" | "not_pdf" | "pdf_too_large";

/** A file that cannot be attached. `code` selects the message that the user sees. */
export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    options?: ErrorOptions,
  ) {
    super(`File refused with code ${code}`, options);
  }
}
