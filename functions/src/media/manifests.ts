import { LIMITS } from "@tallyway/domain/limits";
import type { MediaType } from "@tallyway/domain/model/reports";
import type { CollectionReference, DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getTypedCollection } from "../store/collections";
import { hashKey } from "../store/hashKey";
import { getBlobStore } from "./blobStore";

const DAY_MS = 86_400_000;

/** Describes one media file, or an upload in progress. */
export type Manifest = {
  remote_key: string;
  /** New for each upload, so that removing a file cannot delete the chunks of a later upload of the same bytes. */
  blob_id: string;
  size_bytes: number;
  received_chunks: number[];
  /** Detected from the bytes. Null until the file is complete and verified; only then can it be read. */
  mime: MediaType | null;
  /**
   * From this date the sweep removes the file unless it is in use; null once it was found in use.
   * A date, not a time, because a steadily rising indexed value limits a collection to 500 writes a second.
   */
  review_on: string | null;
};

export function getManifestCollection(context: ServerContext): CollectionReference<Manifest> {
  return getTypedCollection(context, "mediaManifests");
}

export function getManifestReference(context: ServerContext, remoteKey: string): DocumentReference<Manifest> {
  return getManifestCollection(context).doc(hashKey(remoteKey));
}

export function getReviewDate(
  context: ServerContext,
  dayCount: number = LIMITS.unreferencedMediaRetentionDays,
): string {
  return new Date(Date.parse(context.getNow()) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Removes a file. Fails with FAILED_PRECONDITION when its manifest changed after `snapshot` was read. */
export async function removeFile(
  context: ServerContext,
  snapshot: DocumentSnapshot<Manifest>,
): Promise<void> {
  const manifest = snapshot.data();
  if (!manifest) return;
  // The tombstone is an abandoned upload to the sweep, which therefore finishes an interrupted removal.
  const tombstone = getManifestCollection(context).doc(context.createId());
  await context.firestore
    .batch()
    .delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime })
    .create(tombstone, { ...manifest, mime: null, review_on: getReviewDate(context, 1) })
    .commit();
  await getBlobStore(context).removeBlob(manifest);
  await tombstone.delete();
}
