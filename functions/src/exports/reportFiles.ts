import type { Attachment } from "@tallyway/domain/model/reports";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { TimelineEntry } from "@tallyway/domain/transports/timeline";

/** `signature_file_id` is client input, so it is resolved only among the attachments of the proof itself. */
export function findSignature(entry: TimelineEntry): Attachment | undefined {
  if (entry.kind !== "proof") return undefined;
  return entry.attachments.find(
    ({ id, kind }) => kind === "signature" && id === entry.document.signature_file_id,
  );
}

/** Lists the photos and documents of `entry`. A proof's generated summary would only repeat the report. */
export function listEntryFiles({ attachments }: TimelineEntry): Attachment[] {
  return attachments.filter(({ kind, is_summary }) => kind !== "signature" && !is_summary);
}

export function listScanPages({ attachments }: TransportBundle): Attachment[] {
  return attachments
    .filter(({ kind }) => kind === "scan")
    .sort((left, right) => left.created_at.localeCompare(right.created_at) || left.seq - right.seq);
}

/** Lists the files that the report shows, starting with those that a claim needs most. */
export function listFilesByPriority(bundle: TransportBundle, timeline: TimelineEntry[]): Attachment[] {
  return [
    ...timeline.flatMap((entry) => findSignature(entry) ?? []),
    ...(["incident", "proof", "event"] as const).flatMap((kind) =>
      timeline.filter((entry) => entry.kind === kind).flatMap(listEntryFiles),
    ),
    ...listScanPages(bundle),
  ];
}
