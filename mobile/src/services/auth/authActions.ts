import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
} from "firebase/auth";
import { getDependencies } from "../../dependencies";
import { useSessionStore } from "../../store/sessionStore";
import { requireCurrentUser } from "../firebase/currentUser";

function getAuth(): Auth {
  return getDependencies().firebase.auth;
}

export async function signIn(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(getAuth(), email.trim(), password);
}

export async function createAccount(email: string, password: string): Promise<void> {
  await createUserWithEmailAndPassword(getAuth(), email.trim(), password);
}

export function sendPasswordReset(email: string): Promise<void> {
  return sendPasswordResetEmail(getAuth(), email.trim());
}

/** Renews `auth_time` of the ID token, which the server checks before it deletes an account. */
export async function reauthenticateUser(password: string): Promise<void> {
  const user = await requireCurrentUser(getAuth());
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? "", password));
}

/** Unsent reports and drafts stay on the device for their author, unless `erasesUnsentData` is set. */
export async function signOut({ erasesUnsentData = false } = {}): Promise<void> {
  const userId = useSessionStore.getState().account?.uid;
  await getAuth().signOut();
  if (erasesUnsentData && userId) await (await import("../../accountModules")).eraseUserData(userId);
}
