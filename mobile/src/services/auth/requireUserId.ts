import { useSessionStore } from "../../store/sessionStore";
import { ServerError } from "../firebase/serverError";

export function requireUserId(): string {
  const userId = useSessionStore.getState().account?.uid;
  if (!userId) throw new ServerError("unauthenticated", "The session has no account");
  return userId;
}
