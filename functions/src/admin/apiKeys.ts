import { randomBytes } from "node:crypto";
import type { CollectionReference } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { createNotFoundError, getTypedCollection, requireDocument } from "../store/collections";
import { hashKey } from "../store/hashKey";

/** Stored at `apiKeys/{hash of the key}`. The key has 256 random bits, so an unsalted hash is enough. */
export type ApiKey = {
  id: string;
  principal_id: string;
  label: string;
  created_at: string;
  revoked_at: string | null;
};

function getKeyCollection(context: ServerContext): CollectionReference<ApiKey> {
  return getTypedCollection(context, "apiKeys");
}

/** The returned `key` is not stored and cannot be shown again. */
export async function issueApiKey(
  context: ServerContext,
  principalId: string,
  options: { label?: string; id?: string; key?: string } = {},
): Promise<ApiKey & { key: string }> {
  await requireDocument(context, "principals", principalId);
  const {
    label = "",
    id = context.createId(),
    key = `tw_${randomBytes(32).toString("base64url")}`,
  } = options;
  const apiKey: ApiKey = {
    id,
    principal_id: principalId,
    label,
    created_at: context.getNow(),
    revoked_at: null,
  };
  await getKeyCollection(context).doc(hashKey(key)).create(apiKey);
  return { ...apiKey, key };
}

export async function findActiveApiKey(context: ServerContext, key: string): Promise<ApiKey | undefined> {
  const apiKey = (await getKeyCollection(context).doc(hashKey(key)).get()).data();
  return apiKey?.revoked_at === null ? apiKey : undefined;
}

export async function listApiKeys(context: ServerContext, principalId: string): Promise<ApiKey[]> {
  const { docs } = await getKeyCollection(context).where("principal_id", "==", principalId).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function revokeApiKey(context: ServerContext, keyId: string): Promise<ApiKey> {
  const [snapshot] = (await getKeyCollection(context).where("id", "==", keyId).get()).docs;
  if (!snapshot) throw createNotFoundError("apiKeys", keyId);
  const apiKey = { ...snapshot.data(), revoked_at: snapshot.data().revoked_at ?? context.getNow() };
  await snapshot.ref.set(apiKey);
  return apiKey;
}
