import type { RouteDefinition } from "../../navigation/routeTypes";

export const dispatchRoutes: RouteDefinition[] = [];
