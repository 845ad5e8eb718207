import type { RouteDefinition } from "../../navigation/routeTypes";

export const diagnosticsRoutes: RouteDefinition[] = [];
