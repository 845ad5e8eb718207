import edifact from "edifact";
import { XMLParser } from "fast-xml-parser";
import { readFixture } from "./readFixture";

function convertNodes(nodes) {
  return nodes.map(({ ":@": attributes, ...content }) => {
    const [[kind, children]] = Object.entries(content);
    return { ...attributes, kind, children: convertNodes(children) };
  });
}

function readDefinitions(file) {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: "",
    ignoreDeclaration: true,
    processEntities: false,
  });
  return convertNodes(parser.parse(readFixture(`edifact/${file}`)))[0].children.filter(
    ({ kind }) => kind !== "defaults",
  );
}

const SEGMENT_DEFINITIONS = readDefinitions("d96a-segments.xml");
const CODE_LISTS = JSON.parse(readFixture("edifact/d96a-codes.json"));

/** Parses with the `edifact` package, which shares no code with the product. */
export function parseInterchange(text) {
  const segments = [];
  const parser = new edifact.Parser();
  parser.encoding("UNOC");
  parser.on("opensegment", (tag) => segments.push({ tag, elements: [] }));
  parser.on("element", () => segments.at(-1).elements.push([]));
  parser.on("component", (value) => segments.at(-1).elements.at(-1).push(value));
  parser.write(text);
  parser.end();
  return segments;
}

/** Removes the tags that `definitions` match from the start of `tags`, and returns the missing mandatory parts. */
function consumeTags(tags, definitions) {
  return definitions.flatMap(({ id, kind, children, required, maxrepeat }) => {
    const violations = [];
    const firstTag = kind === "group" ? children[0].id : id;
    if (required && tags[0] !== firstTag) violations.push(`${id} is missing`);
    for (let count = 0; count < Number(maxrepeat) && tags[0] === firstTag; count++) {
      if (kind === "group") violations.push(...consumeTags(tags, children));
      else tags.shift();
    }
    return violations;
  });
}

function listElementViolations(definition, values = []) {
  if (values.every((value) => value === ""))
    return definition.required ? [`${definition.id} is missing`] : [];
  const components = definition.children.length > 0 ? definition.children : [definition];
  if (values.length > components.length) return [`${definition.id} has too many components`];
  return components.flatMap(({ id, required, maxlength }, index) => {
    const value = values[index] ?? "";
    if (value === "") return required ? `${id} is missing` : [];
    if (value.length > Number(maxlength)) return `${id} is longer than ${maxlength}`;
    return CODE_LISTS[id] && !CODE_LISTS[id][value] ? `${value} is not in code list ${id}` : [];
  });
}

/** Checks the segments from UNH to UNT against the D.96A message structure, segment definitions and code lists. */
export function listViolations(messageType, segments) {
  const tags = segments.map((segment) => segment.tag);
  const structureViolations = consumeTags(tags, readDefinitions(`d96a-${messageType}.xml`));
  const elementViolations = segments.slice(1, -1).flatMap(({ tag, elements }) => {
    const { children } = SEGMENT_DEFINITIONS.find(({ id }) => id === tag);
    if (elements.length > children.length) return `${tag} has too many elements`;
    return children.flatMap((definition, index) => listElementViolations(definition, elements[index]));
  });
  return [...structureViolations, ...tags.map((tag) => `${tag} is out of order`), ...elementViolations];
}
