import type { PositionFix } from "@tallyway/domain/model/positions";
import { selectPositionStamp } from "@tallyway/domain/reports/positionStamp";
import { getDependencies } from "../../dependencies";
import { useLocationStore } from "../../store/locationStore";
import { requestLocationPermission } from "./locationActions";

const FIX_TIMEOUT_MS = 15_000;

/** Returns a fix for "Send my position", asking for the permission if needed. Null when there is none in time. */
export async function requestCurrentFix(): Promise<PositionFix | null> {
  const recentFix = selectPositionStamp(useLocationStore.getState().currentFix, new Date().toISOString());
  if (recentFix) return recentFix;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await requestLocationPermission();
    if (useLocationStore.getState().permission !== "granted") return null;
    const source = await getDependencies().geo.loadLocationSource();
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    });
    return await Promise.race([source.getCurrentFix(), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
