import { CALLABLE_FUNCTION_NAME, type Callable } from "@tallyway/domain/callables/defineCallable";
import type * as z from "zod";
import { postJson, type CallOptions, type Endpoint } from "./authorizedRequest";

/** Uses the documented HTTP protocol of callables, because the SDK's client cannot abort a request. */
export async function callFunction<Schema extends z.ZodType, Result>(
  endpoint: Endpoint,
  { name }: Callable<Schema, Result>,
  input: z.input<Schema>,
  options: CallOptions = {},
): Promise<Result> {
  const body = { data: { name, input } };
  return (await postJson<{ result: Result }>(endpoint, CALLABLE_FUNCTION_NAME, body, options)).result;
}
