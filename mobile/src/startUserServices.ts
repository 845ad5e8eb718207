import { startChatNotices } from "./features/chat/startChatNotices";
import { startChatThreads } from "./services/chat/startChatThreads";
import { startLocationSharing } from "./services/location/startLocationSharing";
import { startSync } from "./services/sync/startSync";
import { useSessionStore } from "./store/sessionStore";

let isRunning = false;

/**
 * Starts the active user's services unless they are running, and stops them when that session ends.
 * They outlive the React tree, which Android unmounts with its activity while background sharing goes on.
 */
export function startUserServices(): void {
  const { status, profile } = useSessionStore.getState();
  if (isRunning || status !== "active" || !profile) return;
  const stopFunctions = [startSync, startLocationSharing, startChatThreads, startChatNotices].map(
    (startService) => startService(profile),
  );
  isRunning = true;
  const unsubscribe = useSessionStore.subscribe((session) => {
    const isSameUser = session.profile?.id === profile.id && session.profile.role === profile.role;
    if (session.status === "active" && isSameUser) return;
    unsubscribe();
    isRunning = false;
    for (const stopService of stopFunctions.reverse()) stopService();
  });
}
