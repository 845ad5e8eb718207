import type { UserProfile } from "@tallyway/domain/model/users";
import { doc, runTransaction } from "firebase/firestore";
import { getDependencies } from "../../dependencies";
import { requireCurrentUser } from "../firebase/currentUser";
import { runRequest } from "../queue/runRequest";
import { SYSTEM_CLOCK } from "../sync/clock";

type EditableFields = Partial<Pick<UserProfile, "display_name" | "phone" | "language" | "device_id">>;

/** Rejects when the server is unreachable; `updateDoc` would stay pending instead. */
export function updateOwnProfile(fields: EditableFields): Promise<void> {
  const { auth, loadFirestore } = getDependencies().firebase;
  return runRequest({ clock: SYSTEM_CLOCK }, async () => {
    const [user, firestore] = await Promise.all([requireCurrentUser(auth), loadFirestore()]);
    await runTransaction(
      firestore,
      async (transaction) => void transaction.update(doc(firestore, "users", user.uid), fields),
      { maxAttempts: 1 },
    );
  });
}
