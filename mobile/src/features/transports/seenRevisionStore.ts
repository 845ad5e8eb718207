import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Transport } from "@tallyway/domain/model/transports";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Transport id to the revision that the user has opened. */
export type SeenRevisions = Record<string, number>;

interface SeenRevisionState {
  schema_version: 1;
  revisionsByUserId: Record<string, SeenRevisions>;
}

const NO_REVISIONS: SeenRevisions = {};

/** Holds opened revisions until the server confirms them, so that opening a transport offline clears its mark. */
const useSeenRevisionStore = create<SeenRevisionState>()(
  persist((): SeenRevisionState => ({ schema_version: 1, revisionsByUserId: {} }), {
    name: "tallyway:seenRevisions",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function updateSeenRevisions(userId: string, update: (revisions: SeenRevisions) => SeenRevisions): void {
  useSeenRevisionStore.setState(({ revisionsByUserId: { [userId]: current = NO_REVISIONS, ...others } }) => {
    const revisions = update(current);
    return {
      revisionsByUserId: Object.keys(revisions).length > 0 ? { ...others, [userId]: revisions } : others,
    };
  });
}

export function useSeenRevisions(userId: string): SeenRevisions {
  return useSeenRevisionStore((state) => state.revisionsByUserId[userId] ?? NO_REVISIONS);
}

export function markRevisionSeen(userId: string, { id, revision }: Pick<Transport, "id" | "revision">): void {
  updateSeenRevisions(userId, (revisions) => ({
    ...revisions,
    [id]: Math.max(revision, revisions[id] ?? 0),
  }));
}

export function removeSeenRevisions(userId: string, transportIds: readonly string[]): void {
  updateSeenRevisions(userId, (revisions) =>
    Object.fromEntries(Object.entries(revisions).filter(([id]) => !transportIds.includes(id))),
  );
}

/** Returns `transport` as it will be once the server has `seenRevisions`. */
export function applySeenRevision(transport: Transport, seenRevisions: SeenRevisions): Transport {
  const seenRevision = seenRevisions[transport.id] ?? 0;
  return seenRevision > transport.seen_revision ? { ...transport, seen_revision: seenRevision } : transport;
}
