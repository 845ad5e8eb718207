import { isDeepStrictEqual } from "node:util";

const DEFAULT_FIELD_INDEXES = [
  { order: "ASCENDING" },
  { order: "DESCENDING" },
  { arrayConfig: "CONTAINS" },
].map((mode) => ({
  ...mode,
  queryScope: "COLLECTION",
}));
const MODE_BY_EQUALITY_OPERATOR = {
  "==": { order: "ASCENDING" },
  in: { order: "ASCENDING" },
  "array-contains": { arrayConfig: "CONTAINS" },
  "array-contains-any": { arrayConfig: "CONTAINS" },
};

function includesEqual(items, expectedItem) {
  return items.some((item) => isDeepStrictEqual(item, expectedItem));
}

/** An index lists equality fields, then ordered fields, then other inequality fields, then summed fields. */
function listIndexFields({ filters = [], orders = [], summedFields = [] }) {
  const equalityFields = filters
    .filter(([, operator]) => operator in MODE_BY_EQUALITY_OPERATOR)
    .map(([fieldPath, operator]) => ({ fieldPath, ...MODE_BY_EQUALITY_OPERATOR[operator] }));
  const directions = new Map(orders);
  const inequalityFields = filters
    .filter(([, operator]) => !(operator in MODE_BY_EQUALITY_OPERATOR))
    .map(([fieldPath]) => fieldPath);
  // A field without an explicit order takes the direction of the last ordered one.
  for (const fieldPath of [...inequalityFields.sort(), ...[...summedFields].sort()]) {
    if (!directions.has(fieldPath)) directions.set(fieldPath, orders.at(-1)?.[1]);
  }
  const sortFields = [...directions].map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === "desc" ? "DESCENDING" : "ASCENDING",
  }));
  return { equalityFields, sortFields };
}

function findMissingFieldIndexes(fields, collectionGroup, queryScope, fieldOverrides) {
  const findOverride = (fieldPath) =>
    fieldOverrides.find(
      (override) => override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
    );
  return fields.flatMap(({ fieldPath, ...mode }) => {
    const indexes = (findOverride(fieldPath) ?? findOverride("*"))?.indexes ?? DEFAULT_FIELD_INDEXES;
    const index = { ...mode, queryScope };
    return includesEqual(indexes, index)
      ? []
      : [{ collectionGroup, fieldPath, indexes: [...indexes, index] }];
  });
}

/**
 * Returns the entries that `config`, the content of firestore.indexes.json, lacks for `query`: `fieldOverrides`
 * (with `fieldPath`) or `indexes` (with `fields`). Firestore merges indexes that end in the same sort fields.
 */
export function findMissingIndexes(query, config) {
  const { collection: collectionGroup, queryScope = "COLLECTION" } = query;
  const { equalityFields, sortFields } = listIndexFields(query);
  const fields = [...equalityFields, ...sortFields];
  if (sortFields.length === 0 || fields.length === 1)
    return findMissingFieldIndexes(fields, collectionGroup, queryScope, config.fieldOverrides);

  const usablePrefixes = config.indexes
    .filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .filter((index) => isDeepStrictEqual(index.fields.slice(-sortFields.length), sortFields))
    .map((index) => index.fields.slice(0, -sortFields.length))
    .filter((prefix) => prefix.every((field) => includesEqual(equalityFields, field)));
  const isCovered =
    usablePrefixes.length > 0 && equalityFields.every((field) => includesEqual(usablePrefixes.flat(), field));
  return isCovered ? [] : [{ collectionGroup, queryScope, fields }];
}
