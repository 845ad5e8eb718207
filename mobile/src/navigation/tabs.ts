import type { Role } from "@tallyway/domain/model/users";
import type { IconName } from "../theme/icons";
import type { TabParams } from "./routeTypes";

export type TabName = keyof TabParams;

/** The stack route that holds the tab navigator. */
export const TABS_ROUTE_NAME = "Tabs";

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

/** In display order; the first tab is the role's start screen. */
export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  driver: ["Transports", "Chats", "Settings"],
  dispatcher: ["Board", "Transports", "FleetMap", "Overview", "Team", "Chats", "Settings"],
  stakeholder: ["Tracking", "Board", "FleetMap", "Overview", "Chats", "Settings"],
};

const MAX_PHONE_TAB_COUNT = 5;
const OVERFLOW_ORDER: TabName[] = ["Overview", "Team"];

export interface TabLayout {
  visibleTabs: TabName[];
  /** Tabs that do not fit a phone's tab bar. Settings lists them. */
  overflowTabs: TabName[];
}

interface TabConditions {
  role: Role;
  isWide: boolean;
  hasOwnTransports: boolean;
  isMapLicensed: boolean;
  isChatLicensed: boolean;
}

export function arrangeTabs({
  role,
  isWide,
  hasOwnTransports,
  isMapLicensed,
  isChatLicensed,
}: TabConditions): TabLayout {
  const availability: Partial<Record<TabName, boolean>> = {
    Transports: role === "driver" || hasOwnTransports,
    FleetMap: isMapLicensed,
    // A carrier's support threads need no licence.
    Chats: role !== "stakeholder" || isChatLicensed,
  };
  const tabs = TABS_BY_ROLE[role].filter((name) => availability[name] ?? true);
  const excessCount = isWide ? 0 : Math.max(0, tabs.length - MAX_PHONE_TAB_COUNT);
  const overflowTabs = OVERFLOW_ORDER.slice(0, excessCount);
  return { visibleTabs: tabs.filter((name) => !overflowTabs.includes(name)), overflowTabs };
}
