import { GrpcStatus } from "firebase-admin/firestore";
import pRetry from "p-retry";

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/** Runs `operation` again when its commit conflicts with a concurrent write. `operation` must re-read its inputs. */
export function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  return pRetry(operation, {
    retries: 12,
    minTimeout: 10,
    maxTimeout: 1000,
    randomize: true,
    shouldRetry: ({ error }) => "code" in error && CONFLICT_CODES.includes(error.code),
  });
}
