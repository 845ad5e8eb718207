import type { MiddlewareHandler } from "hono";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";
import { findActiveApiKey } from "../admin/apiKeys";
import { getClientAddress } from "../rateLimit/getClientAddress";
import { requireDocument } from "../store/collections";
import { hashKey } from "../store/hashKey";
import { Problem } from "./problems";
import type { ApiEnvironment } from "./routeDefinitions";

/** Counted in each instance's memory, so that limiting adds no database round trip. */
export const API_RATE_LIMITS = { requestsPerMinute: 12_000, unknownKeysPerMinute: 100 };

function createRateLimitProblem(detail: string, { msBeforeNext }: RateLimiterRes): Problem {
  return new Problem(429, detail, {
    headers: { "retry-after": String(Math.max(1, Math.ceil(msBeforeNext / 1000))) },
  });
}

function createKeyProblem(detail: string): Problem {
  return new Problem(401, detail, { headers: { "www-authenticate": "Bearer" } });
}

/** Sets `principal` from the bearer key. The key is looked up on every request, so a revocation applies at once. */
export function createAuthenticationMiddleware({
  requestsPerMinute,
  unknownKeysPerMinute,
}: typeof API_RATE_LIMITS): MiddlewareHandler<ApiEnvironment> {
  const requestLimiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  const unknownKeyLimiter = new RateLimiterMemory({ points: unknownKeysPerMinute, duration: 60 });
  // A key that has worked keeps working while another client behind the same address is blocked.
  const verifiedKeyHashes = new Set<string>();

  return async (http, next) => {
    const key = /^Bearer +(\S+)$/i.exec(http.req.header("authorization") ?? "")?.[1];
    if (!key) throw createKeyProblem("Send the API key as Authorization: Bearer <key>");

    const keyHash = hashKey(key);
    const address = getClientAddress(http.req.header("x-forwarded-for"));
    const failures = verifiedKeyHashes.has(keyHash) ? null : await unknownKeyLimiter.get(address);
    if (failures?.remainingPoints === 0)
      throw createRateLimitProblem(
        `This address sent ${unknownKeysPerMinute} unknown keys in a minute`,
        failures,
      );

    const apiKey = await findActiveApiKey(http.var.context, key);
    if (!apiKey) {
      verifiedKeyHashes.delete(keyHash);
      await unknownKeyLimiter.penalty(address);
      throw createKeyProblem("The API key is unknown or revoked");
    }
    verifiedKeyHashes.add(keyHash);

    await requestLimiter.consume(apiKey.principal_id).catch((usage: RateLimiterRes) => {
      throw createRateLimitProblem(`The limit is ${requestsPerMinute} requests a minute`, usage);
    });
    http.set("principal", await requireDocument(http.var.context, "principals", apiKey.principal_id));
    await next();
  };
}
