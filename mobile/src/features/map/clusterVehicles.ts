import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import Supercluster from "supercluster";
import { MAX_ZOOM } from "./canvas/fitCamera";

/** In dp; wide enough that most captions stay apart. */
const CLUSTER_RADIUS = 64;

export interface VehicleCluster<Vehicle> {
  center: Coordinates;
  vehicles: Vehicle[];
  /** The zoom level at which the cluster splits; null for one vehicle or several in the same spot. */
  expansionZoom: number | null;
}

/** Indexes `vehicles` and returns the function that groups them for a zoom level. */
export function createClusterIndex<Vehicle extends { position: Coordinates }>(
  vehicles: readonly Vehicle[],
): (zoomLevel: number) => VehicleCluster<Vehicle>[] {
  const index = new Supercluster<{ vehicle: Vehicle }, object>({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_ZOOM,
  }).load(
    vehicles.map((vehicle) => ({
      type: "Feature",
      properties: { vehicle },
      geometry: { type: "Point", coordinates: [vehicle.position.lng, vehicle.position.lat] },
    })),
  );
  return (zoomLevel) =>
    index.getClusters([-180, -90, 180, 90], Math.min(zoomLevel, MAX_ZOOM)).map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if ("vehicle" in properties)
        return { center: { lat, lng }, vehicles: [properties.vehicle], expansionZoom: null };
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        center: { lat, lng },
        vehicles: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.vehicle),
        expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
      };
    });
}
