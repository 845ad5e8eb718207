import { EXPORT_ROUTES } from "@tallyway/domain/exports/exportProtocol";
import { createExportApp } from "@tallyway/functions/exports/createExportApp";
import { buildIdToken } from "./mediaRequests";

/** Sends export requests as `uid` to the real handler, in this process. A null `uid` is signed out. */
export function createExportClient({ context, projectId }, uid) {
  const headers = uid ? { authorization: `Bearer ${buildIdToken(projectId, uid)}` } : {};
  const sendRequest = (route, input) =>
    createExportApp(context).request(route, { method: "POST", headers, body: JSON.stringify(input) });
  return {
    requestReport: (transportId, language = "en") =>
      sendRequest(EXPORT_ROUTES.report, { transport_id: transportId, language }),
    requestStopRows: (transportIds) => sendRequest(EXPORT_ROUTES.stops, { transport_ids: transportIds }),
  };
}
