import { useEffect, type ReactElement } from "react";
import { startChatNotices } from "./features/chat/startChatNotices";
import SyncBanner from "./features/diagnostics/components/SyncBanner";
import LocationDisclosureHost from "./features/location/components/LocationDisclosureHost";
import TransportChangeNotices from "./features/transports/components/TransportChangeNotices";
import { useAppNavigation } from "./navigation/useAppNavigation";
import { startChatThreads } from "./services/chat/startChatThreads";
import { startLocationSharing } from "./services/location/startLocationSharing";
import { startSync } from "./services/sync/startSync";
import { useSessionStore } from "./store/sessionStore";

/** Returns the function that stops the services, in reverse order. */
function startUserServices(): () => void {
  const { profile } = useSessionStore.getState();
  const stopFunctions = profile
    ? [
        startSync(profile),
        startLocationSharing(profile),
        startChatThreads(profile),
        startChatNotices(profile),
      ]
    : [];
  return () => stopFunctions.reverse().forEach((stopService) => stopService());
}

/** Runs the services of an active user and shows their banner and notices. Remounted when the user changes. */
export default function UserServicesHost(): ReactElement {
  const { navigate } = useAppNavigation();
  useEffect(() => startUserServices(), []);
  return (
    <>
      <SyncBanner onOpenDetails={() => navigate("Diagnostics")} />
      <TransportChangeNotices />
      <LocationDisclosureHost />
    </>
  );
}
