/**
 * An index on a rising timestamp takes 500 writes a second. With `shard` before the timestamp it takes that many
 * per shard, and its query asks for all shards with `in`. `firestore.rules` repeats the values.
 */
export const SHARDS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

/** `id` must be random or a hash. */
export function getShard(id: string): number {
  return [...id].reduce((total, character) => total + character.charCodeAt(0), 0) % SHARDS.length;
}
