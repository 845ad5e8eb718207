import type { LatestPosition, PositionFix } from "../model/positions";
import { getShard } from "../model/shards";
import type { Transport } from "../model/transports";

export function buildLatestPosition(
  { id, carrier_id, principal_id }: Pick<Transport, "id" | "carrier_id" | "principal_id">,
  userId: string,
  fix: PositionFix,
): LatestPosition {
  return {
    ...fix,
    id: `${id}_${userId}`,
    transport_id: id,
    user_id: userId,
    carrier_id,
    principal_id,
    shard: getShard(id),
  };
}
