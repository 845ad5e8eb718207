import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { latestPositionSchema } from "../../model/positions";
import { SHARDS } from "../../model/shards";
import { buildLatestPosition } from "../buildLatestPosition";

const FIX = { lat: 51, lng: 4, accuracy_m: 10, recorded_at: "2027-01-07T10:00:00.000Z" };

test("one carrier's positions spread evenly over the shards", () => {
  const positions = Array.from({ length: 1000 * SHARDS.length }, () => {
    const transport = { id: randomUUID(), carrier_id: "carrier-1", principal_id: "principal-1" };
    return latestPositionSchema.parse(buildLatestPosition(transport, "driver-1", FIX));
  });
  const counts = SHARDS.map((shard) => positions.filter((position) => position.shard === shard).length);

  expect(Math.max(...counts)).toBeLessThan(1250);
});
