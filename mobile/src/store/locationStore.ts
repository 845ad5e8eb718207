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
  isBackgroundActive: false,
  isDisclosureRequested: false,
}));

export function selectIsSharing(state: LocationState): boolean {
  return state.isSharingEnabled && state.permission === "granted" && state.workStatus === "in_progress";
}
