import { reviveWellFormedText } from "@tallyway/domain/model/replaceLoneSurrogates";
import { listFieldErrors } from "@tallyway/domain/transports/transportRequest";
import type * as z from "zod";
import { createValidationProblem, Problem } from "./problems";

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, reviveWellFormedText);
  } catch (error) {
    throw new Problem(400, `The body is not valid JSON. ${String(error)}`);
  }
}

/** For routes that are registered without the generated validators. */
export function validateInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationProblem(listFieldErrors(result.error));
  return result.data;
}
