import type { PositionFix } from "@tallyway/domain/model/positions";
import { create } from "zustand";

interface TruckState {
  isPanelVisible: boolean;
  /** Null while the simulation is off. */
  fix: PositionFix | null;
  statusText: string;
}

export const useTruckStore = create<TruckState>(() => ({
  isPanelVisible: false,
  fix: null,
  statusText: "Replaces this device's GPS and drives to your next stop.",
}));

export function toggleTruckPanel(): void {
  useTruckStore.setState(({ isPanelVisible }) => ({ isPanelVisible: !isPanelVisible }));
}
