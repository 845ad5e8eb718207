import ts from "typescript";

// A query is `{ collection, queryScope, filters: [field, operator][], orders: [field, direction][], summedFields }`.
// A name that cannot be read from the source is null.

const COLLECTION_FUNCTIONS = ["collection", "collectionGroup", "getCollection", "getTypedCollection"];
const AGGREGATE_FUNCTIONS = ["aggregate", "getAggregateFromServer"];
const INDEXED_CALLS = ["query", "where", "orderBy", ...AGGREGATE_FUNCTIONS];
const UNKNOWN_QUERY = {
  collection: null,
  queryScope: "COLLECTION",
  filters: [],
  orders: [],
  summedFields: [],
};

/** Resolves relative imports only, which is enough to follow a collection's getter and takes well under a second. */
function createProgram(sourcesByPath) {
  const options = { noLib: true, types: [], jsx: ts.JsxEmit.Preserve };
  const readFile = (fileName) => sourcesByPath[fileName.slice(1)];
  return ts.createProgram(
    Object.keys(sourcesByPath).map((path) => `/${path}`),
    options,
    {
      ...ts.createCompilerHost(options),
      readFile,
      fileExists: (fileName) => readFile(fileName) !== undefined,
      directoryExists: () => true,
      getSourceFile: (fileName, version) => ts.createSourceFile(fileName, readFile(fileName), version, true),
    },
  );
}

function getCallName(node) {
  return ts.isCallExpression(node) ? (node.expression.name ?? node.expression).text : undefined;
}

function listNodes(root, isMatch) {
  const nodes = isMatch(root) ? [root] : [];
  root.forEachChild((child) => void nodes.push(...listNodes(child, isMatch)));
  return nodes;
}

/** Returns the outermost call of the method chain or `query(…)` that `call` is part of. */
function findQueryRoot(call) {
  const { parent } = call;
  if (ts.isPropertyAccessExpression(parent) && ts.isCallExpression(parent.parent))
    return findQueryRoot(parent.parent);
  return ["query", ...AGGREGATE_FUNCTIONS].includes(getCallName(parent)) ? findQueryRoot(parent) : call;
}

/** Returns each filtered, ordered or aggregated Firestore query in `sourcesByPath`, with its `path` and `line`. */
export function extractQueries(sourcesByPath) {
  const program = createProgram(sourcesByPath);
  const checker = program.getTypeChecker();

  function findDeclaration(identifier) {
    const symbol = checker.getSymbolAtLocation(identifier);
    return (symbol?.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol)
      ?.valueDeclaration;
  }

  function listStringValues(node) {
    if (ts.isTemplateExpression(node))
      return [node.templateSpans.at(-1).literal.text.match(/\/(\w+)$/)?.[1] ?? null];
    const type = checker.getTypeAtLocation(node);
    return (type.isUnion() ? type.types : [type]).map((member) =>
      member.isStringLiteral() ? member.value : null,
    );
  }

  function applyConstraint(queries, node) {
    const appendEach = (key, items) =>
      queries.flatMap((query) => items.map((item) => ({ ...query, [key]: [...query[key], item] })));
    const name = getCallName(node);
    if (name === "where" || name === "orderBy") {
      const [field, qualifier] = node.arguments;
      if (getCallName(field) === "documentId") return queries;
      const qualifiers = qualifier ? listStringValues(qualifier) : ["asc"];
      const pairs = listStringValues(field).flatMap((fieldPath) =>
        qualifiers.map((value) => [fieldPath, value]),
      );
      return appendEach(name === "where" ? "filters" : "orders", pairs);
    }
    if (AGGREGATE_FUNCTIONS.includes(name)) {
      const specification = node.arguments.at(-1);
      const sums = listNodes(specification, (child) => ["sum", "average"].includes(getCallName(child)));
      const summedFields = ts.isObjectLiteralExpression(specification)
        ? sums.flatMap((sum) => listStringValues(sum.arguments[0]))
        : [null];
      return queries.map((query) => ({ ...query, summedFields }));
    }
    const isIndexNeutral =
      /^(limit|start(At|After)|end(At|Before))$/.test(name) ||
      (name && ts.isPropertyAccessExpression(node.expression));
    return isIndexNeutral && name !== "limitToLast" ? queries : appendEach("filters", [[null, null]]);
  }

  function resolveVariable(identifier) {
    const declaration = findDeclaration(identifier);
    if (!declaration?.initializer) return [UNKNOWN_QUERY];
    // Each earlier `variable = variable.where(…)` may or may not have run.
    const isEarlierAssignment = (node) =>
      node.operatorToken?.kind === ts.SyntaxKind.EqualsToken &&
      node.end <= identifier.pos &&
      findDeclaration(node.left) === declaration;
    const assignments = listNodes(identifier.getSourceFile(), isEarlierAssignment);
    return [declaration.initializer, ...assignments.map(({ right }) => right)].flatMap(resolveQueries);
  }

  function resolveQueries(node) {
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node)) return resolveQueries(node.expression);
    if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(resolveQueries);
    if (ts.isIdentifier(node)) return resolveVariable(node);
    const name = getCallName(node);
    if (name === undefined) return [UNKNOWN_QUERY];
    if (COLLECTION_FUNCTIONS.includes(name)) {
      const queryScope = name === "collectionGroup" ? "COLLECTION_GROUP" : "COLLECTION";
      return listStringValues(node.arguments.at(-1)).map((collection) => ({
        ...UNKNOWN_QUERY,
        collection,
        queryScope,
      }));
    }
    if (ts.isPropertyAccessExpression(node.expression))
      return applyConstraint(resolveQueries(node.expression.expression), node);
    if (name === "query")
      return node.arguments.slice(1).reduce(applyConstraint, resolveQueries(node.arguments[0]));
    if (AGGREGATE_FUNCTIONS.includes(name)) return applyConstraint(resolveQueries(node.arguments[0]), node);
    const body = findDeclaration(node.expression)?.body;
    return body
      ? listNodes(body, ts.isReturnStatement).flatMap(({ expression }) => resolveQueries(expression))
      : [UNKNOWN_QUERY];
  }

  return program.getSourceFiles().flatMap((file) => {
    const roots = new Set(
      listNodes(file, (node) => INDEXED_CALLS.includes(getCallName(node))).map(findQueryRoot),
    );
    return [...roots].flatMap((root) =>
      resolveQueries(root)
        .filter(
          ({ filters, orders, summedFields }) => filters.length + orders.length + summedFields.length > 0,
        )
        .map((query) => ({
          ...query,
          path: file.fileName.slice(1),
          line: file.getLineAndCharacterOfPosition(root.getStart()).line + 1,
        })),
    );
  });
}

export function isResolvedQuery({ collection, filters, orders, summedFields }) {
  return ![collection, filters, orders, summedFields].flat(2).includes(null);
}
