import type { RouteDefinition } from "../../navigation/routeTypes";

export const overviewRoutes: RouteDefinition[] = [];
