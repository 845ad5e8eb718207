import { buildUnsentDraft } from "@tallyway/domain/conversation/drafts";
import { addSeconds } from "@tallyway/domain/positions/time";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { changeTransport } from "../transports/changeTransport";
import { getLinkCollection, isLinkValid, type AccessLink } from "./linkStore";
import { fileUnsentDraft } from "./storeLinkReport";

const SWEEP_CONCURRENCY = 10;
/** The TTL policy can delete a link as soon as it expires, so its draft is filed this long before. */
const EXPIRY_MARGIN_SECONDS = 3600;

function reviewDraft(context: ServerContext, { id, transport_id }: AccessLink): Promise<void> {
  const reference = getLinkCollection(context).doc(id);
  return changeTransport(context, transport_id, async (change) => {
    const link = (await reference.get()).data();
    if (!link?.has_unsent_draft || !link.conversation) return;
    const access = { link, transport: change.state.transport, flags: change.principal.licence_flags };
    if (isLinkValid(access, addSeconds(change.now, EXPIRY_MARGIN_SECONDS))) return;
    const { dialog, turns } = link.conversation;
    const draft = buildUnsentDraft(dialog.step);
    const occurredAt = turns.at(-1)?.sent_at ?? change.now;
    if (draft) await fileUnsentDraft(change, link, draft, occurredAt, "driver_not_assigned");
    // The dialog stays, because a signature that it requested can still arrive.
    change.batch.update(reference, { has_unsent_draft: false });
  });
}

/** Files the unsent drafts of driver links that have ended. One failing transport stops no other. */
export async function sweepLinkDrafts(context: ServerContext): Promise<void> {
  const { docs } = await getLinkCollection(context).where("has_unsent_draft", "==", true).get();
  await pLimit(SWEEP_CONCURRENCY).map(docs, (snapshot) =>
    reviewDraft(context, snapshot.data()).catch((error: unknown) =>
      logError("Draft sweep failed", { transportId: snapshot.data().transport_id, error: String(error) }),
    ),
  );
}
