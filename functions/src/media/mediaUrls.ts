import { createHmac, timingSafeEqual } from "node:crypto";
import { MEDIA_FUNCTION_NAME, MEDIA_ROUTES } from "@tallyway/domain/media/mediaProtocol";
import type { ServerContext } from "../context";

export const MEDIA_URL_TTL_SECONDS = 15 * 60;

/** Expiry times are rounded up to this, so that repeated requests get the same URL and hit the HTTP cache. */
const EXPIRY_STEP_SECONDS = 5 * 60;

function getNowSeconds(context: ServerContext): number {
  return Math.floor(Date.parse(context.getNow()) / 1000);
}

function computeSignature(context: ServerContext, remoteKey: string, expires: number): Buffer {
  return createHmac("sha256", context.config.signingSecret).update(`media:${remoteKey}:${expires}`).digest();
}

/** Returns a URL with which anyone can download the file for at least `ttlSeconds`. The caller has checked access. */
export function createMediaUrl(
  context: ServerContext,
  remoteKey: string,
  ttlSeconds = MEDIA_URL_TTL_SECONDS,
): string {
  const expires =
    Math.ceil((getNowSeconds(context) + ttlSeconds) / EXPIRY_STEP_SECONDS) * EXPIRY_STEP_SECONDS;
  const signature = computeSignature(context, remoteKey, expires).toString("base64url");
  const fileUrl = `${context.config.functionsBaseUrl}/${MEDIA_FUNCTION_NAME}${MEDIA_ROUTES.files}/${remoteKey}`;
  return `${fileUrl}?expires=${expires}&signature=${signature}`;
}

/** Returns the seconds for which a URL with the query `parameters` stays valid; 0 when it is expired or forged. */
export function getRemainingValidity(
  context: ServerContext,
  remoteKey: string,
  parameters: { expires?: string; signature?: string },
): number {
  const expires = Number(parameters.expires);
  const expectedSignature = computeSignature(context, remoteKey, expires);
  const signature = Buffer.from(parameters.signature ?? "", "base64url");
  const isSigned =
    signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature);
  return isSigned ? Math.max(0, expires - getNowSeconds(context)) : 0;
}
