import type { UserDataPage, UserDataSection } from "@tallyway/domain/callables/users";
import { FieldPath, Timestamp, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import type { ServerContext } from "../context";
import { createMediaUrl } from "../media/mediaUrls";
import { findDocument } from "../store/collections";

const PAGE_SIZE = 1000;
const FILE_URL_TTL_SECONDS = 24 * 3600;

function buildRecord(snapshot: QueryDocumentSnapshot): Record<string, unknown> {
  const entries = Object.entries<unknown>(snapshot.data()).map(
    ([field, value]) => [field, value instanceof Timestamp ? value.toDate().toISOString() : value] as const,
  );
  return { path: snapshot.ref.path, ...Object.fromEntries(entries) };
}

/** A failed report holds its files in `remote_keys`; every other document holds at most one, in `remote_key`. */
function addFileUrls(context: ServerContext, record: Record<string, unknown>): Record<string, unknown> {
  const createUrl = (remoteKey: string): string => createMediaUrl(context, remoteKey, FILE_URL_TTL_SECONDS);
  if (Array.isArray(record.remote_keys)) return { ...record, file_urls: record.remote_keys.map(createUrl) };
  return typeof record.remote_key === "string"
    ? { ...record, file_url: createUrl(record.remote_key) }
    : record;
}

/** Returns one page of the documents that `userId` wrote. As everywhere, only an active user gets file URLs. */
export async function exportUserData(
  context: ServerContext,
  userId: string,
  section: UserDataSection,
  cursor: string | null,
): Promise<UserDataPage> {
  const user = await findDocument(context, "users", userId);
  if (section === "profile") return { records: user ? [user] : [], next_cursor: null };
  const isMessageSection = section === "messages";
  if (cursor !== null && cursor.includes("/") !== isMessageSection)
    throw new HttpsError("invalid-argument", `cursor ${cursor} does not belong to section ${section}`);

  const documents =
    section === "messages"
      ? context.firestore.collectionGroup(section)
      : context.firestore.collection(section);
  const firstPage = documents.where("user_id", "==", userId).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const { docs } = await (cursor === null ? firstPage : firstPage.startAfter(cursor)).get();
  const lastSnapshot = docs[PAGE_SIZE - 1];
  return {
    records: docs
      .map(buildRecord)
      .map((record) => (user?.status === "active" ? addFileUrls(context, record) : record)),
    next_cursor: (isMessageSection ? lastSnapshot?.ref.path : lastSnapshot?.id) ?? null,
  };
}
