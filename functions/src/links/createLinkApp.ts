import { LANGUAGES } from "@tallyway/domain/model/languages";
import { error as logError } from "firebase-functions/logger";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { HTTPException } from "hono/http-exception";
import { languageDetector } from "hono/language";
import { secureHeaders } from "hono/secure-headers";
import type { ServerContext } from "../context";
import { Problem } from "../integration/problems";
import { findDocument } from "../store/collections";
import { createDriverRoutes } from "./driverRoutes";
import {
  getLanguage,
  LINK_RATE_LIMITS,
  requireFileRequest,
  sendImage,
  type LinkEnvironment,
} from "./linkRequests";
import { createPageRoutes } from "./pageRoutes";
import type { PageBundles } from "./renderPage";
import { findSignatureKey, readTracking, readTrackingVersion } from "./trackingView";
import { LOCALES } from "./translations";

const TRACKING_PAGE = {
  kind: "tracking",
  readVersion: readTrackingVersion,
  readContent: readTracking,
} as const;

export function createLinkApp(
  context: ServerContext,
  bundles: PageBundles,
  rateLimits = LINK_RATE_LIMITS,
): Hono<LinkEnvironment> {
  const app = new Hono<LinkEnvironment>();
  app.use(
    compress(),
    secureHeaders({ xFrameOptions: "DENY" }),
    languageDetector({
      supportedLanguages: [...LANGUAGES],
      fallbackLanguage: "en",
      order: ["querystring", "header"],
      caches: false,
    }),
    async (http, next) => {
      http.set("context", context);
      await next();
      http.header("cache-control", "no-store");
      http.header("x-robots-tag", "noindex");
      if (!http.res.headers.has("content-security-policy"))
        http.header("content-security-policy", "default-src 'none'");
    },
  );

  const trackingRoutes = createPageRoutes(TRACKING_PAGE, bundles.tracking, rateLimits);
  trackingRoutes.get("/:token/signatures/:id", async (http) => {
    const { access, id } = requireFileRequest(http);
    return sendImage(
      http,
      await findSignatureKey(context, access, await findDocument(context, "proofs", id)),
    );
  });
  app.route("/tracking", trackingRoutes);
  app.route("/driver", createDriverRoutes(bundles.driver, rateLimits));

  app.onError((error, http) => {
    if (error instanceof HTTPException) return error.getResponse();
    if (error instanceof Problem) return error.toResponse();
    // Never the URL, which holds the token.
    logError("Link request failed", { error: error.stack });
    return http.text(LOCALES[getLanguage(http)].frame.failed, 500);
  });
  return app;
}
