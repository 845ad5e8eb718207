import { idSchema } from "@tallyway/domain/model/common";
import type { Transport } from "@tallyway/domain/model/transports";
import { externalIdSchema } from "@tallyway/domain/transports/transportRequest";
import * as z from "zod";
import { findDocument } from "../store/collections";
import { findTransportId } from "../transports/transportKeys";
import { Problem } from "./problems";
import type { RequestScope } from "./routeDefinitions";

export const transportParamsSchema = z.object({
  external_id: externalIdSchema.describe("Your external_id, or the id of any of your transports."),
});

/** The id reaches transports that no `external_id` does: scans, a carrier's own entries and replaced offers. */
export async function requireTransport(
  { context, principal }: Pick<RequestScope, "context" | "principal">,
  externalId: string,
): Promise<Transport> {
  const id =
    (await findTransportId(context, principal.id, externalId)) ?? idSchema.safeParse(externalId).data;
  const transport = id === undefined ? undefined : await findDocument(context, "transports", id);
  if (transport?.principal_id !== principal.id)
    throw new Problem(404, `No transport has the external_id ${externalId}`);
  return transport;
}
