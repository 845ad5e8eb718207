import type { RouteDefinition } from "../../navigation/routeTypes";

export const proofRoutes: RouteDefinition[] = [];
