import type { RouteDefinition } from "../../navigation/routeTypes";

export const transportRoutes: RouteDefinition[] = [
  { name: "Transports", path: "transports", audiences: ["driver", "dispatcher"] },
  {
    name: "TransportDetail",
    path: "transports/:transportId",
    audiences: ["driver", "dispatcher", "stakeholder"],
  },
  {
    name: "StopDetail",
    path: "transports/:transportId/stops/:stopId",
    audiences: ["driver", "dispatcher", "stakeholder"],
  },
];
