import type { BackgroundSharing } from "./backgroundSharingTypes";

/** Browsers deliver positions only to an open page. */
export const backgroundSharing: BackgroundSharing | null = null;
