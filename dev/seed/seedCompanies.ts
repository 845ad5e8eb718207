import { buildLicenceFlags } from "@tallyway/domain/access/licence";
import {
  DEFAULT_FREE_WAITING_MINUTES,
  FEATURES,
  type Carrier,
  type Feature,
  type Principal,
} from "@tallyway/domain/model/companies";
import { roleSchema, type UserProfile } from "@tallyway/domain/model/users";
import { issueApiKey } from "@tallyway/functions/admin/apiKeys";
import type { ServerContext } from "@tallyway/functions/context";
import { getCollection } from "@tallyway/functions/store/collections";
import { rotateAccessCode } from "@tallyway/functions/users/registrationCodes";
import accounts from "./accounts.json" with { type: "json" };

function buildPrincipal(id: string, name: string, features: readonly Feature[]): Principal {
  return {
    id,
    name,
    licensed_features: [...features],
    licence_flags: buildLicenceFlags(features),
    time_zone: "Europe/Brussels",
    free_waiting_minutes: DEFAULT_FREE_WAITING_MINUTES,
  };
}

export const FULL_PRINCIPAL = buildPrincipal(accounts.principal_id, "Scheldt Ceramics", FEATURES);
export const BASIC_PRINCIPAL = buildPrincipal("meuse-beverages", "Meuse Beverages", [
  "digital_intake",
  "events",
  "incidents",
  "proof",
  "tracking",
]);

export const MAIN_CARRIER: Carrier = {
  id: accounts.carrier_id,
  name: "Lowland Haulage",
  invite_code: accounts.invite_code,
  principal_ids: [FULL_PRINCIPAL.id, BASIC_PRINCIPAL.id],
};
export const OTHER_CARRIER: Carrier = {
  id: "ruhr-freight",
  name: "Ruhr Freight",
  invite_code: "RUHRFRT234",
  principal_ids: [FULL_PRINCIPAL.id],
};

/** A user's id is the local part of the e-mail address. */
async function seedUser(
  context: ServerContext,
  { password, ...account }: (typeof accounts.users)[number],
): Promise<void> {
  const hasCompanyName = ({ name }: Carrier | Principal): boolean => name === account.company_name;
  const profile: UserProfile = {
    ...account,
    id: account.email.replace(/@.*/, ""),
    role: roleSchema.parse(account.role),
    status: "active",
    carrier_id: [MAIN_CARRIER, OTHER_CARRIER].find(hasCompanyName)?.id ?? null,
    principal_id: [FULL_PRINCIPAL, BASIC_PRINCIPAL].find(hasCompanyName)?.id ?? null,
    phone: null,
    language: "en",
    device_id: "",
    created_at: context.getNow(),
  };
  await context.auth.createUser({ uid: profile.id, email: profile.email, password });
  await getCollection(context, "users").doc(profile.id).set(profile);
}

export async function seedCompanies(context: ServerContext): Promise<void> {
  await Promise.all([
    ...[FULL_PRINCIPAL, BASIC_PRINCIPAL].map((principal) =>
      getCollection(context, "principals").doc(principal.id).set(principal),
    ),
    ...[MAIN_CARRIER, OTHER_CARRIER].map((carrier) =>
      getCollection(context, "carriers").doc(carrier.id).set(carrier),
    ),
    ...accounts.users.map((account) => seedUser(context, account)),
  ]);
  await issueApiKey(context, FULL_PRINCIPAL.id, { key: accounts.api_key, label: "Mock TMS" });
  await rotateAccessCode(context, FULL_PRINCIPAL.id, accounts.access_code);
}
