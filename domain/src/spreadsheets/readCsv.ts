import Papa from "papaparse";
import { countKnownHeaders } from "./columns";
import { ImportError } from "./importErrors";
import type { Cell } from "./sheet";

const DELIMITERS = [",", ";", "\t", "|"];
const PREVIEW_LENGTH = 20_000;

/** A title row or decimal commas break the parser's delimiter detection, so known headers take precedence. */
function findDelimiter(text: string): string | undefined {
  const headerCounts = DELIMITERS.map((delimiter) =>
    Math.max(
      0,
      ...Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), { delimiter }).data.map(countKnownHeaders),
    ),
  );
  const bestCount = Math.max(...headerCounts);
  return bestCount > 1 ? DELIMITERS[headerCounts.indexOf(bestCount)] : undefined;
}

export function readCsvRows(fileText: string): Cell[][] {
  const text = fileText.replace(/\r*\n|\r/g, "\n");
  const delimiter =
    findDelimiter(text) ?? Papa.parse(text, { preview: 20, skipEmptyLines: "greedy" }).meta.delimiter;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const quoteError = errors.find((error) => error.type === "Quotes");
  if (quoteError) throw new ImportError("unclosed_quote", (quoteError.row ?? 0) + 1);
  return data;
}
