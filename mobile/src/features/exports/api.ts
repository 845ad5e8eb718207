import {
  EXPORT_FUNCTION_NAME,
  EXPORT_ROUTES,
  type StopRowsResponse,
} from "@tallyway/domain/exports/exportProtocol";
import pRetry from "p-retry";
import { getActiveLanguage } from "../../i18n/i18n";
import { fetchFunction } from "../../services/firebase/callServer";
import { getErrorCode, ServerError } from "../../services/firebase/serverError";

const REPORT_TIMEOUT_MS = 300_000;
const STOP_ROWS_TIMEOUT_MS = 60_000;
const RETRY_COUNT = 2;
const TRANSIENT_ERROR_CODES = ["unavailable", "resource-exhausted", "internal"];

/** Both routes only read, so a request can be repeated. */
function postRequest<Result>(
  route: string,
  input: object,
  options: { timeoutMs: number; signal?: AbortSignal },
  readBody: (response: Response) => Promise<Result>,
): Promise<Result> {
  const sendRequest = async (): Promise<Result> => {
    const response = await fetchFunction(EXPORT_FUNCTION_NAME + route, {
      ...options,
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(input),
    });
    return readBody(response).catch((error: unknown) => {
      throw new ServerError("unavailable", `The response body of ${route} is incomplete: ${String(error)}`);
    });
  };
  return pRetry(sendRequest, {
    retries: RETRY_COUNT,
    shouldRetry: ({ error }) => TRANSIENT_ERROR_CODES.includes(getErrorCode(error)),
  });
}

export function fetchReport(transportId: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  return postRequest(
    EXPORT_ROUTES.report,
    { transport_id: transportId, language: getActiveLanguage() },
    { timeoutMs: REPORT_TIMEOUT_MS, signal },
    async (response) => new Uint8Array(await response.arrayBuffer()),
  );
}

export function fetchStopRows(transportIds: string[], signal: AbortSignal): Promise<StopRowsResponse> {
  return postRequest(
    EXPORT_ROUTES.stops,
    { transport_ids: transportIds },
    { timeoutMs: STOP_ROWS_TIMEOUT_MS, signal },
    (response) => response.json(),
  );
}
