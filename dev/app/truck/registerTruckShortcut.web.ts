import { toggleTruckPanel } from "./truckStore";

/** The panel opens with `?truck` in the address, and Alt+T toggles it. */
export function registerTruckShortcut(): void {
  if (new URLSearchParams(location.search).has("truck")) toggleTruckPanel();
  addEventListener("keydown", (event) => {
    if (!event.altKey || event.ctrlKey || event.code !== "KeyT") return;
    event.preventDefault();
    toggleTruckPanel();
  });
}
