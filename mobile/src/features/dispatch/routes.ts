import type { RouteDefinition } from "../../navigation/routeTypes";

export const dispatchRoutes: RouteDefinition[] = [
  { name: "Board", path: "board", audiences: ["dispatcher", "stakeholder"] },
];
