const LINK_DRIVER_PREFIX = "link_";

/** Returns the `driver_id` and `user_id` of a driver link's holder, who has no account. */
export function getLinkDriverId(link: { id: string }): string {
  return LINK_DRIVER_PREFIX + link.id;
}

export function isLinkDriverId(driverId: string | null): boolean {
  return driverId?.startsWith(LINK_DRIVER_PREFIX) ?? false;
}

/** Returns the link's id, or null when `driverId` is the id of an account. */
export function parseLinkDriverId(driverId: string): string | null {
  return isLinkDriverId(driverId) ? driverId.slice(LINK_DRIVER_PREFIX.length) : null;
}
