import type { LocationSource } from "@tallyway/mobile/src/services/location/locationSource";
import { useTruckStore } from "./truckStore";

/** Delivers the simulated truck's fixes while it runs, and otherwise those of `device`. */
export function createTruckLocationSource(device: LocationSource): LocationSource {
  const isRunning = (): boolean => useTruckStore.getState().fix !== null;
  return {
    getPermission: async () => (isRunning() ? "granted" : device.getPermission()),
    requestPermission: async () => {
      const permission = isRunning() ? "granted" : await device.requestPermission();
      // The truck can be started while the browser's permission prompt is open.
      return isRunning() ? "granted" : permission;
    },
    getCurrentFix: async () => useTruckStore.getState().fix ?? device.getCurrentFix(),
    watchFixes: async (onFix) => {
      const isDevicePermitted = (await device.getPermission()) === "granted";
      const stopDeviceWatch = isDevicePermitted
        ? await device.watchFixes((fix) => isRunning() || onFix(fix))
        : null;
      const unsubscribe = useTruckStore.subscribe(({ fix }, previous) => {
        if (fix && fix !== previous.fix) onFix(fix);
      });
      return () => {
        unsubscribe();
        stopDeviceWatch?.();
      };
    },
  };
}
