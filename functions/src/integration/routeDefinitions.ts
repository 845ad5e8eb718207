import type { OpenAPIHono } from "@hono/zod-openapi";
import type { Feature, Principal } from "@tallyway/domain/model/companies";
import type { MiddlewareHandler } from "hono";
import type * as z from "zod";
import { requireFeature } from "../calls/authorization";
import type { ServerContext } from "../context";
import type { WebhookClient } from "../webhooks/webhookClient";
import { PROBLEM_CONTENT_TYPE, problemSchema } from "./problems";

/** What a route handler finds in `http.var`. */
export interface RequestScope {
  context: ServerContext;
  /** The principal of the request's API key. */
  principal: Principal;
  webhookClient: WebhookClient;
}

export type ApiEnvironment = { Variables: RequestScope };
export type Api = OpenAPIHono<ApiEnvironment>;

interface JsonContent<Schema> {
  description: string;
  content: { "application/json": { schema: Schema } };
}

export function describeJson<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): JsonContent<Schema> {
  return { description, content: { "application/json": { schema } } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { ...describeJson("", schema), required: true };
}

export const PROBLEM_RESPONSES = {
  "4XX": {
    description: "The request was refused.",
    content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
  },
};

/** Route middleware that answers 403 while the principal's licence flag `feature` is off. */
export function requireFlag(feature: Feature): MiddlewareHandler<ApiEnvironment> {
  return (http, next) => {
    requireFeature(http.var.principal, feature);
    return next();
  };
}
