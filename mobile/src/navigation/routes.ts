import type { ComponentType } from "react";
import { authRoutes } from "../features/auth/routes";
import AwaitingApprovalScreen from "../features/auth/screens/AwaitingApprovalScreen";
import SignInScreen from "../features/auth/screens/SignInScreen";
import { chatRoutes } from "../features/chat/routes";
import { diagnosticsRoutes } from "../features/diagnostics/routes";
import { dispatchRoutes } from "../features/dispatch/routes";
import { editorRoutes } from "../features/editor/routes";
import { helpRoutes } from "../features/help/routes";
import { importRoutes } from "../features/imports/routes";
import { mapRoutes } from "../features/map/routes";
import { overviewRoutes } from "../features/overview/routes";
import { proofRoutes } from "../features/proof/routes";
import { reportRoutes } from "../features/reports/routes";
import { scanRoutes } from "../features/scan/routes";
import { settingsRoutes } from "../features/settings/routes";
import { teamRoutes } from "../features/team/routes";
import { trackingRoutes } from "../features/tracking/routes";
import { transportRoutes } from "../features/transports/routes";
import { createLazyScreen } from "./createLazyScreen";
import type { RouteDefinition } from "./routeTypes";

export type AppRoute = RouteDefinition & { component: ComponentType };

/** The screens that work before `accountModules` has been downloaded. */
const SIGN_IN_SCREENS: Partial<Record<RouteDefinition["name"], ComponentType>> = {
  SignIn: SignInScreen,
  AwaitingApproval: AwaitingApprovalScreen,
};

async function loadScreen(name: RouteDefinition["name"]): Promise<{ default: ComponentType }> {
  const component = SIGN_IN_SCREENS[name] ?? (await import("../accountModules")).ACCOUNT_SCREENS[name];
  if (!component) throw new Error(`ACCOUNT_SCREENS has no entry for route ${name}`);
  return { default: component };
}

export const ALL_ROUTES: AppRoute[] = [
  ...authRoutes,
  ...chatRoutes,
  ...diagnosticsRoutes,
  ...dispatchRoutes,
  ...editorRoutes,
  ...helpRoutes,
  ...importRoutes,
  ...mapRoutes,
  ...overviewRoutes,
  ...proofRoutes,
  ...reportRoutes,
  ...scanRoutes,
  ...settingsRoutes,
  ...teamRoutes,
  ...trackingRoutes,
  ...transportRoutes,
].map((route) => ({
  ...route,
  component: createLazyScreen(() => loadScreen(route.name)),
}));

export function listRoutes(audience: RouteDefinition["audiences"][number]): AppRoute[] {
  return ALL_ROUTES.filter((route) => route.audiences.includes(audience));
}
