import type { Line, Stop } from "../model/stops";
import { getGoodsKey } from "../reports/quantities";
import type { OrderLine, OrderStop } from "./normalizeStops";

interface Identifiable {
  external_id: string | null;
}

/**
 * Returns, for each of `incomingItems`, the stored item that it continues. Items match by `external_id`, where
 * a stored item without one also matches by its `id`; the remainder match by each of `predicates` in turn.
 */
function matchItems<Stored extends Identifiable & { id: string }, Incoming extends Identifiable>(
  storedItems: readonly Stored[],
  incomingItems: readonly Incoming[],
  predicates: ((stored: Stored, incoming: Incoming, incomingIndex: number) => boolean)[],
): (Stored | undefined)[] {
  const unmatchedItems = new Set(storedItems);
  const takeItem = (isMatch: (stored: Stored) => boolean): Stored | undefined => {
    const item = [...unmatchedItems].find(isMatch);
    if (item) unmatchedItems.delete(item);
    return item;
  };
  const matches = incomingItems.map((incoming) =>
    takeItem((stored) => (stored.external_id ?? stored.id) === incoming.external_id),
  );
  for (const isMatch of predicates) {
    incomingItems.forEach((incoming, index) => {
      matches[index] ??= takeItem(
        (stored) =>
          (stored.external_id === null || incoming.external_id === null) && isMatch(stored, incoming, index),
      );
    });
  }
  return matches;
}

export function normalizeAddress(address: string): string {
  return address
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s,.;]+/g, " ")
    .trim();
}

/** Matches by `external_id`, then by kind and address, then by index for a corrected address. */
export function matchStops(
  storedStops: readonly Stop[],
  orderStops: readonly OrderStop[],
): (Stop | undefined)[] {
  const locationKeys = new Map<Stop | OrderStop, string>(
    [...storedStops, ...orderStops].map((stop) => [stop, `${stop.kind}:${normalizeAddress(stop.address)}`]),
  );
  const isSameLocation = (stored: Stop, incoming: OrderStop): boolean =>
    locationKeys.get(stored) === locationKeys.get(incoming);
  return matchItems(storedStops, orderStops, [
    (stored, incoming) =>
      isSameLocation(stored, incoming) &&
      stored.company_name === incoming.company_name &&
      stored.customer_reference === incoming.customer_reference,
    isSameLocation,
    // Progress must not move to another address, unless the stop came from a scan without one.
    (stored, incoming, index) =>
      stored === storedStops[index] &&
      stored.kind === incoming.kind &&
      (stored.status === "open" || stored.address === ""),
  ]);
}

/** Matches by `external_id`, then by goods and unit, then by index for a corrected description. */
export function matchLines(
  storedLines: readonly Line[],
  orderLines: readonly OrderLine[],
): (Line | undefined)[] {
  const isSameGoods = (stored: Line, incoming: OrderLine): boolean =>
    getGoodsKey(stored) === getGoodsKey(incoming);
  return matchItems(storedLines, orderLines, [
    (stored, incoming) => stored.ordered_qty === incoming.ordered_qty && isSameGoods(stored, incoming),
    isSameGoods,
    (stored, incoming, index) =>
      stored === storedLines[index] && stored.unit === incoming.unit && stored.actual_qty === null,
  ]);
}
