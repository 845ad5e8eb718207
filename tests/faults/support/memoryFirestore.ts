const WRITE_TYPES = ["create", "set", "update", "delete"];
const OPERATORS = {
  "==": (actual, operand) => actual === operand,
  "<=": (actual, operand) => actual !== null && actual <= operand,
  in: (actual, operand) => operand.includes(actual),
};

function compareValues(left, right) {
  if (left === right) return 0;
  return left === null || (right !== null && left < right) ? -1 : 1;
}

function createWriteBuffer() {
  const buffer = { writes: [] };
  for (const type of WRITE_TYPES) {
    buffer[type] = (reference, data, options) => {
      buffer.writes.push({ type, reference, data, options });
      return buffer;
    };
  }
  return buffer;
}

/**
 * The part of the Admin SDK's Firestore that the report, transport and webhook handlers use.
 * Every read and commit goes through `runOperation`, which can delay it or fail it.
 */
export function createMemoryFirestore(database, runOperation = async (operation) => operation()) {
  function readSnapshot(reference, state) {
    const stored = state.get(reference.collectionPath)?.get(reference.id);
    return {
      id: reference.id,
      ref: reference,
      exists: stored !== undefined,
      createTime: stored?.createTime,
      updateTime: stored?.updateTime,
      data: () => stored?.data,
      get: (field) => stored?.data[field],
    };
  }

  function createReference(collectionPath, id) {
    const reference = {
      id,
      collectionPath,
      path: `${collectionPath}/${id}`,
      readState: (state) => readSnapshot(reference, state),
      get: () => runOperation(() => readSnapshot(reference, database.state)),
    };
    for (const type of WRITE_TYPES)
      reference[type] = (data, options) =>
        runOperation(() => database.commitWrites([{ type, reference, data, options }])[0]);
    return reference;
  }

  function createQuery(path, filters = [], orders = [], maxCount = Infinity) {
    const compareEntries = ([leftId, left], [rightId, right]) =>
      orders.reduce(
        (result, [field, sign]) => result || sign * compareValues(left.data[field], right.data[field]),
        0,
      ) || compareValues(leftId, rightId);
    const readState = (state) => {
      const docs = [...(state.get(path) ?? [])]
        .filter(([, { data }]) =>
          filters.every(([field, operator, operand]) => OPERATORS[operator](data[field], operand)),
        )
        .sort(compareEntries)
        .slice(0, maxCount)
        .map(([id]) => readSnapshot(createReference(path, id), state));
      return { docs, size: docs.length, empty: docs.length === 0 };
    };
    return {
      readState,
      get: () => runOperation(() => readState(database.state)),
      doc: (id) => createReference(path, id),
      where: (...filter) => createQuery(path, [...filters, filter], orders, maxCount),
      orderBy: (field, direction) =>
        createQuery(path, filters, [...orders, [field, direction === "desc" ? -1 : 1]], maxCount),
      select: () => createQuery(path, filters, orders, maxCount),
      limit: (count) => createQuery(path, filters, orders, count),
    };
  }

  /** Reads one version, and runs again unless what it read is unchanged at its commit. */
  async function runTransaction(runAttempt, { readOnly = false } = {}) {
    const { state } = database;
    const sources = [];
    const transaction = Object.assign(createWriteBuffer(), {
      get: (source) => {
        sources.push(source);
        return runOperation(() => source.readState(state));
      },
    });
    const result = await runAttempt(transaction);
    if (readOnly) return result;
    const describeVersions = (version) =>
      sources
        .map((source) => source.readState(version))
        .flatMap((snapshot) => snapshot.docs ?? snapshot)
        .map(({ id, updateTime }) => `${id}@${updateTime?.valueOf()}`)
        .join();
    const writeResults = await runOperation(
      () =>
        describeVersions(state) === describeVersions(database.state) &&
        database.commitWrites(transaction.writes),
    );
    return writeResults ? result : runTransaction(runAttempt);
  }

  return {
    runTransaction,
    collection: (path) => createQuery(path),
    doc: (path) =>
      createReference(path.slice(0, path.lastIndexOf("/")), path.slice(path.lastIndexOf("/") + 1)),
    getAll: (...references) =>
      runOperation(() => references.map((reference) => readSnapshot(reference, database.state))),
    batch: () => {
      const buffer = createWriteBuffer();
      return Object.assign(buffer, {
        commit: () => runOperation(() => database.commitWrites(buffer.writes)),
      });
    },
  };
}
