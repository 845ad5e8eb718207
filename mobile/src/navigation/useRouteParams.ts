import { useRoute } from "@react-navigation/native";
import type { RouteParams } from "./useAppNavigation";

/** Returns the params of the enclosing screen, which must be the route `name`. */
export function useRouteParams<Name extends keyof RouteParams>(name: Name): RouteParams[Name] {
  const route = useRoute();
  if (route.name !== name) throw new Error(`useRouteParams("${name}") was called in route "${route.name}"`);
  return route.params as RouteParams[Name];
}
