/** The operations that a mutant adds to an `allow` statement. */
const WIDER_OPERATIONS = {
  read: "read, write",
  get: "get, write",
  list: "list, write",
  create: "create, update",
};

/** Blanks comments and the contents of strings, keeping every offset. */
function maskSource(source) {
  return source.replace(/'[^']*'|\/\/.*/g, (text) => (text.startsWith("'") ? "'" : " ").repeat(text.length));
}

/** Splits a range at the logical and conditional operators outside brackets. */
function splitOperands(maskedSource, { start, end }) {
  const ranges = [];
  let depth = 0;
  let operandStart = start;
  for (const { 0: token, index } of maskedSource.slice(start, end).matchAll(/&&|\|\||[?:()[\]]/g)) {
    if ("([".includes(token)) depth += 1;
    else if (")]".includes(token)) depth -= 1;
    else if (depth === 0) {
      ranges.push({ start: operandStart, end: start + index });
      operandStart = start + index + token.length;
    }
  }
  return [...ranges, { start: operandStart, end }];
}

/** Returns the ranges of the conditions that hold no further logical operator. */
function listConditions(maskedSource, range) {
  return splitOperands(maskedSource, range).flatMap((operand) => {
    const text = maskedSource.slice(operand.start, operand.end);
    const start = operand.end - text.trimStart().length;
    const end = operand.start + text.trimEnd().length;
    const isGroup = maskedSource[start] === "(" && maskedSource[end - 1] === ")";
    return isGroup ? listConditions(maskedSource, { start: start + 1, end: end - 1 }) : [{ start, end }];
  });
}

/** Returns the collection of the innermost `match` block around `offset`; null for a shared function. */
function findCollectionName(maskedSource, offset) {
  const blocks = [];
  for (const [token, name] of maskedSource.slice(0, offset).matchAll(/match \/(\w+)\S* \{|[{}]/g)) {
    if (token === "}") blocks.pop();
    else blocks.push(name);
  }
  return blocks.findLast((name) => name && name !== "databases") ?? null;
}

/** Returns the document fields that callers pass to the function around `offset`. */
function listArgumentFields(maskedSource, offset) {
  const functionName = maskedSource.slice(0, offset).match(/function (\w+)[^}]*$/)?.[1];
  const calls = maskedSource.matchAll(/(\w+)\(data\.(\w+)/g);
  return [...calls].filter(([, name]) => name === functionName).map(([, , field]) => field);
}

/**
 * Returns one mutant of the rules per condition, replaced with `true`, and one per `allow` statement, widened to
 * more operations. Functions named `get…` return data, not a condition.
 */
export function listMutants(source) {
  const maskedSource = maskSource(source);
  const expressions = maskedSource.matchAll(/(?:: if|function (?!get)\w+\([^}]*?\breturn)\s([^;]+);/dg);
  const conditionEdits = [...expressions]
    .flatMap(({ indices: [, [start, end]] }) => listConditions(maskedSource, { start, end }))
    .map((range) => ({ ...range, replacement: "true" }));
  const operationEdits = [...maskedSource.matchAll(/allow (read|get|list|create):/dg)].map(
    ({ 1: operation, indices: [, [start, end]] }) => ({
      start,
      end,
      replacement: WIDER_OPERATIONS[operation],
    }),
  );
  return [...conditionEdits, ...operationEdits]
    .sort((left, right) => left.start - right.start)
    .map(({ start, end, replacement }) => ({
      lineNumber: source.slice(0, start).split("\n").length,
      collectionName: findCollectionName(maskedSource, start),
      argumentFields: listArgumentFields(maskedSource, start),
      original: source.slice(start, end),
      replacement,
      rules: source.slice(0, start) + replacement + source.slice(end),
    }));
}
