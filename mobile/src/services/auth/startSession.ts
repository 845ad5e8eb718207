import { Mutex } from "async-mutex";
import { onAuthStateChanged } from "firebase/auth";
import { getDependencies } from "../../dependencies";
import { useSessionStore, type Account } from "../../store/sessionStore";
import { startNetworkMonitor } from "../network/networkMonitor";
import { readStoredAccount, readStoredSession, storeAccount } from "./storedSession";

const IMPORT_RETRY_MS = 5000;

function logFailure(error: unknown): null {
  console.warn("Session storage failed", error);
  return null;
}

/** On the web the listeners' code is a download, which can fail on a weak connection. */
function startSessionListeners(userId: string): () => void {
  let isStopped = false;
  let stopListeners: (() => void) | undefined;
  const loadListeners = (): void =>
    void import("../../accountModules").then(
      ({ watchSession }) => {
        if (!isStopped) stopListeners = watchSession(userId);
      },
      () => {
        if (isStopped) return;
        useSessionStore.setState(({ profile }) => ({ status: profile?.status ?? "unavailable" }));
        setTimeout(loadListeners, IMPORT_RETRY_MS);
      },
    );
  loadListeners();
  return () => {
    isStopped = true;
    stopListeners?.();
  };
}

/** Keeps `useSessionStore` current for the life of the app. */
export function startSession(): void {
  const mutex = new Mutex();
  let stopListeners: (() => void) | undefined;

  const changeAccount = async (account: Account | null): Promise<void> => {
    const { account: previousAccount, status } = useSessionStore.getState();
    if (account ? account.uid === previousAccount?.uid : status === "signed_out") return;
    stopListeners?.();
    await storeAccount(account).catch(logFailure);
    const session = account && (await readStoredSession(account.uid).catch(logFailure));
    useSessionStore.setState({
      ...useSessionStore.getInitialState(),
      ...session,
      account,
      status: account ? (session?.profile?.status ?? "loading") : "signed_out",
    });
    stopListeners = account ? startSessionListeners(account.uid) : undefined;
    if (previousAccount) await (await import("../../accountModules")).clearCachedData(previousAccount.uid);
  };

  startNetworkMonitor();
  // Auth reports its stored user only after asking the server, which takes up to a minute without throughput.
  mutex
    .runExclusive(async () => {
      const account = await readStoredAccount();
      if (account) await changeAccount(account);
    })
    .catch(logFailure);
  onAuthStateChanged(getDependencies().firebase.auth, (user) => {
    mutex
      .runExclusive(() => changeAccount(user && { uid: user.uid, email: user.email ?? "" }))
      .catch(logFailure);
  });
}
