/** Keeps only letters and digits of `reference`. The prefix rules out names that Windows reserves, such as CON. */
export function getReportFileName(reference: string, copyNumber = 1): string {
  const words = reference.normalize("NFC").match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${["tallyway", ...words].join("-")}${copyNumber > 1 ? ` (${copyNumber})` : ""}.pdf`;
}

/** Returns a function whose results are unique even on a file system that ignores letter case. */
export function createFileNameAllocator(): (reference: string) => string {
  const copyCounts = new Map<string, number>();
  return (reference) => {
    const key = getReportFileName(reference).toUpperCase();
    const copyNumber = (copyCounts.get(key) ?? 0) + 1;
    copyCounts.set(key, copyNumber);
    return getReportFileName(reference, copyNumber);
  };
}
