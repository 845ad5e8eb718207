import type { RouteDefinition } from "../../navigation/routeTypes";

export const helpRoutes: RouteDefinition[] = [];
