import { postJson, type CallOptions, type Endpoint } from "./authorizedRequest";

export interface DocumentWrite {
  collectionName: string;
  id: string;
  fields: object;
}

/** `create` fails with `already-exists`, and `update` changes only the given fields of an existing document. */
export type WriteMode = "create" | "set" | "update";

function encodeValue(value: unknown): object {
  if (value === null) return { nullValue: null };
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encodeValue) } };
  if (typeof value === "object") return { mapValue: { fields: encodeFields(value) } };
  if (typeof value === "string") return { stringValue: value };
  if (typeof value === "boolean") return { booleanValue: value };
  return Number.isSafeInteger(value) ? { integerValue: String(value) } : { doubleValue: value };
}

function encodeFields(fields: object): object {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, encodeValue(value)]));
}

/**
 * Commits `writes` atomically through Firestore's REST API, under the same rules as the SDK. The SDK cannot abort
 * a commit, and until the commit ends it sends no other and delivers no snapshot.
 */
export async function commitWrites(
  endpoint: Endpoint & { projectId: string },
  mode: WriteMode,
  writes: readonly DocumentWrite[],
  options: CallOptions,
): Promise<void> {
  const rootPath = `projects/${endpoint.projectId}/databases/(default)/documents`;
  const body = {
    writes: writes.map(({ collectionName, id, fields }) => ({
      update: { name: `${rootPath}/${collectionName}/${id}`, fields: encodeFields(fields) },
      ...(mode !== "set" && { currentDocument: { exists: mode === "update" } }),
      ...(mode === "update" && { updateMask: { fieldPaths: Object.keys(fields) } }),
    })),
  };
  await postJson(endpoint, `v1/${rootPath}:commit`, body, options);
}
