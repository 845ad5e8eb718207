import type { RouteDefinition } from "../../navigation/routeTypes";

export const diagnosticsRoutes: RouteDefinition[] = [
  { name: "Diagnostics", path: "diagnostics", audiences: ["driver", "dispatcher"] },
];
