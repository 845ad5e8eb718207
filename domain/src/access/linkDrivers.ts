const LINK_DRIVER_PREFIX = "link_";

/** Returns the `driver_id` and `user_id` of a driver link's holder, who has no account. */
export function getLinkDriverId(link: { id: string }): string {
  return LINK_DRIVER_PREFIX + link.id;
}

export function isLinkDriverId(driverId: string | null): boolean {
  return driverId?.startsWith(LINK_DRIVER_PREFIX) ?? false;
}
