import type { Callable } from "@tallyway/domain/callables/defineCallable";
import type * as z from "zod";
import { getDependencies } from "../../dependencies";
import { createFunctionEndpoint } from "./currentUser";
import { callFunction, requestFunction, type CallOptions, type FunctionRequest } from "./functionClient";

/** Runs a server operation as the signed-in user. Rejects with a `ServerError`. */
export function callServer<Schema extends z.ZodType, Result>(
  callable: Callable<Schema, Result>,
  input: z.input<Schema>,
  options?: CallOptions,
): Promise<Result> {
  return callFunction(createFunctionEndpoint(getDependencies().firebase), callable, input, options);
}

/** Requests `path`, which starts with a function's name, as the signed-in user. Rejects with a `ServerError`. */
export function fetchFunction(path: string, init?: FunctionRequest): Promise<Response> {
  return requestFunction(createFunctionEndpoint(getDependencies().firebase), path, init);
}
