import type { RouteDefinition } from "../../navigation/routeTypes";

export const teamRoutes: RouteDefinition[] = [{ name: "Team", path: "team", audiences: ["dispatcher"] }];
