import { STATUS_CODES } from "node:http";
import { LIMITS } from "@tallyway/domain/limits";
import {
  buildRemoteKey,
  MEDIA_ROUTES,
  UPLOAD_HEADERS,
  type MediaUrls,
} from "@tallyway/domain/media/mediaProtocol";
import { remoteKeySchema } from "@tallyway/domain/model/reports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { error as logError } from "firebase-functions/logger";
import { Hono, type HonoRequest } from "hono";
import { cors } from "hono/cors";
import { HTTPException } from "hono/http-exception";
import { secureHeaders } from "hono/secure-headers";
import * as z from "zod";
import type { ServerContext } from "../context";
import { findDocument } from "../store/collections";
import { getManifestReference, removeFile } from "./manifests";
import { canViewMedia, isMediaInUse } from "./mediaAccess";
import { getUploadStatus, readMedia, receiveChunk, type Upload } from "./mediaFiles";
import { createMediaUrl, getRemainingValidity, MEDIA_URL_TTL_SECONDS } from "./mediaUrls";

export const PREFLIGHT_MAX_AGE_SECONDS = 86_400;
const FILE_ROUTE = `${MEDIA_ROUTES.files}/:ownerId/:sha256` as const;

const integerHeaderSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const uploadHeadersSchema = z.object({
  [UPLOAD_HEADERS.sha256]: z.string().regex(/^[0-9a-f]{64}$/),
  [UPLOAD_HEADERS.sizeBytes]: integerHeaderSchema.pipe(z.int().min(1)),
});
const chunkHeadersSchema = z.object({ [UPLOAD_HEADERS.chunkIndex]: integerHeaderSchema });
const urlRequestSchema = z.object({
  remote_keys: z.array(remoteKeySchema).max(LIMITS.maxMediaUrlsPerRequest),
});

function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new HTTPException(400, { message: z.prettifyError(result.error) });
  return result.data;
}

function parseUpload(request: HonoRequest, user: UserProfile): Upload {
  const headers = parseInput(uploadHeadersSchema, request.header());
  return {
    remote_key: buildRemoteKey(user.id, headers[UPLOAD_HEADERS.sha256]),
    size_bytes: headers[UPLOAD_HEADERS.sizeBytes],
  };
}

export async function requireActiveUser(context: ServerContext, request: HonoRequest): Promise<UserProfile> {
  const idToken = request.header("authorization")?.replace(/^Bearer /, "") ?? "";
  const { uid } = await context.auth.verifyIdToken(idToken).catch(() => {
    throw new HTTPException(401, { message: "The Authorization header has no valid ID token" });
  });
  const user = await findDocument(context, "users", uid);
  if (user?.status !== "active")
    throw new HTTPException(403, { message: `User ${uid} has no active profile` });
  return user;
}

function createProblemResponse(status: number, detail: string): Response {
  const headers = { "Content-Type": "application/problem+json" };
  return Response.json({ title: STATUS_CODES[status], status, detail }, { status, headers });
}

/** Implements the protocol of `mediaProtocol.ts`. */
export function createMediaApp(context: ServerContext): Hono {
  const app = new Hono();
  // Any origin is safe: a request carries a bearer token or a signature, never a cookie.
  app.use(
    cors({
      allowHeaders: ["authorization", "content-type", ...Object.values(UPLOAD_HEADERS)],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
    secureHeaders({
      contentSecurityPolicy: { defaultSrc: ["'none'"], sandbox: [] },
      crossOriginResourcePolicy: "cross-origin",
    }),
  );

  app.get(MEDIA_ROUTES.upload, async (http) => {
    const upload = parseUpload(http.req, await requireActiveUser(context, http.req));
    return http.json(await getUploadStatus(context, upload), 200, { "Cache-Control": "no-store" });
  });

  app.put(MEDIA_ROUTES.upload, async (http) => {
    const upload = parseUpload(http.req, await requireActiveUser(context, http.req));
    const chunkIndex = parseInput(chunkHeadersSchema, http.req.header())[UPLOAD_HEADERS.chunkIndex];
    return http.json(
      await receiveChunk(context, upload, chunkIndex, new Uint8Array(await http.req.arrayBuffer())),
    );
  });

  app.post(MEDIA_ROUTES.urls, async (http) => {
    const user = await requireActiveUser(context, http.req);
    const body = await http.req.json<unknown>().catch(() => null);
    const expiresAt = new Date(Date.parse(context.getNow()) + MEDIA_URL_TTL_SECONDS * 1000);
    const result: MediaUrls = { urls: {}, expires_at: expiresAt.toISOString() };
    await Promise.all(
      parseInput(urlRequestSchema, body).remote_keys.map(async (remoteKey) => {
        if (await canViewMedia(context, user, remoteKey))
          result.urls[remoteKey] = createMediaUrl(context, remoteKey);
      }),
    );
    return http.json(result);
  });

  app.get(FILE_ROUTE, async (http) => {
    const { ownerId, sha256 } = http.req.param();
    const remoteKey = buildRemoteKey(ownerId, sha256);
    const validitySeconds = getRemainingValidity(context, remoteKey, http.req.query());
    if (validitySeconds === 0)
      throw new HTTPException(403, { message: "The URL has expired or its signature is invalid" });
    const file = await readMedia(context, remoteKey);
    if (!file) return http.notFound();
    return http.body(file.bytes, 200, {
      "Content-Type": file.mime,
      // A PDF can hold scripts, so it is downloaded instead of opened on this origin.
      "Content-Disposition":
        file.mime === "application/pdf" ? `attachment; filename="${sha256.slice(0, 12)}.pdf"` : "inline",
      "Cache-Control": `private, max-age=${validitySeconds}, immutable`,
    });
  });

  app.delete(FILE_ROUTE, async (http) => {
    const user = await requireActiveUser(context, http.req);
    const { ownerId, sha256 } = http.req.param();
    if (ownerId !== user.id)
      throw new HTTPException(403, { message: `User ${user.id} does not own the file` });
    const remoteKey = parseInput(remoteKeySchema, buildRemoteKey(ownerId, sha256));
    const snapshot = await getManifestReference(context, remoteKey).get();
    if (await isMediaInUse(context, remoteKey))
      throw new HTTPException(409, { message: `A document holds the key ${remoteKey}` });
    await removeFile(context, snapshot);
    return http.body(null, 204);
  });

  app.notFound(() => createProblemResponse(404, "No such route or file"));
  app.onError((error) => {
    if (error instanceof HTTPException) return createProblemResponse(error.status, error.message);
    logError("Media request failed", { error: String(error) });
    return createProblemResponse(500, "The request failed and can be repeated");
  });
  return app;
}
