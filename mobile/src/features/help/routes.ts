import type { RouteDefinition } from "../../navigation/routeTypes";

export const helpRoutes: RouteDefinition[] = [
  { name: "Help", path: "help", audiences: ["visitor", "applicant", "driver", "dispatcher", "stakeholder"] },
];
