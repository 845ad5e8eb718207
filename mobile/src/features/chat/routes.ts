import type { RouteDefinition } from "../../navigation/routeTypes";

const audiences = ["driver", "dispatcher", "stakeholder"] as const;

export const chatRoutes: RouteDefinition[] = [
  { name: "Chats", path: "chats", audiences },
  { name: "Chat", path: "chats/:channelId", audiences },
];
