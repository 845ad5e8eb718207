import type { RouteDefinition } from "../../navigation/routeTypes";

export const trackingRoutes: RouteDefinition[] = [
  { name: "Tracking", path: "tracking", audiences: ["stakeholder"] },
];
