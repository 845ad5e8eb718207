import { create } from "zustand";
import { resolveConfirmation } from "../../components/feedback/confirmation";
import { setReturnLocation } from "../../navigation/returnLocation";
import { signOut } from "../../services/auth/authActions";
import { useSessionStore } from "../../store/sessionStore";

interface SessionEndState {
  /** How often the session status has become `signed_out` since launch. */
  signedOutCount: number;
  /** The account whose session ended without the user's request. */
  expiredEmail: string | null;
  /** During a deletion the session passes through `blocked` and `no_profile`, whose screens must not show. */
  isDeletingAccount: boolean;
}

export const useSessionEndStore = create<SessionEndState>(() => ({
  signedOutCount: 0,
  isDeletingAccount: false,
  expiredEmail: null,
}));

let isSignOutRequested = false;

/** Distinguishes an expired session, which resumes on the same screen, from a requested sign-out. */
export function watchSessionEnd(): void {
  useSessionStore.subscribe((session, previousSession) => {
    if (session.status !== "signed_out" || previousSession.status === "signed_out") return;
    const expiredEmail = isSignOutRequested ? null : (previousSession.account?.email ?? null);
    if (isSignOutRequested) setReturnLocation(null);
    isSignOutRequested = false;
    resolveConfirmation(false);
    useSessionEndStore.setState(({ signedOutCount }) => ({
      signedOutCount: signedOutCount + 1,
      expiredEmail,
    }));
  });
}

/** Signs out at the user's request. */
export async function endSession(options?: Parameters<typeof signOut>[0]): Promise<void> {
  isSignOutRequested = useSessionStore.getState().status !== "signed_out";
  useSessionEndStore.setState({ expiredEmail: null });
  await signOut(options);
}
