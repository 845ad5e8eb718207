import type { LinkKind } from "@tallyway/domain/callables/links";
import { LANGUAGES, type Language } from "@tallyway/domain/model/languages";
import { Hono } from "hono";
import type { ServerContext } from "../context";
import { hashKey } from "../store/hashKey";
import {
  createTokenMiddleware,
  getLanguage,
  type LINK_RATE_LIMITS,
  type LinkEnvironment,
  type LinkRequest,
} from "./linkRequests";
import type { LinkAccess } from "./linkStore";
import { buildPagePolicy, renderPage, type PageBundle } from "./renderPage";
import { LOCALES } from "./translations";
import type { View } from "./views";

const LANGUAGE_NAMES = Object.fromEntries(LANGUAGES.map((language) => [language, LOCALES[language].name]));

export interface PageSource<Content> {
  kind: LinkKind;
  /** Returns a value that changes with the content. Every poll calls it. */
  readVersion: (context: ServerContext, access: LinkAccess) => Promise<unknown>;
  readContent: (context: ServerContext, access: LinkAccess, language: Language) => Promise<Content>;
}

async function readVersion<Content>(
  http: LinkRequest,
  source: PageSource<Content>,
  access: LinkAccess | null,
): Promise<string> {
  const parts = access && (await source.readVersion(http.var.context, access));
  return hashKey(getLanguage(http), parts).slice(0, 16);
}

export async function readView<Content>(
  http: LinkRequest,
  source: PageSource<Content>,
  access: LinkAccess | null,
  version?: string,
): Promise<View<object, Content>> {
  const { context } = http.var;
  const language = getLanguage(http);
  return {
    // Read before the content, so that the next poll finds a change that falls between the two.
    version: version ?? (await readVersion(http, source, access)),
    language,
    languageNames: LANGUAGE_NAMES,
    frameLabels: LOCALES[language].frame,
    labels: LOCALES[language][`${source.kind}Page`],
    content: access && (await source.readContent(context, access, language)),
  };
}

/** Serves a page and its poll. Neither writes anything. All tokens that are not valid get the same answer. */
export function createPageRoutes<Content>(
  source: PageSource<Content>,
  bundle: PageBundle,
  rateLimits: typeof LINK_RATE_LIMITS,
): Hono<LinkEnvironment> {
  const routes = new Hono<LinkEnvironment>();
  const headers = { "content-security-policy": buildPagePolicy(bundle) };
  routes.use("/:token/*", createTokenMiddleware(source.kind, rateLimits));

  routes.get("/:token", async (http) => {
    const view = await readView(http, source, http.var.access);
    return http.html(await renderPage(bundle, view), view.content ? 200 : 410, headers);
  });

  routes.get("/:token/view", async (http) => {
    const { access } = http.var;
    const version = await readVersion(http, source, access);
    if (access && version === http.req.query("version")) return http.body(null, 204);
    const view = await readView(http, source, access, version);
    return http.json(view, view.content ? 200 : 410);
  });
  return routes;
}
