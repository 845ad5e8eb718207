import { createHash } from "node:crypto";

const POOL_SIZE = 4099;

/** A seeded source for the choices that a scenario leaves open, such as which request a fault hits. */
export function createRandom(seed) {
  const pool = createHash("shake128", { outputLength: 4 * POOL_SIZE })
    .update(String(seed))
    .digest();
  let index = 0;
  let idCount = 0;
  const getFraction = () => pool.readUInt32LE(4 * (index++ % POOL_SIZE)) / 2 ** 32;
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  const toHex = (value, length) => value.toString(16).padStart(length, "0");
  return {
    getFraction,
    getInteger,
    pickItem: (items) => items[getInteger(items.length)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, rank: getFraction() }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ item }) => item),
    createId: () => `${toHex(getInteger(2 ** 30), 8)}-0000-4000-8000-${toHex(++idCount, 12)}`,
  };
}
