export interface Page<Item> {
  items: Item[];
  /** The limit of each query behind `items`. */
  limit: number;
  hasMore: boolean;
}

/** Concatenates `results` up to the first that reached `limit`, since its remaining items precede the later ones. */
export function joinResults<Item>(results: readonly Item[][], limit: number): Page<Item> {
  const fullIndex = results.findIndex((items) => items.length === limit);
  const hasMore = fullIndex >= 0;
  return { items: (hasMore ? results.slice(0, fullIndex + 1) : results).flat(), limit, hasMore };
}
