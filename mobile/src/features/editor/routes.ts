import type { RouteDefinition } from "../../navigation/routeTypes";

export const editorRoutes: RouteDefinition[] = [
  { name: "EditTransport", path: "editor/:transportId?", audiences: ["dispatcher"] },
];
