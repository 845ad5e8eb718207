import { parseLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import { getMediaOwnerId } from "@tallyway/domain/media/mediaProtocol";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { getLinkCollection, isLinkWithdrawn } from "../links/linkStore";
import { findDocument, getCollection } from "../store/collections";
import { getManifestCollection, getReviewDate, removeFile, type Manifest } from "./manifests";
import { isMediaInUse } from "./mediaAccess";

const SWEEP_PAGE_SIZE = 500;
const SWEEP_CONCURRENCY = 25;

/**
 * A phone stores a report before it uploads the report's files, and links each file afterwards. So as long as
 * one of the owner's attachments has no key, any of the owner's uploads may be the file that it is waiting for.
 */
async function hasUnlinkedAttachment(context: ServerContext, ownerId: string): Promise<boolean> {
  if (!(await findDocument(context, "users", ownerId))) return false;
  const [attachments, failedReports] = await Promise.all([
    getCollection(context, "attachments")
      .where("user_id", "==", ownerId)
      .where("remote_key", "==", null)
      .limit(1)
      .get(),
    getCollection(context, "failedReports").where("user_id", "==", ownerId).get(),
  ]);
  const filedAttachments = failedReports.docs.flatMap((snapshot) => snapshot.data().report.attachments);
  return !attachments.empty || filedAttachments.some((attachment) => attachment.remote_key === null);
}

/** The conversation of a driver link holds the photos of an unfinished report for as long as the link works. */
async function isAwaitingFile(context: ServerContext, ownerId: string): Promise<boolean> {
  const linkId = parseLinkDriverId(ownerId);
  if (linkId === null) return hasUnlinkedAttachment(context, ownerId);
  const link = (await getLinkCollection(context).doc(linkId).get()).data();
  return link !== undefined && !isLinkWithdrawn(link, context.getNow());
}

async function reviewFile(context: ServerContext, snapshot: QueryDocumentSnapshot<Manifest>): Promise<void> {
  const { remote_key: remoteKey, mime } = snapshot.data();
  const setReviewDate = async (reviewDate: string | null): Promise<void> => {
    await snapshot.ref.update({ review_on: reviewDate }, { lastUpdateTime: snapshot.updateTime });
  };
  if (mime === null) return removeFile(context, snapshot);
  if (await isMediaInUse(context, remoteKey)) return setReviewDate(null);
  if (await isAwaitingFile(context, getMediaOwnerId(remoteKey))) return setReviewDate(getReviewDate(context));
  // The phone can have linked the file between the two checks above.
  return (await isMediaInUse(context, remoteKey)) ? setReviewDate(null) : removeFile(context, snapshot);
}

/** Removes abandoned uploads and files that no document holds. A file whose review fails waits for the next run. */
export async function sweepMedia(context: ServerContext): Promise<void> {
  const firstPage = getManifestCollection(context)
    .where("review_on", "<", getReviewDate(context, 0))
    .orderBy("review_on")
    .limit(SWEEP_PAGE_SIZE);
  let cursor: QueryDocumentSnapshot<Manifest> | undefined;
  do {
    const { docs } = await (cursor ? firstPage.startAfter(cursor) : firstPage).get();
    await pLimit(SWEEP_CONCURRENCY).map(docs, (snapshot) =>
      reviewFile(context, snapshot).catch((error: unknown) =>
        logError("Media review failed", { manifestId: snapshot.id, error: String(error) }),
      ),
    );
    cursor = docs[SWEEP_PAGE_SIZE - 1];
  } while (cursor);
}
