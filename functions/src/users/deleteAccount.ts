import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import { FirebaseAuthError } from "firebase-admin/auth";
import type { Query } from "firebase-admin/firestore";
import type { Caller } from "../calls/defineCallHandler";
import { getMessageCollection } from "../chat/chatChannels";
import type { ServerContext } from "../context";
import { scheduleMediaReview } from "../media/mediaFiles";
import { findDocument, getCollection } from "../store/collections";
import { setDriver } from "../transports/assignDriver";
import { changeTransport } from "../transports/changeTransport";
import { changeUserStatus } from "./changeUserStatus";
import { createUserError } from "./createUserError";

const MAX_LOGIN_AGE_SECONDS = 300;
const DELETE_PAGE_SIZE = 500;

async function deleteMatches(context: ServerContext, query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(DELETE_PAGE_SIZE).get();
    const batch = context.firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === DELETE_PAGE_SIZE);
}

async function unassignOpenTransports(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await getCollection(context, "transports")
    .where("driver_id", "==", userId)
    .where("is_open", "==", true)
    .get();
  for (const { id } of docs) {
    await changeTransport(context, id, (change) => {
      const { driver_id, is_open } = change.state.transport;
      if (driver_id === userId && is_open) setDriver(change, null, null, userId);
    });
  }
}

async function deleteSupportThread(context: ServerContext, userId: string): Promise<void> {
  const channelId = getSupportChannelId(userId);
  const messages = getMessageCollection(context, channelId);
  const remoteKeys = (await messages.get()).docs.flatMap((message) => message.data().remote_key ?? []);
  for (const remoteKey of remoteKeys) await scheduleMediaReview(context, remoteKey);
  await deleteMatches(context, messages);
  await getCollection(context, "chats").doc(channelId).delete();
}

/**
 * Deletes the caller's login, profile, positions and support thread. Reports, their files and the messages in a
 * transport's chat stay with the transport. The login goes last, so an interrupted deletion can be repeated.
 */
export async function deleteAccount(context: ServerContext, { uid, authTime }: Caller): Promise<void> {
  if (Date.parse(context.getNow()) / 1000 - authTime > MAX_LOGIN_AGE_SECONDS) {
    throw createUserError(
      "recent_login_required",
      `The last sign-in is older than ${MAX_LOGIN_AGE_SECONDS} s`,
    );
  }
  if (await findDocument(context, "users", uid)) {
    // Blocking first applies the last-dispatcher rule, and stops new positions and assignments.
    await changeUserStatus(context, uid, "blocked");
    await Promise.all([
      unassignOpenTransports(context, uid),
      deleteSupportThread(context, uid),
      deleteMatches(context, getCollection(context, "positionPings").where("user_id", "==", uid)),
      deleteMatches(context, getCollection(context, "latestPositions").where("user_id", "==", uid)),
      deleteMatches(context, context.firestore.collection("tripProgress").where("user_id", "==", uid)),
    ]);
    await getCollection(context, "users").doc(uid).delete();
  }
  try {
    await context.auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === "auth/user-not-found")) throw error;
  }
}
