import type { PositionFix } from "@tallyway/domain/model/positions";

/** `denied` can be requested again; `blocked` changes only in the system's or the browser's settings. */
export type LocationPermission = "granted" | "undetermined" | "denied" | "blocked";

/** Positions while the app is open. */
export interface LocationSource {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Resolves to the function that ends the watch. */
  watchFixes: (onFix: (fix: PositionFix) => void) => Promise<() => void>;
  /** Requests a new fix, because a watch can stay silent while the vehicle stands. */
  getCurrentFix: () => Promise<PositionFix>;
}
