import type { PermissionResponse } from "expo-location";
import type { LocationPermission } from "./locationSource";

export function convertPermission({ status, canAskAgain }: PermissionResponse): LocationPermission {
  const permission: LocationPermission = `${status}`;
  return permission === "denied" && !canAskAgain ? "blocked" : permission;
}
