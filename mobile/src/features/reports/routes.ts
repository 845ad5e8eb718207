import type { RouteDefinition } from "../../navigation/routeTypes";

export const reportRoutes: RouteDefinition[] = [];
