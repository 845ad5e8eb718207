import { createHash } from "node:crypto";
import type { LinkKind } from "@tallyway/domain/callables/links";
import { html, raw } from "hono/html";
import type { View } from "./views";

export interface PageBundle {
  script: string;
  style: string;
}

export type PageBundles = Record<LinkKind, PageBundle>;

function buildHashSource(content: string): string {
  return `'sha256-${createHash("sha256").update(content).digest("base64")}'`;
}

export function buildPagePolicy({ script, style }: PageBundle): string {
  return [
    "default-src 'none'",
    `script-src ${buildHashSource(script)}`,
    `style-src ${buildHashSource(style)}`,
    "img-src 'self' blob: data:",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    "require-trusted-types-for 'script'",
  ].join("; ");
}

/**
 * Returns one document with its style, script and first view, so that the first paint needs one round trip.
 * The head names no transport, because messengers show it in their previews.
 */
export async function renderPage(bundle: PageBundle, view: View): Promise<string> {
  const viewJson = JSON.stringify(view).replaceAll("<", "\\u003c");
  const page = await html`<!doctype html>
    <html lang="${view.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width,initial-scale=1,interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>Tallyway</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${bundle.style}</style>`)}
      </head>
      <body>
        <noscript>${view.frameLabels.noScript}</noscript>
        ${raw(`<script id="view" type="application/json">${viewJson}</script><script>${bundle.script}</script>`)}
      </body>
    </html>`;
  return page.toString();
}
