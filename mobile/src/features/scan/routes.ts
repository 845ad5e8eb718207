import type { RouteDefinition } from "../../navigation/routeTypes";

export const scanRoutes: RouteDefinition[] = [];
