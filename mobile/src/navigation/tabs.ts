import type { IconName } from "../theme/icons";
import type { TabParams } from "./routeTypes";

export type TabName = keyof TabParams;

/** The stack route that holds the tab navigator. */
export const TABS_ROUTE_NAME = "Tabs";

/** Every tab, in display order. */
export const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Board: { active: "albums", inactive: "albums-outline" },
  Transports: { active: "cube", inactive: "cube-outline" },
  Tracking: { active: "search", inactive: "search-outline" },
  FleetMap: { active: "map", inactive: "map-outline" },
  Overview: { active: "stats-chart", inactive: "stats-chart-outline" },
  Team: { active: "people", inactive: "people-outline" },
  Chats: { active: "chatbubbles", inactive: "chatbubbles-outline" },
  Settings: { active: "settings", inactive: "settings-outline" },
};

export function isTabName(name: string): name is TabName {
  return name in TAB_ICONS;
}
