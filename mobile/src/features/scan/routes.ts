import type { RouteDefinition } from "../../navigation/routeTypes";

export const scanRoutes: RouteDefinition[] = [
  { name: "ScanDocument", path: "scan", audiences: ["driver", "dispatcher"] },
];
