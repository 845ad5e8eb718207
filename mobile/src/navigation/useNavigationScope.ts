import { useMemo } from "react";
import { useSessionEndStore } from "../features/auth/sessionEnd";
import { useSessionStore } from "../store/sessionStore";
import { listRoutes, type AppRoute } from "./routes";
import { TABS_ROUTE_NAME } from "./tabs";

/** The routes that the current session may open. */
export interface NavigationScope {
  /** Changes when navigation state must be discarded. It stays the same throughout a registration. */
  key: string;
  homeRouteName: typeof TABS_ROUTE_NAME | "SignIn" | "Register" | "AwaitingApproval";
  routes: AppRoute[];
}

/** Returns null until the stored session has been restored. */
export function useNavigationScope(): NavigationScope | null {
  const status = useSessionStore((state) => state.status);
  const userId = useSessionStore((state) => state.profile?.id);
  const role = useSessionStore((state) => state.profile?.role);
  const signedOutCount = useSessionEndStore((state) => state.signedOutCount);

  return useMemo((): NavigationScope | null => {
    const key = `guest ${signedOutCount}`;
    const applicantRoutes = listRoutes("applicant");
    const excludeRoute = (name: AppRoute["name"]): AppRoute[] =>
      applicantRoutes.filter((route) => route.name !== name);
    const visitorScope: NavigationScope = { key, homeRouteName: "SignIn", routes: listRoutes("visitor") };
    switch (status) {
      case "loading":
        // The form that started the session stays mounted until the profile is known.
        return signedOutCount > 0 ? visitorScope : null;
      case "signed_out":
        return visitorScope;
      case "no_profile":
        return { key, homeRouteName: "Register", routes: excludeRoute("AwaitingApproval") };
      case "unavailable":
        return { key, homeRouteName: "AwaitingApproval", routes: applicantRoutes };
      case "pending":
      case "blocked":
        return { key, homeRouteName: "AwaitingApproval", routes: excludeRoute("Register") };
      case "active":
        return role
          ? { key: `${userId} ${role}`, homeRouteName: TABS_ROUTE_NAME, routes: listRoutes(role) }
          : null;
    }
  }, [status, userId, role, signedOutCount]);
}
