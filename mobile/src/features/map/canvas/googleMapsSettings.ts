export const GOOGLE_MAPS_API_KEY: string = process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY ?? "";

/** The web map's markers need a map ID. `DEMO_MAP_ID` is Google's, with the default style. */
export const GOOGLE_MAPS_MAP_ID: string = process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID || "DEMO_MAP_ID";
