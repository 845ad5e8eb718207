import type { RouteDefinition } from "../../navigation/routeTypes";

export const chatRoutes: RouteDefinition[] = [];
