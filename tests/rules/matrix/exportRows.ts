import { createExportClient } from "../../support/exportRequests";
import { grantActive } from "./cases";
import { RUNNING } from "./dataset";

function buildExportRow(route, sendExportRequest, isGranted = () => true) {
  return {
    name: route,
    route,
    grants: [...grantActive(["dispatcher"]), ...grantActive(["stakeholder"], "tracking")],
    sendRequest: async (environment, identity) => {
      const response = await sendExportRequest(
        createExportClient(environment, identity.isSignedOut ? null : identity.id),
      );
      if (response.ok && (await isGranted(response))) return;
      const code = [200, 401, 403, 404].includes(response.status) ? "permission-denied" : "unknown";
      throw Object.assign(new Error(`${route} answered ${response.status}`), { code });
    },
  };
}

export const EXPORT_ROWS = [
  buildExportRow("POST /report", (client) => client.requestReport(RUNNING.id)),
  buildExportRow(
    "POST /stops",
    (client) => client.requestStopRows([RUNNING.id]),
    async (response) => (await response.json()).rows.length > 0,
  ),
];
