import {
  createDriverLinkCallable,
  createTrackingLinkCallable,
  listLinksCallable,
  revokeLinkCallable,
  type LinkKind,
} from "@tallyway/domain/callables/links";
import type { Principal } from "@tallyway/domain/model/companies";
import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { requireCarrierDispatcher, requireFeature, requireVisibleTransport } from "../calls/authorization";
import { defineCallHandler, type CallHandler } from "../calls/defineCallHandler";
import type { ServerContext } from "../context";
import { createDriverLink, createTrackingLink, listLinks, revokeLink } from "./manageLinks";

/** `kinds` are the kinds of link that `user` manages on the transport. */
async function requireLinkManager(
  context: ServerContext,
  user: UserProfile,
  transportId: string,
): Promise<{ transport: Transport; principal: Principal; kinds: LinkKind[] }> {
  const visible = await requireVisibleTransport(context, user, transportId);
  if (user.role === "stakeholder") return { ...visible, kinds: ["tracking"] };
  requireCarrierDispatcher(user, visible.transport.carrier_id);
  return { ...visible, kinds: ["driver", "tracking"] };
}

export const linkCalls: CallHandler[] = [
  defineCallHandler(createDriverLinkCallable, (context, user, input) =>
    createDriverLink(context, user, input),
  ),

  defineCallHandler(createTrackingLinkCallable, async (context, user, { transport_id, stop_id }) => {
    const { transport, principal } = await requireLinkManager(context, user, transport_id);
    requireFeature(principal, "tracking");
    return createTrackingLink(context, transport, stop_id);
  }),

  defineCallHandler(listLinksCallable, async (context, user, { transport_id }) => {
    const { transport, principal, kinds } = await requireLinkManager(context, user, transport_id);
    return { links: await listLinks(context, transport, principal.licence_flags, kinds) };
  }),

  defineCallHandler(revokeLinkCallable, async (context, user, { transport_id, link_id }) => {
    const { kinds } = await requireLinkManager(context, user, transport_id);
    await revokeLink(context, transport_id, link_id, kinds);
  }),
];
