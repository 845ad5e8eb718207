import type { Callable } from "@tallyway/domain/callables/defineCallable";
import type { UserProfile } from "@tallyway/domain/model/users";
import { listFieldErrors } from "@tallyway/domain/transports/transportRequest";
import { HttpsError } from "firebase-functions/https";
import type * as z from "zod";
import type { ServerContext } from "../context";
import { findDocument } from "../store/collections";

export interface Caller {
  uid: string;
  email: string;
  /** Time of the last sign-in with credentials, in seconds since the epoch. */
  authTime: number;
  /** The `X-Forwarded-For` header. */
  forwardedFor: string | undefined;
}

export interface CallHandler {
  name: string;
  handleCall: (context: ServerContext, caller: Caller, input: unknown) => Promise<unknown>;
}

/** Defines an operation for any signed-in caller, with or without a profile. */
export function defineSignedInCallHandler<Schema extends z.ZodType, Result>(
  { name, inputSchema }: Callable<Schema, Result>,
  handleInput: (context: ServerContext, caller: Caller, input: z.output<Schema>) => Promise<Result>,
): CallHandler {
  return {
    name,
    handleCall: async (context, caller, input) => {
      const result = inputSchema.safeParse(input);
      if (result.success) return handleInput(context, caller, result.data);
      throw new HttpsError("invalid-argument", `Invalid input for ${name}`, {
        errors: listFieldErrors(result.error),
      });
    },
  };
}

/** Defines an operation for callers whose profile is active. */
export function defineCallHandler<Schema extends z.ZodType, Result>(
  callable: Callable<Schema, Result>,
  handleInput: (context: ServerContext, user: UserProfile, input: z.output<Schema>) => Promise<Result>,
): CallHandler {
  return defineSignedInCallHandler(callable, async (context, caller, input) => {
    const user = await findDocument(context, "users", caller.uid);
    if (user?.status !== "active")
      throw new HttpsError("permission-denied", `User ${caller.uid} has no active profile`);
    return handleInput(context, user, input);
  });
}
