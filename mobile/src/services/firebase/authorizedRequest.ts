import { getErrorCode, ServerError } from "./serverError";

const DEFAULT_TIMEOUT_MS = 30_000;

const CODE_BY_HTTP_STATUS: Record<number, string> = {
  400: "invalid-argument",
  401: "unauthenticated",
  403: "permission-denied",
  404: "not-found",
  409: "aborted",
  413: "invalid-argument",
  415: "invalid-argument",
  422: "invalid-argument",
  429: "resource-exhausted",
  500: "internal",
};

export interface Endpoint {
  baseUrl: string;
  getIdToken: (forceRefresh: boolean) => Promise<string>;
}

export interface AuthorizedRequest extends RequestInit {
  /** Covers the token refresh, the request and the response body. */
  timeoutMs?: number;
}

export type CallOptions = Pick<AuthorizedRequest, "timeoutMs" | "signal">;

/** The error body of the callable protocol and of Firestore, or a problem document. */
interface ErrorBody extends Record<string, unknown> {
  error?: { status?: string; message?: string; details?: Record<string, unknown> };
  detail?: string;
}

async function readServerError(response: Response): Promise<ServerError> {
  const body: ErrorBody | null = await response.json().catch(() => null);
  const callableCode = body?.error?.status?.toLowerCase().replaceAll("_", "-");
  return new ServerError(
    callableCode ?? CODE_BY_HTTP_STATUS[response.status] ?? "unavailable",
    body?.error?.message ?? body?.detail ?? `The server answered with HTTP status ${response.status}`,
    body?.error?.details ?? body ?? {},
  );
}

/** Sends an authenticated request to `path`. Resolves with a successful response or rejects with a `ServerError`. */
export function sendAuthorizedRequest(
  endpoint: Endpoint,
  path: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...init }: AuthorizedRequest = {},
): Promise<Response> {
  const controller = new AbortController();
  const sendRequest = async (forceRefresh: boolean): Promise<Response> => {
    const headers = new Headers(init.headers);
    headers.set("Authorization", `Bearer ${await endpoint.getIdToken(forceRefresh)}`);
    const response = await fetch(`${endpoint.baseUrl}/${path}`, {
      ...init,
      headers,
      signal: controller.signal,
    });
    // With a wrong device clock the SDK takes an expired token for a valid one.
    if (response.status === 401 && !forceRefresh) return sendRequest(true);
    if (!response.ok) throw await readServerError(response);
    return response;
  };

  return new Promise((resolve, reject) => {
    const abortRequest = (code: string, message: string): void => {
      reject(new ServerError(code, message));
      controller.abort();
    };
    const cancelRequest = (): void => abortRequest("cancelled", `Request to ${path} was cancelled`);
    if (signal?.aborted) return cancelRequest();
    signal?.addEventListener("abort", cancelRequest);
    AbortSignal.timeout(timeoutMs).addEventListener("abort", () =>
      abortRequest("deadline-exceeded", `Request to ${path} exceeded timeoutMs ${timeoutMs}`),
    );
    sendRequest(false)
      .then(resolve, (error: unknown) => reject(toServerError(error)))
      .finally(() => signal?.removeEventListener("abort", cancelRequest));
  });
}

function toServerError(error: unknown): ServerError {
  if (error instanceof ServerError) return error;
  const code = getErrorCode(error);
  const isSessionInvalid = code.startsWith("auth/") && code !== "auth/network-request-failed";
  return new ServerError(isSessionInvalid ? "unauthenticated" : "unavailable", String(error));
}

/** A response that is not JSON, such as the page of a captive portal, counts as `unavailable`. */
export async function postJson<Result>(
  endpoint: Endpoint,
  path: string,
  body: unknown,
  options: CallOptions,
): Promise<Result> {
  const response = await sendAuthorizedRequest(endpoint, path, {
    ...options,
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  return response.json().catch((error: unknown) => {
    throw toServerError(error);
  });
}
