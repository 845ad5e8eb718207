import { randomInt } from "node:crypto";
import accounts from "../seed/accounts.json" with { type: "json" };
import { buildSampleOrder } from "../seed/buildSampleOrder";
import { TILE_ORDER } from "../seed/seedWorkingDay";
import { SITES } from "../seed/sites";

/** Sends a new order through the REST API and returns its reference. */
export async function sendSampleOrder(apiBaseUrl: string): Promise<string> {
  const reference = `TR-${randomInt(20_000, 100_000)}`;
  const order = buildSampleOrder({
    ...TILE_ORDER,
    reference,
    sites: [SITES.antwerp, SITES.duisburg],
    startHours: 0,
  });
  const response = await fetch(`${apiBaseUrl}/v1/transports/${order.external_id}`, {
    method: "PUT",
    headers: { authorization: `Bearer ${accounts.api_key}`, "content-type": "application/json" },
    body: JSON.stringify(order),
  });
  if (!response.ok) throw new Error(`The API returned status ${response.status}: ${await response.text()}`);
  return reference;
}
