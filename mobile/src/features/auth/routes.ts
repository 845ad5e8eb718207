import type { RouteDefinition } from "../../navigation/routeTypes";

export const authRoutes: RouteDefinition[] = [
  {
    name: "SignIn",
    path: "sign-in",
    audiences: ["visitor"],
    loadScreen: () => import("./screens/SignInScreen"),
  },
  {
    name: "Register",
    path: "register",
    audiences: ["visitor", "applicant"],
    loadScreen: () => import("./screens/RegisterScreen"),
  },
  {
    name: "ResetPassword",
    path: "reset-password",
    audiences: ["visitor"],
    loadScreen: () => import("./screens/ResetPasswordScreen"),
  },
  {
    name: "AwaitingApproval",
    path: "approval",
    audiences: ["applicant"],
    loadScreen: () => import("./screens/AwaitingApprovalScreen"),
  },
];
