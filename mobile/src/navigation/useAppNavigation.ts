import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from "@react-navigation/native";
import type { StackParams, TabParams } from "./routeTypes";
import { isTabName, TABS_ROUTE_NAME } from "./tabs";

export type RouteParams = TabParams & StackParams;

type Navigate = <Name extends keyof RouteParams>(
  name: Name,
  ...params: undefined extends RouteParams[Name] ? [params?: RouteParams[Name]] : [params: RouteParams[Name]]
) => void;

interface AppNavigation {
  /** Opening a tab closes all pushed screens. */
  navigate: Navigate;
  replace: Navigate;
  /** Returns to the route, or replaces the current screen when the route is not in the stack. */
  popTo: Navigate;
  goBack: () => void;
  /** Merges `params` into those of the focused route. */
  setParams: (params: Record<string, string | undefined>) => void;
}

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type NavigationAction = Parameters<typeof navigationRef.dispatch>[0];

function createNavigate(createAction: (name: string, params?: object) => NavigationAction): Navigate {
  return (name, ...[params]) =>
    navigationRef.dispatch(
      isTabName(name)
        ? CommonActions.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true })
        : createAction(name, params),
    );
}

export const appNavigation: AppNavigation = {
  navigate: createNavigate((name, params) => CommonActions.navigate(name, params)),
  replace: createNavigate((name, params) => StackActions.replace(name, params)),
  popTo: createNavigate((name, params) => StackActions.popTo(name, params)),
  goBack: () => navigationRef.goBack(),
  setParams: (params) => navigationRef.dispatch(CommonActions.setParams(params)),
};

/** Reaches tab and stack routes from any component, inside or outside the navigator. The result is stable. */
export function useAppNavigation(): AppNavigation {
  return appNavigation;
}
