import Constants from "expo-constants";
import { Platform } from "react-native";
import { getPorts, type Ports } from "../ports";

/** The emulators run on the host that serves the app, with the same port offset. */
export function getDevAddress(): { host: string; ports: Ports } {
  const hostAndPort = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${hostAndPort}`);
  return { host: hostname, ports: getPorts(Number(port) - getPorts(0).web) };
}
