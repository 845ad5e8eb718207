import { randomUUID } from "node:crypto";
import { issueApiKey } from "@tallyway/functions/admin/apiKeys";
import { createWebhookEndpoint } from "@tallyway/functions/webhooks/webhookEndpoints";
import { getPorts, LOOPBACK_HOST } from "../../../dev/ports";
import { TEST_PORT_OFFSET } from "../../../dev/stack/environment";
import { ALL_FLAGS, buildCarrier, buildPrincipal, buildUser } from "../../support/domainFixtures";

export const TEST_PASSWORD = "test-password-1";
const TMS_URL = `http://${LOOPBACK_HOST}:${getPorts(TEST_PORT_OFFSET).tms}`;

/** Stores a new principal and a carrier linked to it. `flags` overrides licence flags, which default to on. */
export async function createTestCompany(
  server,
  { flags = {}, principal: principalOverrides, carrier: carrierOverrides } = {},
) {
  const suffix = randomUUID().slice(0, 8);
  const principal = buildPrincipal({
    id: `principal-${suffix}`,
    licence_flags: { ...ALL_FLAGS, ...flags },
    ...principalOverrides,
  });
  const carrier = buildCarrier({
    id: `carrier-${suffix}`,
    invite_code: `TC${suffix.toUpperCase()}`,
    principal_ids: [principal.id],
    ...carrierOverrides,
  });
  await server.writeDocuments({ principals: [principal], carriers: [carrier] });
  const { key: apiKey } = await issueApiKey(server.context, principal.id);

  return {
    principal,
    carrier,
    apiKey,

    /** Creates an account with an active profile, and returns the profile. */
    async createUser(role, overrides = {}) {
      const id = `${role}-${randomUUID().slice(0, 8)}`;
      const company =
        role === "stakeholder"
          ? { principal_id: principal.id, company_name: principal.name }
          : { carrier_id: carrier.id, company_name: carrier.name };
      const user = buildUser(role, { id, email: `${id}@example.test`, ...company, ...overrides });
      await server.context.auth.createUser({ uid: user.id, email: user.email, password: TEST_PASSWORD });
      await server.writeDocuments({ users: [user] });
      return user;
    },

    /** Returns the bundle of a new transport, assigned when `overrides.driverId` is set. */
    createTransport(overrides = {}) {
      const reference = `TR-${randomUUID().slice(0, 6).toUpperCase()}`;
      return server.createTransport({
        principalId: principal.id,
        carrier_id: carrier.id,
        driverId: null,
        reference,
        ...overrides,
      });
    },

    /** Sends JSON to the REST API with the principal's key. `path` starts with `/v1`. */
    fetchApi(method, path, body) {
      const headers = { authorization: `Bearer ${apiKey}`, "content-type": "application/json" };
      return fetch(`${server.context.config.functionsBaseUrl}/api${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
      });
    },

    /** Forwards the principal's later webhook messages to the mock TMS. */
    connectTms() {
      return createWebhookEndpoint(server.context, principal.id, { url: `${TMS_URL}/webhook` });
    },

    async listTmsMessages(reference) {
      return (await fetch(`${TMS_URL}/messages?${new URLSearchParams({ reference })}`)).json();
    },
  };
}
