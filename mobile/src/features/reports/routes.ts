import type { RouteDefinition } from "../../navigation/routeTypes";

const REPORTER_ROLES = ["driver", "dispatcher"] as const;

export const reportRoutes: RouteDefinition[] = [
  { name: "ReportEvent", path: "transports/:transportId/event", audiences: REPORTER_ROLES },
  { name: "ReportIncident", path: "transports/:transportId/incident", audiences: REPORTER_ROLES },
  {
    name: "CorrectVolumes",
    path: "transports/:transportId/stops/:stopId/volumes",
    audiences: REPORTER_ROLES,
  },
];
