import { buildLicenceFlags } from "@tallyway/domain/access/licence";
import { FEATURES } from "@tallyway/domain/model/companies";
import { IDENTITIES, USERS } from "./dataset";

/*
 * A row of the access matrix is `{ name, grants, sendRequest, predicate?, identityNames? }`:
 * - `grants` say who may make the request. Everyone else must be refused.
 * - `sendRequest(environment, identity)` resolves when it is allowed, and rejects with a refusal code otherwise.
 * - `predicate(user, flags)` is the domain's answer to the same question, which must agree with `grants`.
 * - `identityNames` limits the row to some identities; by default it runs as all.
 */

export const SIGNED_IN = Object.keys(IDENTITIES).filter((name) => name !== "signedOut");
export const DEFAULT_VARIANT = { status: "active", enabledFlags: [...FEATURES] };

/** Allows `identityNames` while their profile is active and `flags` are on. */
export function grantActive(identityNames, ...flags) {
  return [{ identityNames, flags, statuses: ["active"] }];
}

export function grantAnyStatus(identityNames) {
  return [{ identityNames, flags: [], statuses: ["active", "pending", "blocked"] }];
}

export function grantReporters(...flags) {
  return grantActive(["driver", "dispatcher"], ...flags);
}

export function grantViewers(...flags) {
  return [...grantReporters(...flags), ...grantActive(["stakeholder"], "tracking", ...flags)];
}

function describeVariant({ status, enabledFlags }) {
  const disabledFlags = FEATURES.filter((flag) => !enabledFlags.includes(flag));
  if (disabledFlags.length > 1) return `${status}, flags on: ${enabledFlags.join(" ") || "none"}`;
  return `${status}, flags off: ${disabledFlags[0] ?? "none"}`;
}

/** Each inactive status, each required flag off by itself, and all other flags off. */
function listGrantVariants({ flags }) {
  return [
    { ...DEFAULT_VARIANT, status: "pending" },
    { ...DEFAULT_VARIANT, status: "blocked" },
    ...flags.map((flag) => ({
      ...DEFAULT_VARIANT,
      enabledFlags: FEATURES.filter((other) => other !== flag),
    })),
    { ...DEFAULT_VARIANT, enabledFlags: flags },
  ];
}

function listIdentityCases(row, identityName) {
  const grants = row.grants.filter((grant) => grant.identityNames.includes(identityName));
  const variants = [DEFAULT_VARIANT, ...(row.identityNames ? [] : grants.flatMap(listGrantVariants))];
  return variants.map((variant) => ({
    row,
    identityName,
    variant,
    variantName: describeVariant(variant),
    title: `${row.name} as ${identityName} (${describeVariant(variant)})`,
    isAllowed: grants.some(
      ({ flags, statuses }) =>
        statuses.includes(variant.status) && flags.every((flag) => variant.enabledFlags.includes(flag)),
    ),
  }));
}

export function listCases(rows) {
  return rows.flatMap((row) =>
    (row.identityNames ?? Object.keys(IDENTITIES)).flatMap((identityName) =>
      listIdentityCases(row, identityName),
    ),
  );
}

export function evaluatePredicate({ row, identityName, variant }) {
  return row.predicate(
    { ...USERS[identityName], status: variant.status },
    buildLicenceFlags(variant.enabledFlags),
  );
}

export function describeMismatch({ isAllowed, title }) {
  return `Unexpectedly ${isAllowed ? "refused" : "allowed"}: ${title}`;
}
