import { useEffect, type ReactElement } from "react";
import SyncBanner from "./features/diagnostics/components/SyncBanner";
import LocationDisclosureHost from "./features/location/components/LocationDisclosureHost";
import TransportChangeNotices from "./features/transports/components/TransportChangeNotices";
import { useAppNavigation } from "./navigation/useAppNavigation";
import { startUserServices } from "./startUserServices";

/** Starts the services of an active user and shows their banner and notices. Remounted when the user changes. */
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
