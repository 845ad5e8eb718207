import type { RouteDefinition } from "../../navigation/routeTypes";

export const overviewRoutes: RouteDefinition[] = [
  { name: "Overview", path: "overview", audiences: ["dispatcher", "stakeholder"] },
];
