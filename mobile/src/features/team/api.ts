import type { UserProfile } from "@tallyway/domain/model/users";
import { collection, query, where } from "firebase/firestore";
import { watchQuery, type WatchListener } from "../../services/firebase/watch";

export function watchTeam(carrierId: string | null, listener: WatchListener<UserProfile[]>): () => void {
  return watchQuery<UserProfile>(
    (firestore) => query(collection(firestore, "users"), where("carrier_id", "==", carrierId)),
    listener,
  );
}

export function watchPendingUsers(
  carrierId: string | null,
  listener: WatchListener<UserProfile[]>,
): () => void {
  return watchQuery<UserProfile>(
    (firestore) =>
      query(
        collection(firestore, "users"),
        where("carrier_id", "==", carrierId),
        where("status", "==", "pending"),
      ),
    listener,
  );
}
