export interface Omission {
  reference: string;
  reason: "unavailable" | "failed" | "archive_full";
}

export interface ExportOptions {
  signal: AbortSignal;
  /** Receives the number of transports processed so far. */
  onProgress: (doneCount: number) => void;
}

export interface ExportContent {
  bytes: Uint8Array<ArrayBuffer>;
  /** The transports that the file lacks. The file lists them too. */
  omissions: Omission[];
}

export class ExportLimitError extends Error {
  constructor(
    readonly subject: "transports" | "stops",
    readonly maxCount: number,
  ) {
    super(`The export has more than ${maxCount} ${subject}`);
  }
}
