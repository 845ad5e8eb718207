import { OpenAPIHono } from "@hono/zod-openapi";
import { LIMITS } from "@tallyway/domain/limits";
import { listFieldErrors } from "@tallyway/domain/transports/transportRequest";
import { error as logError, info as logInfo } from "firebase-functions/logger";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { routePath } from "hono/route";
import type { ServerContext } from "../context";
import type { WebhookClient } from "../webhooks/webhookClient";
import { API_RATE_LIMITS, createAuthenticationMiddleware } from "./authenticateRequest";
import { convertToProblem, createValidationProblem, Problem } from "./problems";
import type { Api, ApiEnvironment, RequestScope } from "./routeDefinitions";
import { registerAccountRoutes } from "./routes/accountRoutes";
import { registerLinkRoutes } from "./routes/linkRoutes";
import { registerMessageRoutes } from "./routes/messageRoutes";
import { registerOrderRoutes } from "./routes/orderRoutes";
import { registerReportRoutes } from "./routes/reportRoutes";
import { registerStakeholderRoutes } from "./routes/stakeholderRoutes";
import { registerTransportRoutes } from "./routes/transportRoutes";
import { registerWebhookRoutes } from "./routes/webhookRoutes";

/** Every route that these register needs an API key and appears in the OpenAPI document. */
const ROUTE_GROUPS = [
  registerOrderRoutes,
  registerTransportRoutes,
  registerReportRoutes,
  registerAccountRoutes,
  registerStakeholderRoutes,
  registerWebhookRoutes,
  registerMessageRoutes,
  registerLinkRoutes,
];

/** Logs the route's pattern and never the URL, headers or body, which can hold keys and positions. */
const logRequest: MiddlewareHandler<{ Variables: Partial<RequestScope> }> = async (http, next) => {
  const startedAt = performance.now();
  await next();
  logInfo("API request", {
    method: http.req.method,
    route: routePath(http, -1),
    status: http.res.status,
    principalId: http.var.principal?.id,
    durationMs: Math.round(performance.now() - startedAt),
  });
};

function handleError(error: Error, http: Context): Response {
  const problem = convertToProblem(error);
  if (problem) return problem.toResponse();
  logError("API request failed", { route: routePath(http, -1), error: error.stack });
  return new Problem(500, "The request failed; send it again").toResponse();
}

export function createApi(
  context: ServerContext,
  webhookClient: WebhookClient,
  rateLimits = API_RATE_LIMITS,
): Api {
  const api = new OpenAPIHono<ApiEnvironment>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationProblem(listFieldErrors(result.error));
    },
  });
  api.onError(handleError);
  api.notFound(() =>
    new Problem(404, "No route has this method and path; see /v1/openapi.json").toResponse(),
  );

  api.openAPIRegistry.registerComponent("securitySchemes", "apiKey", { type: "http", scheme: "bearer" });
  api.doc31("/v1/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Tallyway API", version: "1" },
    servers: [{ url: `${context.config.functionsBaseUrl}/api` }],
    security: [{ apiKey: [] }],
  });

  api.use(logRequest);
  api.use((http, next) => {
    http.set("context", context);
    http.set("webhookClient", webhookClient);
    http.header("cache-control", "no-store");
    return next();
  });
  api.use(createAuthenticationMiddleware(rateLimits));
  api.use(
    bodyLimit({
      maxSize: LIMITS.maxRequestBytes,
      onError: () =>
        new Problem(413, `A request body has at most ${LIMITS.maxRequestBytes} bytes`).toResponse(),
    }),
  );
  for (const registerRoutes of ROUTE_GROUPS) registerRoutes(api);
  return api;
}
