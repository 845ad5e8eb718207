import type { RouteDefinition } from "../../navigation/routeTypes";

export const editorRoutes: RouteDefinition[] = [];
