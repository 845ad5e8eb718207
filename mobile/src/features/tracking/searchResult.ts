import type { Transport } from "@tallyway/domain/model/transports";
import type { WatchState } from "../../services/firebase/watch";

export type SearchResult =
  | { status: "loading" | "unavailable" }
  | { status: "single"; transport: Transport }
  /** With no `matches` the reference was not found; `similar` are the references that start with it. */
  | { status: "listed"; matches: Transport[]; similar: Transport[] };

/** Combines the exact and the prefix query. It reports "no match" only when the server answered both. */
export function getSearchResult(
  referenceKey: string,
  exact: WatchState<Transport[]>,
  prefixed: WatchState<Transport[]>,
): SearchResult {
  if (exact.status !== "ready") return { status: exact.status === "loading" ? "loading" : "unavailable" };
  const [transport] = exact.data;
  if (exact.data.length > 1) return { status: "listed", matches: exact.data, similar: [] };
  if (transport) return { status: "single", transport };

  if (prefixed.status !== "ready")
    return { status: prefixed.status === "loading" ? "loading" : "unavailable" };
  const similar = prefixed.data.filter(({ reference_key }) => reference_key.startsWith(referenceKey));
  const matches = prefixed.data.filter((candidate) => !similar.includes(candidate));
  if (matches.length === 0 && (exact.isFromCache || prefixed.isFromCache)) return { status: "unavailable" };
  return { status: "listed", matches, similar };
}
