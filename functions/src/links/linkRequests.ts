import type { LinkKind } from "@tallyway/domain/callables/links";
import { idSchema } from "@tallyway/domain/model/common";
import { LANGUAGES, type Language } from "@tallyway/domain/model/languages";
import type { Context, MiddlewareHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";
import type { ServerContext } from "../context";
import { readMedia } from "../media/mediaFiles";
import { getClientAddress } from "../rateLimit/getClientAddress";
import { consumeRateLimit, type RateLimitResult } from "../rateLimit/rateLimit";
import { findLinkAccess, getLinkId, isLinkValid, type AccessLink, type LinkAccess } from "./linkStore";
import { LOCALES } from "./translations";

/** Messages are counted in Firestore; the others in each instance's memory, which adds no round trip to a poll. */
export const LINK_RATE_LIMITS = { requestsPerMinute: 300, unknownTokensPerMinute: 60, messagesPerHour: 600 };

export type LinkEnvironment = {
  Variables: {
    context: ServerContext;
    /** Null unless the token's link is valid. */
    access: LinkAccess | null;
    /** Also set for a driver link that a reassignment has ended. */
    storedLink: AccessLink | undefined;
  };
};
export type LinkRequest = Context<LinkEnvironment>;

export function getLanguage(http: LinkRequest): Language {
  return LANGUAGES.find((language) => language === http.get("language")) ?? "en";
}

export function createRateLimitError(http: LinkRequest, retryAfterSeconds: number): HTTPException {
  const headers = { "retry-after": String(Math.max(1, Math.ceil(retryAfterSeconds))) };
  return new HTTPException(429, {
    res: new Response(LOCALES[getLanguage(http)].frame.rateLimited, { headers }),
  });
}

/** Counts a message against the limit that the page and the gateway share. */
export function consumeMessageLimit(
  context: ServerContext,
  link: AccessLink,
  maxCount = LINK_RATE_LIMITS.messagesPerHour,
): Promise<RateLimitResult> {
  return consumeRateLimit(context, { name: "linkMessages", maxCount, windowSeconds: 3600 }, link.id);
}

/** Looks the token up on every request, so that a revocation applies at once. */
export function createTokenMiddleware(
  kind: LinkKind,
  { requestsPerMinute, unknownTokensPerMinute }: typeof LINK_RATE_LIMITS,
): MiddlewareHandler<LinkEnvironment> {
  const requestLimiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  const unknownTokenLimiter = new RateLimiterMemory({ points: unknownTokensPerMinute, duration: 60 });

  return async (http, next) => {
    const { context } = http.var;
    const token = http.req.param("token") ?? "";
    const linkId = getLinkId(token);
    const address = getClientAddress(http.req.header("x-forwarded-for"));
    // Mobile networks share addresses, so a link in use keeps working while its address is blocked.
    const failures = (await requestLimiter.get(linkId)) ? null : await unknownTokenLimiter.get(address);
    if (failures?.remainingPoints === 0) throw createRateLimitError(http, failures.msBeforeNext / 1000);

    const access = await findLinkAccess(context, kind, token);
    if (access) {
      await requestLimiter.consume(linkId).catch((usage: RateLimiterRes) => {
        throw createRateLimitError(http, usage.msBeforeNext / 1000);
      });
    } else await unknownTokenLimiter.penalty(address);
    http.set("storedLink", access?.link);
    http.set("access", access && isLinkValid(access, context.getNow()) ? access : null);
    await next();
  };
}

/** Returns the link's access and the `id` parameter of a file route. */
export function requireFileRequest(http: LinkRequest): { access: LinkAccess; id: string } {
  const { access } = http.var;
  const id = idSchema.safeParse(http.req.param("id")).data;
  if (!access || !id) throw new HTTPException(access ? 404 : 410);
  return { access, id };
}

export async function sendImage(http: LinkRequest, remoteKey: string | null | undefined): Promise<Response> {
  const file = remoteKey ? await readMedia(http.var.context, remoteKey) : null;
  if (!file?.mime.startsWith("image/")) return http.notFound();
  return http.body(file.bytes, 200, { "content-type": file.mime });
}
