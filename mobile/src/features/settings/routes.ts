import type { RouteDefinition } from "../../navigation/routeTypes";

const ROLES = ["driver", "dispatcher", "stakeholder"] as const;

export const settingsRoutes: RouteDefinition[] = [
  { name: "Settings", path: "settings", audiences: ROLES },
  { name: "Privacy", path: "privacy", audiences: [...ROLES, "visitor", "applicant"] },
];
