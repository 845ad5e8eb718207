import type { RouteDefinition } from "../../navigation/routeTypes";

export const authRoutes: RouteDefinition[] = [];
