import type { RouteDefinition } from "../../navigation/routeTypes";

export const transportRoutes: RouteDefinition[] = [
  {
    name: "Transports",
    path: "transports",
    audiences: ["driver", "dispatcher"],
    loadScreen: () => import("./screens/TransportsScreen"),
  },
  {
    name: "TransportDetail",
    path: "transports/:transportId",
    audiences: ["driver", "dispatcher", "stakeholder"],
    loadScreen: () => import("./screens/TransportDetailScreen"),
  },
  {
    name: "StopDetail",
    path: "transports/:transportId/stops/:stopId",
    audiences: ["driver", "dispatcher", "stakeholder"],
    loadScreen: () => import("./screens/StopDetailScreen"),
  },
];
