import type { RouteDefinition } from "../../navigation/routeTypes";

export const transportRoutes: RouteDefinition[] = [];
