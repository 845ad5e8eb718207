import type { RouteDefinition } from "../../navigation/routeTypes";

export const authRoutes: RouteDefinition[] = [
  { name: "SignIn", path: "sign-in", audiences: ["visitor"] },
  { name: "Register", path: "register", audiences: ["visitor", "applicant"] },
  { name: "ResetPassword", path: "reset-password", audiences: ["visitor"] },
  { name: "AwaitingApproval", path: "approval", audiences: ["applicant"] },
];
