import type { RouteDefinition } from "../../navigation/routeTypes";

export const settingsRoutes: RouteDefinition[] = [];
