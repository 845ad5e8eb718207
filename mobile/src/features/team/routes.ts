import type { RouteDefinition } from "../../navigation/routeTypes";

export const teamRoutes: RouteDefinition[] = [];
