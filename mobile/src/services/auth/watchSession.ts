import type { Carrier, Principal } from "@tallyway/domain/model/companies";
import type { UserProfile } from "@tallyway/domain/model/users";
import { dequal } from "dequal";
import { doc, type Unsubscribe } from "firebase/firestore";
import { useSessionStore, type SessionState } from "../../store/sessionStore";
import { SubscriptionMap } from "../firebase/SubscriptionMap";
import { watchDocument } from "../firebase/watch";
import { getDeviceId } from "./deviceId";
import { storeSession } from "./storedSession";
import { updateOwnProfile } from "./updateOwnProfile";

function listPrincipalIds({ profile, carrier }: SessionState): string[] {
  if (profile?.status !== "active") return [];
  return profile.principal_id ? [profile.principal_id] : (carrier?.principal_ids ?? []);
}

async function recordDeviceId(profile: UserProfile): Promise<void> {
  const deviceId = await getDeviceId();
  if (profile.device_id !== deviceId) await updateOwnProfile({ device_id: deviceId });
}

/** Mirrors the profile, the carrier and the principals of `userId` into the session store and the storage. */
export function watchSession(userId: string): Unsubscribe {
  let isDeviceRecorded = false;

  const carrierListeners = new SubscriptionMap((id) =>
    watchDocument<Carrier>(
      (firestore) => doc(firestore, "carriers", id),
      ({ data: carrier }) => carrier && updateSession({ carrier }),
    ),
  );
  const principalListeners = new SubscriptionMap((id) =>
    watchDocument<Principal>(
      (firestore) => doc(firestore, "principals", id),
      ({ data }) =>
        data && updateSession({ principals: { ...useSessionStore.getState().principals, [id]: data } }),
    ),
  );

  function updateSession(fields: Partial<SessionState>): void {
    const previousState = useSessionStore.getState();
    const state = { ...previousState, ...fields };
    const principalIds = listPrincipalIds(state);
    const carrierId = state.profile?.status === "active" ? state.profile.carrier_id : null;
    if (!carrierId) state.carrier = null;
    if (Object.keys(state.principals).some((id) => !principalIds.includes(id))) {
      const entries = Object.entries(state.principals).filter(([id]) => principalIds.includes(id));
      state.principals = Object.fromEntries(entries);
    }
    if (!dequal(state, previousState)) {
      useSessionStore.setState(state);
      storeSession(userId, state).catch((error: unknown) => console.warn("storeSession failed", error));
    }
    carrierListeners.setKeys(carrierId ? [carrierId] : []);
    principalListeners.setKeys(principalIds);
  }

  const stopProfileListener = watchDocument<UserProfile>(
    (firestore) => doc(firestore, "users", userId),
    ({ status, data: profile, isFromCache }) => {
      if (status !== "ready")
        return updateSession({ status: useSessionStore.getState().profile?.status ?? "unavailable" });
      updateSession({ profile, status: profile?.status ?? "no_profile" });
      // Once per start, or two devices of one user would overwrite each other without end.
      if (profile?.status !== "active" || isFromCache || isDeviceRecorded) return;
      isDeviceRecorded = true;
      recordDeviceId(profile).catch(() => (isDeviceRecorded = false));
    },
  );
  updateSession({});

  return () => {
    stopProfileListener();
    carrierListeners.setKeys([]);
    principalListeners.setKeys([]);
  };
}
