import { getDependencies } from "../../dependencies";
import { useLocationStore } from "../../store/locationStore";
import { localNotifier } from "../notifications/localNotifier";
import { backgroundSharing } from "./backgroundSharing";
import { saveLocationPreferences } from "./locationStorage";

/** Location failures never block a report, and the next fix or app start repeats the failed step. */
export function logLocationError(error: unknown): void {
  console.warn("Location service step failed", error);
}

export async function refreshLocationPermissions(): Promise<void> {
  const source = await getDependencies().geo.loadLocationSource();
  useLocationStore.setState({
    permission: await source.getPermission(),
    backgroundPermission: (await backgroundSharing?.getPermission()) ?? null,
  });
}

export async function requestLocationPermission(): Promise<void> {
  const source = await getDependencies().geo.loadLocationSource();
  useLocationStore.setState({ permission: await source.requestPermission() });
}

/** Takes effect at once, and rejects when the choice could not be stored. */
export function setSharingEnabled(isSharingEnabled: boolean): Promise<void> {
  useLocationStore.setState({ isSharingEnabled });
  return saveLocationPreferences();
}

export function showBackgroundDisclosure(): void {
  useLocationStore.setState({ isDisclosureRequested: true });
}

/** The system's background permission prompt may only follow an accepted disclosure. */
export async function answerBackgroundDisclosure(isAccepted: boolean): Promise<void> {
  useLocationStore.setState({ isDisclosureRequested: false, hasAnsweredDisclosure: true });
  if (isAccepted && backgroundSharing) {
    useLocationStore.setState({ backgroundPermission: await backgroundSharing.requestPermission() });
  }
  await saveLocationPreferences();
  await localNotifier?.requestPermission();
}
