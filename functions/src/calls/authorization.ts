import { canViewTransport, isCarrierDispatcher } from "@tallyway/domain/access/visibility";
import type { Carrier, Feature, Principal } from "@tallyway/domain/model/companies";
import type { FailureReason } from "@tallyway/domain/model/reports";
import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { HttpsError } from "firebase-functions/https";
import type { ServerContext } from "../context";
import { createNotFoundError, requireDocument } from "../store/collections";

export function requireFeature(principal: Principal, feature: Feature): void {
  if (principal.licence_flags[feature]) return;
  throw new HttpsError("permission-denied", `Licence flag ${feature} is off`, {
    reason: "feature_not_licensed",
    feature,
  });
}

export function requireCarrierDispatcher(
  user: UserProfile,
  carrierId: string | null,
): asserts carrierId is string {
  if (carrierId !== null && isCarrierDispatcher(user, carrierId)) return;
  throw new HttpsError("permission-denied", `User ${user.id} is not a dispatcher of the carrier`);
}

export function createRefusalError(reason: FailureReason): HttpsError {
  const code = reason === "feature_not_licensed" ? "permission-denied" : "failed-precondition";
  return new HttpsError(code, `The report was refused with reason ${reason}`, { reason });
}

/** Answers `not-found` for a transport that `user` may not see, as for one that does not exist. */
export async function requireVisibleTransport(
  context: ServerContext,
  user: UserProfile,
  transportId: string,
): Promise<{ transport: Transport; principal: Principal }> {
  const transport = await requireDocument(context, "transports", transportId);
  const principal = await requireDocument(context, "principals", transport.principal_id);
  if (!canViewTransport(user, transport, principal.licence_flags))
    throw createNotFoundError("transports", transportId);
  return { transport, principal };
}

/** Returns the carrier of `user` and the principal `principalId`, which must be linked to it. */
export async function requireLinkedCompanies(
  context: ServerContext,
  user: Pick<UserProfile, "id" | "carrier_id">,
  principalId: string,
): Promise<{ carrier: Carrier; principal: Principal }> {
  const carrier =
    user.carrier_id === null ? null : await requireDocument(context, "carriers", user.carrier_id);
  if (!carrier?.principal_ids.includes(principalId)) {
    throw new HttpsError(
      "permission-denied",
      `Principal ${principalId} is not linked to the carrier of user ${user.id}`,
    );
  }
  return { carrier, principal: await requireDocument(context, "principals", principalId) };
}
