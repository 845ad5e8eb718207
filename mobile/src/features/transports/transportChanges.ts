import type { Transport } from "@tallyway/domain/model/transports";
import { getUnseenChange } from "@tallyway/domain/transports/transportGroups";

export interface TransportChange {
  transport: Transport;
  type: NonNullable<Transport["last_change"]> | "unassigned";
}

/** Lists what a driver must be told between two snapshots of their assigned transports. */
export function listTransportChanges(
  previous: readonly Transport[],
  current: readonly Transport[],
): TransportChange[] {
  const previousRevisions = new Map(previous.map(({ id, revision }) => [id, revision]));
  const currentIds = new Set(current.map(({ id }) => id));
  return [
    ...current.flatMap((transport) => {
      const type = getUnseenChange(transport);
      return type && transport.revision > (previousRevisions.get(transport.id) ?? 0)
        ? { transport, type }
        : [];
    }),
    ...previous
      .filter((transport) => transport.is_open && !currentIds.has(transport.id))
      .map((transport) => ({ transport, type: "unassigned" as const })),
  ];
}
