import {
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Platform } from "react-native";
import { getDependencies } from "../dependencies";
import { getReturnPath, setReturnLocation } from "./returnLocation";
import { ALL_ROUTES, type AppRoute } from "./routes";
import { isTabName, TABS_ROUTE_NAME } from "./tabs";
import { navigationRef } from "./useAppNavigation";
import type { NavigationScope } from "./useNavigationScope";

type Linking = LinkingOptions<ParamListBase>;

interface LinkingProps {
  linking: Linking;
  initialState: InitialState | undefined;
  onReady: () => void;
  onStateChange: (state: NavigationState | undefined) => void;
}

let isLaunchUrlHandled = false;

function buildPathConfig(routes: AppRoute[], initialRouteName: string): Linking["config"] {
  const getPaths = (isTab: boolean): Record<string, string> =>
    Object.fromEntries(
      routes.filter(({ name }) => isTabName(name) === isTab).map(({ name, path }) => [name, path]),
    );
  const tabsConfig = { exact: false, screens: getPaths(true) };
  return {
    initialRouteName,
    screens: { ...getPaths(false), [TABS_ROUTE_NAME]: tabsConfig },
  };
}

function requiresActiveUser(path: string): boolean {
  const routes = ALL_ROUTES.filter(
    ({ audiences }) => !audiences.includes("visitor") && !audiences.includes("applicant"),
  );
  return getStateFromPath(path, buildPathConfig(routes, TABS_ROUTE_NAME)) !== undefined;
}

/** Returns the NavigationContainer props that map URLs to the routes of `scope` and resume after a sign-in. */
export function createLinkingProps({ key, routes, homeRouteName }: NavigationScope): LinkingProps {
  const config = buildPathConfig(routes, homeRouteName);
  const isUserActive = homeRouteName === TABS_ROUTE_NAME;
  const returnPath = isUserActive ? getReturnPath(key) : null;
  const returnState = returnPath ? getStateFromPath(returnPath, config) : undefined;

  function recordLocation(state: NavigationState | undefined): void {
    if (isUserActive && state) setReturnLocation({ path: getPathFromState(state, config), scopeKey: key });
  }

  return {
    linking: {
      prefixes: [createURL(""), getDependencies().webAppUrl],
      config,
      ...(isLaunchUrlHandled && { getInitialURL: () => null }),
      getStateFromPath: (path, options) => {
        // After launch, the browser's address is the previous session's location, not a new link.
        const isNewLink = Platform.OS !== "web" || !isLaunchUrlHandled;
        if (!isUserActive && isNewLink && requiresActiveUser(path))
          setReturnLocation({ path, scopeKey: null });
        return getStateFromPath(path, options);
      },
    },
    initialState: isLaunchUrlHandled ? (returnState ?? { routes: [{ name: homeRouteName }] }) : undefined,
    onReady: () => {
      isLaunchUrlHandled = true;
      recordLocation(navigationRef.getRootState());
    },
    onStateChange: recordLocation,
  };
}
