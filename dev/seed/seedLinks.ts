import type { ServerContext } from "@tallyway/functions/context";
import { createDriverLink, createTrackingLink } from "@tallyway/functions/links/manageLinks";
import { requireDocument } from "@tallyway/functions/store/collections";
import accounts from "./accounts.json" with { type: "json" };
import { seedTransport } from "./seedTransport";
import { TILE_ORDER } from "./seedWorkingDay";
import { SITES } from "./sites";

/** Adds a subcontracted transport whose driver link and tracking link have the fixed test tokens. */
export async function seedLinks(context: ServerContext): Promise<void> {
  const sites = [SITES.antwerp, SITES.eindhoven, SITES.duisburg];
  const transport_id = await seedTransport(context, {
    ...TILE_ORDER,
    reference: "TR-10430",
    sites,
    startHours: 1,
  });
  const dispatcher = await requireDocument(context, "users", "dispatcher");
  const driver = { driver_name: "Test Subcontractor", vehicle_plate: "1-TWY-200" };
  await createDriverLink(context, dispatcher, { transport_id, ...driver }, accounts.driver_link_token);
  const transport = await requireDocument(context, "transports", transport_id);
  await createTrackingLink(context, transport, null, accounts.tracking_link_token);
}
