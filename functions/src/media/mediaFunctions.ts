import { getRequestListener } from "@hono/node-server";
import { MEDIA_FUNCTION_NAME } from "@tallyway/domain/media/mediaProtocol";
import { onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import type { Hono } from "hono";
import type { GetContext } from "../context";
import { createMediaApp } from "./createMediaApp";
import { sweepMedia } from "./sweepMedia";

export function createMediaFunctions(getContext: GetContext): Record<string, unknown> {
  let app: Hono | undefined;
  const handleRequest = getRequestListener(
    (request) => (app ??= createMediaApp(getContext())).fetch(request),
    {
      overrideGlobalObjects: false,
    },
  );
  return {
    // The app answers preflights itself, with a lifetime. A download is held in memory, which limits concurrency.
    [MEDIA_FUNCTION_NAME]: onRequest({ cors: false, memory: "1GiB", concurrency: 30 }, handleRequest),
    sweepMedia: onSchedule({ schedule: "every 1 hours", timeoutSeconds: 1800 }, () =>
      sweepMedia(getContext()),
    ),
  };
}
