import { isDeepStrictEqual } from "node:util";
import { FieldValue, GrpcStatus, Timestamp } from "firebase-admin/firestore";

function isPlainObject(value) {
  return value?.constructor === Object;
}

/** Returns a frozen copy of `value`, which readers can share. Like the Admin SDK it refuses `undefined`. */
function copyValue(value, commitTime) {
  if (value === undefined) throw new TypeError("Cannot use undefined as a Firestore value");
  if (typeof value !== "object" || value === null) return value;
  if (Array.isArray(value)) return Object.freeze(value.map((item) => copyValue(item, commitTime)));
  if (value instanceof FieldValue) {
    if (value.isEqual(FieldValue.serverTimestamp())) return commitTime;
    throw new TypeError(`MemoryDatabase does not implement ${value.methodName}`);
  }
  if (!isPlainObject(value)) return value;
  const copy = { ...value };
  for (const key in value) {
    const item = value[key];
    if (item === undefined || (typeof item === "object" && item !== null))
      copy[key] = copyValue(item, commitTime);
  }
  return Object.freeze(copy);
}

function setField(data, [key, ...path], value) {
  return { ...data, [key]: path.length === 0 ? value : setField(data?.[key], path, value) };
}

function mergeValues(stored, value) {
  if (!isPlainObject(stored) || !isPlainObject(value)) return value;
  const entries = Object.entries(value).map(([key, item]) => [key, mergeValues(stored[key], item)]);
  return { ...stored, ...Object.fromEntries(entries) };
}

export function createStatusError(statusName, path) {
  return Object.assign(new Error(`${statusName}: ${path}`), { code: GrpcStatus[statusName] });
}

function applyWrite(stored, { type, reference: { path }, data, options }, commitTime) {
  if (type === "create" && stored) throw createStatusError("ALREADY_EXISTS", path);
  if (options?.lastUpdateTime && !stored?.updateTime.isEqual(options.lastUpdateTime))
    throw createStatusError("FAILED_PRECONDITION", path);
  if (type === "update" && !stored) throw createStatusError("NOT_FOUND", path);
  if (type === "delete") return undefined;
  const fields = copyValue(data, commitTime);
  if (type !== "update") return options?.merge ? mergeValues(stored?.data, fields) : fields;
  if (!Object.keys(fields).some((key) => key.includes("."))) return { ...stored.data, ...fields };
  return Object.entries(fields).reduce(
    (next, [key, value]) => setField(next, key.split("."), value),
    stored.data,
  );
}

/** Documents with create and update times, changed by atomic commits. Each `state` is an immutable version. */
export class MemoryDatabase {
  /** Collection path to document id to `{ data, createTime, updateTime }`. */
  state = new Map();
  commitCount = 0;

  readData(collectionPath, id) {
    return this.state.get(collectionPath)?.get(id)?.data;
  }

  commitWrites(writes) {
    const commitTime = new Timestamp(Math.floor(Date.now() / 1000), ++this.commitCount * 1000);
    const state = new Map(this.state);
    for (const write of writes) {
      const { collectionPath, id } = write.reference;
      if (state.get(collectionPath) === this.state.get(collectionPath))
        state.set(collectionPath, new Map(state.get(collectionPath)));
      const documents = state.get(collectionPath);
      const stored = documents.get(id);
      const data = applyWrite(stored, write, commitTime);
      if (!data) documents.delete(id);
      // Firestore keeps the update time of a write that changes nothing.
      else if (!isDeepStrictEqual(data, stored?.data))
        documents.set(id, { data, createTime: stored?.createTime ?? commitTime, updateTime: commitTime });
    }
    this.state = state;
    return writes.map(({ reference }) => ({
      writeTime: state.get(reference.collectionPath).get(reference.id)?.updateTime ?? commitTime,
    }));
  }
}
