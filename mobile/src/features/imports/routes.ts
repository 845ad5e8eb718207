import type { RouteDefinition } from "../../navigation/routeTypes";

export const importRoutes: RouteDefinition[] = [];
