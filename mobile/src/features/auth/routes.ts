import type { RouteDefinition } from "../../navigation/routeTypes";
import AwaitingApprovalScreen from "./screens/AwaitingApprovalScreen";
import SignInScreen from "./screens/SignInScreen";

export const authRoutes: RouteDefinition[] = [
  {
    name: "SignIn",
    path: "sign-in",
    audiences: ["visitor"],
    loadScreen: async () => ({ default: SignInScreen }),
  },
  {
    name: "Register",
    path: "register",
    audiences: ["visitor", "applicant"],
  },
  {
    name: "ResetPassword",
    path: "reset-password",
    audiences: ["visitor"],
  },
  {
    name: "AwaitingApproval",
    path: "approval",
    audiences: ["applicant"],
    loadScreen: async () => ({ default: AwaitingApprovalScreen }),
  },
];
