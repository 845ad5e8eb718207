import { getRequestListener } from "@hono/node-server";
import { EXPORT_FUNCTION_NAME } from "@tallyway/domain/exports/exportProtocol";
import { onRequest } from "firebase-functions/https";
import type { Hono } from "hono";
import type { GetContext } from "../context";
import { createExportApp } from "./createExportApp";

export function createExportFunctions(getContext: GetContext): Record<string, unknown> {
  let app: Hono | undefined;
  const handleRequest = getRequestListener(
    (request) => (app ??= createExportApp(getContext())).fetch(request),
    { overrideGlobalObjects: false },
  );
  return {
    // A report is built in memory with its images, which limits concurrency.
    [EXPORT_FUNCTION_NAME]: onRequest(
      { cors: false, memory: "2GiB", concurrency: 4, timeoutSeconds: 300 },
      handleRequest,
    ),
  };
}
