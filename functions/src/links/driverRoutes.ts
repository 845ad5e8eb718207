import { getLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import { messageContentSchema } from "@tallyway/domain/conversation/messages";
import { LIMITS } from "@tallyway/domain/limits";
import { idSchema } from "@tallyway/domain/model/common";
import { addSeconds } from "@tallyway/domain/positions/time";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import type { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { HTTPException } from "hono/http-exception";
import * as z from "zod";
import { getMessageCollection } from "../chat/chatChannels";
import type { ServerContext } from "../context";
import { parseJson, validateInput } from "../integration/parseInput";
import { storeMedia } from "../media/mediaFiles";
import { readConversationVersion, readConversationView } from "./driverView";
import {
  consumeMessageLimit,
  createRateLimitError,
  getLanguage,
  requireFileRequest,
  sendImage,
  type LINK_RATE_LIMITS,
  type LinkEnvironment,
} from "./linkRequests";
import { findLinkAccess, type AccessLink } from "./linkStore";
import { createPageRoutes, readView } from "./pageRoutes";
import { isAwaitedSignature, processMessage } from "./processMessage";
import type { PageBundle } from "./renderPage";

const DRIVER_PAGE = {
  kind: "driver",
  readVersion: readConversationVersion,
  readContent: readConversationView,
} as const;
const MAX_FIELD_BYTES = 64 * 1024;
const MAX_AGE_MS = 365 * 86_400_000;

const envelopeSchema = z.object({
  id: idSchema,
  /** The time since the driver gave the answer. Unlike a timestamp, it is right on a phone whose clock is wrong. */
  age_ms: z.int().min(0).max(MAX_AGE_MS).catch(0),
  content: messageContentSchema,
});

async function storeImage(context: ServerContext, link: AccessLink, upload: unknown): Promise<ReportFile> {
  const image = validateInput(z.file().max(LIMITS.maxPhotoBytes), upload);
  const file = await storeMedia(context, getLinkDriverId(link), new Uint8Array(await image.arrayBuffer()));
  if (!file.mime.startsWith("image/"))
    throw new HTTPException(415, { message: `file is ${file.mime}, not an image` });
  return file;
}

export function createDriverRoutes(
  bundle: PageBundle,
  rateLimits: typeof LINK_RATE_LIMITS,
): Hono<LinkEnvironment> {
  const routes = createPageRoutes(DRIVER_PAGE, bundle, rateLimits);

  // 200: delivered. Any 4xx except 429: not delivered, and the page keeps the message.
  routes.post(
    "/:token/messages",
    bodyLimit({ maxSize: LIMITS.maxPhotoBytes + MAX_FIELD_BYTES }),
    async (http) => {
      const { context, access, storedLink: link } = http.var;
      const refuseLink = async (): Promise<Response> =>
        http.json(await readView(http, DRIVER_PAGE, null), 410);
      if (!link) return refuseLink();
      const receivedAt = context.getNow();
      const form = await http.req.formData().catch(() => new FormData());
      const { id, age_ms, content } = validateInput(envelopeSchema, parseJson(String(form.get("message"))));
      if (!access && !isAwaitedSignature(link, content)) return refuseLink();
      const usage = await consumeMessageLimit(context, link, rateLimits.messagesPerHour);
      if (!usage.isAllowed) throw createRateLimitError(http, usage.retryAfterSeconds);

      const hasFile = content.kind === "photo" || content.kind === "signature";
      const file = hasFile ? await storeImage(context, link, form.get("file")) : undefined;
      const message = { ...content, file, sent_at: addSeconds(receivedAt, -age_ms / 1000) };
      const receipt = await processMessage(context, link, {
        id,
        channel: "link",
        language: getLanguage(http),
        message,
      });
      if (!receipt) return refuseLink();
      const newAccess = access && (await findLinkAccess(context, "driver", http.req.param("token")));
      return http.json(await readView(http, DRIVER_PAGE, newAccess), receipt.is_file_declined ? 409 : 200);
    },
  );

  routes.get("/:token/photos/:id", async (http) => {
    const { access, id } = requireFileRequest(http);
    const message = (await getMessageCollection(http.var.context, access.transport.id).doc(id).get()).data();
    const isVisible =
      access.flags.chat && message && message.sent_at.toMillis() > Date.parse(access.link.created_at);
    return sendImage(http, isVisible ? message.remote_key : null);
  });
  return routes;
}
