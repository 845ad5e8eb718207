import type { RouteDefinition } from "../../navigation/routeTypes";

export const trackingRoutes: RouteDefinition[] = [];
