import type { Callable } from "@tallyway/domain/callables/defineCallable";
import type * as z from "zod";
import { getDependencies } from "../../dependencies";
import { sendAuthorizedRequest, type AuthorizedRequest, type CallOptions } from "./authorizedRequest";
import { createFunctionEndpoint } from "./currentUser";
import { callFunction } from "./functionClient";

/** Runs a server operation as the signed-in user. Rejects with a `ServerError`. */
export function callServer<Schema extends z.ZodType, Result>(
  callable: Callable<Schema, Result>,
  input: z.input<Schema>,
  options?: CallOptions,
): Promise<Result> {
  return callFunction(createFunctionEndpoint(getDependencies().firebase), callable, input, options);
}

/** Requests `path`, which starts with a function's name, as the signed-in user. Rejects with a `ServerError`. */
export function fetchFunction(path: string, init?: AuthorizedRequest): Promise<Response> {
  return sendAuthorizedRequest(createFunctionEndpoint(getDependencies().firebase), path, init);
}
