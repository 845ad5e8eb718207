import { idSchema } from "@tallyway/domain/model/common";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { useEffect } from "react";
import { refreshTransports } from "../services/sync/startSync";
import { registerDisplayedTransport } from "../store/displayedTransportsStore";
import { useIsOnline } from "../store/networkStore";
import { useLicenceFlags } from "../store/sessionStore";
import { useSyncStore } from "../store/syncStore";

type TransportBundleResult = { retryLoading: () => Promise<void> } & (
  | { status: "ready"; bundle: TransportBundle; flags: LicenceFlags }
  | { status: "loading" | "not_found" | "unavailable"; bundle: null; flags: null }
);

/** A live transport with the user's queued reports applied. One that the user may not see is `not_found`. */
export function useTransportBundle(transportId: string): TransportBundleResult {
  // The id can come from a URL, and Firestore throws on a path with a slash.
  const isValidId = idSchema.safeParse(transportId).success;
  const isOnline = useIsOnline();
  const isLoaded = useSyncStore((state) => state.isLoaded);
  const bundle = useSyncStore((state) => state.bundles.get(transportId));
  const listenerStatus = useSyncStore((state) => state.bundleStatuses[transportId]);
  const flags = useLicenceFlags(bundle?.transport.principal_id);

  useEffect(
    () => (isValidId ? registerDisplayedTransport(transportId) : undefined),
    [transportId, isValidId],
  );

  if (bundle && flags) return { status: "ready", bundle, flags, retryLoading: refreshTransports };
  const result = { bundle: null, flags: null, retryLoading: refreshTransports };
  if (!isValidId || listenerStatus === "denied") return { ...result, status: "not_found" };
  const isUnavailable =
    listenerStatus === "unavailable" || listenerStatus === "error" || (isLoaded && !isOnline);
  return { ...result, status: isUnavailable ? "unavailable" : "loading" };
}
