import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema, nameSchema } from "../model/common";
import { defineCallable } from "./defineCallable";

export type LinkKind = "driver" | "tracking";

export interface LinkSummary {
  id: string;
  kind: LinkKind;
  /** Set on a tracking link that shows one stop. */
  stop_id: string | null;
  /** Set on a driver link. */
  driver_name: string | null;
  created_at: string;
  expires_at: string;
}

/** `url` holds the token. Only its hash is stored, so no later call returns it. */
export type CreatedLink = LinkSummary & { url: string };

/** Assigns the transport to the link's holder, which ends the access of the previous driver or link. */
export const createDriverLinkCallable = defineCallable<CreatedLink>()(
  "createDriverLink",
  z.object({
    transport_id: idSchema,
    driver_name: nameSchema,
    vehicle_plate: z.string().trim().max(LIMITS.maxVehiclePlateLength),
  }),
);

export const createTrackingLinkCallable = defineCallable<CreatedLink>()(
  "createTrackingLink",
  z.object({ transport_id: idSchema, stop_id: idSchema.nullable() }),
);

/** Lists the valid links, newest first. A stakeholder gets only the tracking links. */
export const listLinksCallable = defineCallable<{ links: LinkSummary[] }>()(
  "listLinks",
  z.object({ transport_id: idSchema }),
);

export const revokeLinkCallable = defineCallable()(
  "revokeLink",
  z.object({ transport_id: idSchema, link_id: idSchema }),
);
