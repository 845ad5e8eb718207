export const LANGUAGES = ["en", "de", "nl", "fr", "pl", "ro", "es", "uk"] as const;
export type Language = (typeof LANGUAGES)[number];
