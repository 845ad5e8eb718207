import { lazy, Suspense, type ReactElement } from "react";
import { useTruckStore } from "./truckStore";

const TruckPanel = lazy(() => import("./TruckPanel"));

export default function TruckPanelHost(): ReactElement {
  const isVisible = useTruckStore((state) => state.isPanelVisible);
  return <Suspense>{isVisible && <TruckPanel />}</Suspense>;
}
