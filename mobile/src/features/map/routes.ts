import type { RouteDefinition } from "../../navigation/routeTypes";

export const mapRoutes: RouteDefinition[] = [];
