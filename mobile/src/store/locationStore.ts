import type { PositionFix } from "@tallyway/domain/model/positions";
import type { DetectionState } from "@tallyway/domain/positions/stopPrompts";
import { create } from "zustand";
import type { LocationPermission } from "../services/location/locationSource";

export interface TransportTracker extends DetectionState {
  last_ping: PositionFix | null;
}

export interface LocationState {
  /** The user whose stored state is loaded. */
  userId: string | null;
  isSharingEnabled: boolean;
  hasAnsweredDisclosure: boolean;
  /** By transport id. */
  trackers: Record<string, TransportTracker>;

  /** Null until read. */
  permission: LocationPermission | null;
  /** Null where background sharing is unavailable. */
  backgroundPermission: LocationPermission | null;
  currentFix: PositionFix | null;
  /** Permitted, but the device delivers no position: location is switched off or there is no reception. */
  isFixUnavailable: boolean;
  /** The most advanced status among the user's open transports whose principal has `gps`. */
  workStatus: "none" | "requested" | "accepted" | "in_progress";
  /** The first stop of an accepted transport is due. */
  isFirstStopDue: boolean;
  isBackgroundActive: boolean;
  isDisclosureRequested: boolean;
}

export const useLocationStore = create<LocationState>(() => ({
  userId: null,
  isSharingEnabled: false,
  hasAnsweredDisclosure: false,
  trackers: {},
  permission: null,
  backgroundPermission: null,
  currentFix: null,
  isFixUnavailable: false,
  workStatus: "none",
  isFirstStopDue: false,
  isBackgroundActive: false,
  isDisclosureRequested: false,
}));

/** Before a transport is in progress, background fixes only feed the stop detection and are not sent. */
export function selectNeedsBackgroundFixes(state: LocationState): boolean {
  const isLocationNeeded = state.workStatus === "in_progress" || state.isFirstStopDue;
  return state.isSharingEnabled && state.permission === "granted" && isLocationNeeded;
}
