import type { Auth, User } from "firebase/auth";
import type { FirebaseConnection } from "./firebaseConnection";
import type { Endpoint } from "./authorizedRequest";
import { ServerError } from "./serverError";

/** Rejects with `unauthenticated` when nobody is signed in, or somebody other than `expectedUserId`. */
export async function requireCurrentUser(auth: Auth, expectedUserId?: string): Promise<User> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user && user.uid === (expectedUserId ?? user.uid)) return user;
  throw new ServerError("unauthenticated", `Expected a session of ${expectedUserId ?? "any user"}`);
}

export function createFunctionEndpoint(
  { auth, functionsBaseUrl }: Pick<FirebaseConnection, "auth" | "functionsBaseUrl">,
  expectedUserId?: string,
): Endpoint {
  return {
    baseUrl: functionsBaseUrl,
    getIdToken: async (forceRefresh) =>
      (await requireCurrentUser(auth, expectedUserId)).getIdToken(forceRefresh),
  };
}
