import { buildLicenceFlags } from "@tallyway/domain/access/licence";
import {
  carrierSchema,
  DEFAULT_FREE_WAITING_MINUTES,
  principalSchema,
  type Carrier,
  type Feature,
  type Principal,
} from "@tallyway/domain/model/companies";
import { FieldValue } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { createNotFoundError, getCollection, requireDocument } from "../store/collections";
import { rotateAccessCode, rotateInviteCode } from "../users/registrationCodes";

interface NewPrincipal {
  id?: string;
  name: string;
  licensed_features: readonly Feature[];
  time_zone: string;
  free_waiting_minutes?: number;
  access_code?: string;
}

export async function createPrincipal(context: ServerContext, fields: NewPrincipal): Promise<Principal> {
  const principal = principalSchema.parse({
    ...fields,
    id: fields.id ?? context.createId(),
    licence_flags: buildLicenceFlags(fields.licensed_features),
    free_waiting_minutes: fields.free_waiting_minutes ?? DEFAULT_FREE_WAITING_MINUTES,
  });
  await getCollection(context, "principals").doc(principal.id).create(principal);
  await rotateAccessCode(context, principal.id, fields.access_code);
  return principal;
}

export async function createCarrier(
  context: ServerContext,
  { id = context.createId(), name, invite_code }: { id?: string; name: string; invite_code?: string },
): Promise<Carrier> {
  const carrier = carrierSchema.parse({ id, name, invite_code: "", principal_ids: [] });
  await getCollection(context, "carriers").doc(id).create(carrier);
  return { ...carrier, invite_code: await rotateInviteCode(context, id, invite_code) };
}

/** Lets the principal send orders to the carrier. */
export async function linkCompanies(
  context: ServerContext,
  principalId: string,
  carrierId: string,
): Promise<Carrier> {
  await requireDocument(context, "principals", principalId);
  await requireDocument(context, "carriers", carrierId);
  await getCollection(context, "carriers")
    .doc(carrierId)
    .update({ principal_ids: FieldValue.arrayUnion(principalId) });
  return requireDocument(context, "carriers", carrierId);
}

/** Uses a transaction, so that a flag cannot be switched on while its feature is being withdrawn. */
export function updatePrincipal(
  context: ServerContext,
  principalId: string,
  getFields: (principal: Principal) => Partial<Principal>,
): Promise<Principal> {
  const reference = getCollection(context, "principals").doc(principalId);
  return context.firestore.runTransaction(async (transaction) => {
    const storedPrincipal = (await transaction.get(reference)).data();
    if (!storedPrincipal) throw createNotFoundError("principals", principalId);
    const principal = principalSchema.parse({ ...storedPrincipal, ...getFields(storedPrincipal) });
    transaction.update(reference, principal);
    return principal;
  });
}

/** A new feature starts on, a withdrawn one goes off, and the others keep the principal's choice. */
export function setLicensedFeatures(
  context: ServerContext,
  principalId: string,
  features: Feature[],
): Promise<Principal> {
  return updatePrincipal(context, principalId, ({ licensed_features, licence_flags }) => ({
    licensed_features: features,
    licence_flags: buildLicenceFlags(
      features.filter((feature) => licence_flags[feature] || !licensed_features.includes(feature)),
    ),
  }));
}
