import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { csrf } from "hono/csrf";
import type { StopService } from "../stack/emulators";
import { listenOnLoopback } from "../stack/listenOnLoopback";
import { renderTmsPage, type ReceivedMessage } from "./renderTmsPage";

/**
 * A stand-in for a principal's system. `POST /webhook` records a message, `GET /messages` lists the messages in
 * order of arrival (`?reference=` filters them), and `GET /` shows them. `sendOrder` backs the page's button.
 */
export function startMockTms(port: number, sendOrder?: () => Promise<string>): Promise<StopService> {
  const messages: ReceivedMessage[] = [];
  const app = new Hono();
  app.post("/webhook", async (context) => {
    messages.push(await context.req.json<ReceivedMessage>());
    return context.body(null, 204);
  });
  app.get("/messages", (context) => {
    const reference = context.req.query("reference");
    return context.json(
      messages.filter((message) => reference === undefined || message.reference === reference),
    );
  });
  app.get("/", (context) => context.html(renderTmsPage(messages, context.req.query("sent"))));
  if (sendOrder)
    app.post("/orders", csrf(), async (context) => context.redirect(`/?sent=${await sendOrder()}`, 303));
  const handleRequest = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  return listenOnLoopback(port, (request, response) => void handleRequest(request, response));
}
