import type { UserProfile, UserStatus } from "@tallyway/domain/model/users";
import type { ServerContext } from "../context";
import { createNotFoundError, getCollection } from "../store/collections";
import { createUserError } from "./createUserError";

/**
 * Sets the status of `userId` and returns the profile. The caller has checked the actor's authority.
 * The transaction keeps two dispatchers who block each other from leaving their carrier with none.
 */
export function changeUserStatus(
  context: ServerContext,
  userId: string,
  status: Exclude<UserStatus, "pending">,
): Promise<UserProfile> {
  const users = getCollection(context, "users");
  return context.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(users.doc(userId))).data();
    if (!user) throw createNotFoundError("users", userId);
    if (status === "blocked" && user.status === "active" && user.role === "dispatcher") {
      const dispatchers = await transaction.get(
        users
          .where("carrier_id", "==", user.carrier_id)
          .where("role", "==", "dispatcher")
          .where("status", "==", "active")
          .limit(2),
      );
      if (dispatchers.size < 2)
        throw createUserError("last_dispatcher", `User ${userId} is the carrier's last active dispatcher`);
    }
    transaction.update(users.doc(userId), { status });
    return { ...user, status };
  });
}
