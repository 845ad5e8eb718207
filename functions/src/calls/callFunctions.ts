import { CALLABLE_FUNCTION_NAME } from "@tallyway/domain/callables/defineCallable";
import { onCall } from "firebase-functions/https";
import type { GetContext } from "../context";
import { routeCall } from "./routeCall";

export function createCallFunctions(getContext: GetContext): Record<string, unknown> {
  return {
    [CALLABLE_FUNCTION_NAME]: onCall({ timeoutSeconds: 300 }, ({ auth, data, rawRequest }) => {
      const caller = auth && {
        uid: auth.uid,
        email: auth.token.email ?? "",
        authTime: auth.token.auth_time,
        forwardedFor: rawRequest.get("x-forwarded-for"),
      };
      return routeCall(getContext(), caller ?? null, data);
    }),
  };
}
