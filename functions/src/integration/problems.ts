import { STATUS_CODES } from "node:http";
import type { FieldError } from "@tallyway/domain/transports/transportRequest";
import { HttpsError } from "firebase-functions/https";
import { HTTPException } from "hono/http-exception";
import * as z from "zod";

export const PROBLEM_CONTENT_TYPE = "application/problem+json";

export const fieldErrorsSchema = z.array(z.object({ field: z.string(), message: z.string() }));

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    errors: fieldErrorsSchema,
  })
  .meta({ id: "Problem", description: "RFC 9457 problem details." });

interface ProblemOptions {
  errors?: FieldError[];
  headers?: Record<string, string>;
  extensions?: Record<string, unknown>;
}

/** An error that the API answers as `application/problem+json`. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    detail: string,
    private readonly options: ProblemOptions = {},
  ) {
    super(detail);
  }

  toResponse(): Response {
    const { status, message: detail } = this;
    const { errors = [], headers, extensions } = this.options;
    const body = { type: "about:blank", title: STATUS_CODES[status], status, detail, errors, ...extensions };
    return new Response(JSON.stringify(body), {
      status,
      headers: { ...headers, "content-type": PROBLEM_CONTENT_TYPE },
    });
  }
}

export function createValidationProblem(errors: FieldError[]): Problem {
  return new Problem(422, "The request is invalid; see errors", { errors });
}

/** Returns null for an unexpected error, whose message must not reach the client. */
export function convertToProblem(error: Error): Problem | null {
  if (error instanceof Problem) return error;
  if (error instanceof HTTPException) return new Problem(error.status, error.message);
  if (!(error instanceof HttpsError)) return null;
  return new Problem(error.code === "failed-precondition" ? 409 : error.httpErrorCode.status, error.message);
}
