import { getLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import type { CreatedLink, LinkKind, LinkSummary } from "@tallyway/domain/callables/links";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { isOpenStatus } from "@tallyway/domain/transports/stopProgress";
import { Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { createRefusalError, requireCarrierDispatcher } from "../calls/authorization";
import type { ServerContext } from "../context";
import { consumeRateLimit } from "../rateLimit/rateLimit";
import { createNotFoundError } from "../store/collections";
import { setDriver } from "../transports/assignDriver";
import { changeTransport } from "../transports/changeTransport";
import {
  buildLinkUrl,
  createToken,
  getLinkCollection,
  getLinkId,
  isLinkValid,
  type AccessLink,
} from "./linkStore";
import { readStops } from "./readStops";

const DAY_MS = 86_400_000;
/** Counted from the transport's last time window, or from the link's creation when that is later. */
const VALIDITY_DAYS: Record<LinkKind, number> = { driver: 7, tracking: 30 };
const CREATION_POLICY = { name: "trackingLinksPerTransport", maxCount: 500, windowSeconds: 86_400 };

function buildLink(
  token: string,
  stops: readonly Stop[],
  fields: Pick<AccessLink, "kind" | "transport_id" | "stop_id" | "driver_name" | "created_at">,
): AccessLink {
  const times = [fields.created_at, ...stops.flatMap((stop) => stop.window_to ?? stop.window_from ?? [])];
  const expiryMs = Math.max(...times.map(Date.parse)) + VALIDITY_DAYS[fields.kind] * DAY_MS;
  const expires_at = Timestamp.fromMillis(expiryMs);
  return { ...fields, id: getLinkId(token), expires_at, revoked_at: null, conversation: null };
}

function summarizeLink({ id, kind, stop_id, driver_name, created_at, expires_at }: AccessLink): LinkSummary {
  return { id, kind, stop_id, driver_name, created_at, expires_at: expires_at.toDate().toISOString() };
}

export function createDriverLink(
  context: ServerContext,
  user: UserProfile,
  { vehicle_plate, ...fields }: { transport_id: string; driver_name: string; vehicle_plate: string },
  token = createToken(),
): Promise<CreatedLink> {
  return changeTransport(context, fields.transport_id, (change) => {
    const { transport, stops } = change.state;
    requireCarrierDispatcher(user, transport.carrier_id);
    if (!isOpenStatus(transport.status)) throw createRefusalError(`transport_${transport.status}`);
    const link = buildLink(token, stops, {
      ...fields,
      kind: "driver",
      stop_id: null,
      created_at: change.now,
    });
    change.batch.create(getLinkCollection(context).doc(link.id), link);
    const driver = { id: getLinkDriverId(link), display_name: fields.driver_name };
    setDriver(change, driver, vehicle_plate || null, user.id);
    return { ...summarizeLink(link), url: buildLinkUrl(context, "driver", token) };
  });
}

/** The caller has checked its access to `transport` and the `tracking` flag. */
export async function createTrackingLink(
  context: ServerContext,
  transport: Transport,
  stopId: string | null,
  token = createToken(),
): Promise<CreatedLink> {
  if (stopId !== null && !transport.stop_ids.includes(stopId)) throw createNotFoundError("stops", stopId);
  if (!(await consumeRateLimit(context, CREATION_POLICY, transport.id)).isAllowed)
    throw new HttpsError("resource-exhausted", `A transport gets ${CREATION_POLICY.maxCount} links a day`);
  const link = buildLink(token, await readStops(context, transport.id), {
    kind: "tracking",
    transport_id: transport.id,
    stop_id: stopId,
    driver_name: null,
    created_at: context.getNow(),
  });
  await getLinkCollection(context).doc(link.id).create(link);
  return { ...summarizeLink(link), url: buildLinkUrl(context, "tracking", token) };
}

export async function listLinks(
  context: ServerContext,
  transport: Transport,
  flags: LicenceFlags,
  kinds: readonly LinkKind[],
): Promise<LinkSummary[]> {
  const { docs } = await getLinkCollection(context).where("transport_id", "==", transport.id).get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter((link) => kinds.includes(link.kind) && isLinkValid({ link, transport, flags }, context.getNow()))
    .sort((left, right) => right.created_at.localeCompare(left.created_at))
    .map(summarizeLink);
}

/** Revoking the link of an open transport's driver also unassigns it, so that the board asks for a driver. */
export function revokeLink(
  context: ServerContext,
  transportId: string,
  linkId: string,
  kinds: readonly LinkKind[],
): Promise<void> {
  return changeTransport(context, transportId, async (change) => {
    const reference = getLinkCollection(context).doc(linkId);
    const link = (await reference.get()).data();
    if (link?.transport_id !== transportId || !kinds.includes(link.kind))
      throw createNotFoundError("accessLinks", linkId);
    change.batch.update(reference, { revoked_at: link.revoked_at ?? change.now });
    const { driver_id, is_open } = change.state.transport;
    if (is_open && driver_id === getLinkDriverId(link)) setDriver(change, null, null, driver_id);
  });
}
