import type * as z from "zod";

/** Name of the one callable function, which routes `{ name, input }` to an operation. */
export const CALLABLE_FUNCTION_NAME = "handleAppCall";

/** The contract of one operation, shared by the app and the server. */
export interface Callable<Schema extends z.ZodType = z.ZodType, Result = unknown> {
  name: string;
  inputSchema: Schema;
  /** Never set; it carries the result type. */
  result?: Result;
}

/** Curried so that `Result` is explicit while `Schema` is inferred. */
export function defineCallable<Result = void>(): <Schema extends z.ZodType>(
  name: string,
  inputSchema: Schema,
) => Callable<Schema, Result> {
  return (name, inputSchema) => ({ name, inputSchema });
}
