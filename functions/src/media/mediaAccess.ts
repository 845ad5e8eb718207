import { canViewTransport, isCarrierDispatcher } from "@tallyway/domain/access/visibility";
import { getMediaOwnerId } from "@tallyway/domain/media/mediaProtocol";
import type { UserProfile } from "@tallyway/domain/model/users";
import { canUseChannel } from "../chat/chatChannels";
import type { ServerContext } from "../context";
import { getCollection, requireDocument } from "../store/collections";

/** A kind of document that can hold a `remote_key`. Its audience is a transport, a channel or a carrier. */
interface HolderKind {
  listAudienceIds: (context: ServerContext, remoteKey: string) => Promise<string[]>;
  isInAudience: (context: ServerContext, user: UserProfile, audienceId: string) => boolean | Promise<boolean>;
}

const HOLDER_KINDS: HolderKind[] = [
  {
    listAudienceIds: async (context, remoteKey) => {
      const { docs } = await getCollection(context, "attachments").where("remote_key", "==", remoteKey).get();
      return docs.map((attachment) => attachment.data().transport_id);
    },
    isInAudience: async (context, user, transportId) => {
      const transport = await requireDocument(context, "transports", transportId);
      const principal = await requireDocument(context, "principals", transport.principal_id);
      return canViewTransport(user, transport, principal.licence_flags);
    },
  },
  {
    listAudienceIds: async (context, remoteKey) => {
      const { docs } = await context.firestore
        .collectionGroup("messages")
        .where("remote_key", "==", remoteKey)
        .get();
      return docs.flatMap((message) => message.ref.parent.parent?.id ?? []);
    },
    isInAudience: canUseChannel,
  },
  {
    listAudienceIds: async (context, remoteKey) => {
      const { docs } = await getCollection(context, "failedReports")
        .where("remote_keys", "array-contains", remoteKey)
        .get();
      return docs.map((failedReport) => failedReport.data().carrier_id);
    },
    isInAudience: (_context, user, carrierId) => isCarrierDispatcher(user, carrierId),
  },
];

/** True when the active `user` uploaded the file, or may see a document that holds its key. */
export async function canViewMedia(
  context: ServerContext,
  user: UserProfile,
  remoteKey: string,
): Promise<boolean> {
  if (getMediaOwnerId(remoteKey) === user.id) return true;
  for (const { listAudienceIds, isInAudience } of HOLDER_KINDS) {
    for (const audienceId of new Set(await listAudienceIds(context, remoteKey))) {
      if (await isInAudience(context, user, audienceId)) return true;
    }
  }
  return false;
}

export async function isMediaInUse(context: ServerContext, remoteKey: string): Promise<boolean> {
  for (const { listAudienceIds } of HOLDER_KINDS) {
    if ((await listAudienceIds(context, remoteKey)).length > 0) return true;
  }
  return false;
}
