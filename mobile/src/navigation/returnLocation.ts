interface ReturnLocation {
  path: string;
  /** The key of the navigation scope that may resume at `path`; null for a link that any user may open. */
  scopeKey: string | null;
}

let returnLocation: ReturnLocation | null = null;

/** Sets where the next sign-in continues: a link opened while signed out, or the screen of an expired session. */
export function setReturnLocation(location: ReturnLocation | null): void {
  returnLocation = location;
}

export function getReturnPath(scopeKey: string): string | null {
  return returnLocation && (returnLocation.scopeKey ?? scopeKey) === scopeKey ? returnLocation.path : null;
}
