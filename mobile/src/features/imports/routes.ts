import type { RouteDefinition } from "../../navigation/routeTypes";

export const importRoutes: RouteDefinition[] = [
  { name: "ImportTransports", path: "import", audiences: ["dispatcher"] },
];
