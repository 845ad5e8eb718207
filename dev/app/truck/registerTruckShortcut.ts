import { DevSettings } from "react-native";
import { toggleTruckPanel } from "./truckStore";

export function registerTruckShortcut(): void {
  DevSettings.addMenuItem("Simulated truck", toggleTruckPanel);
}
