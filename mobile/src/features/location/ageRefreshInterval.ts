/** Ages and timers show whole minutes. */
export const AGE_REFRESH_INTERVAL_MS = 20_000;
