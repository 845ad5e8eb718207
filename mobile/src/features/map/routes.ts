import type { RouteDefinition } from "../../navigation/routeTypes";

export const mapRoutes: RouteDefinition[] = [
  {
    name: "TransportMap",
    path: "transports/:transportId/map",
    audiences: ["driver", "dispatcher", "stakeholder"],
  },
  { name: "FleetMap", path: "fleet", audiences: ["dispatcher", "stakeholder"] },
];
