import { cityMapping } from "city-timezones";
import * as Leaflet from "leaflet";
import { feature } from "topojson-client";
import atlas from "world-atlas/countries-10m.json";

// All points are in pixels at zoom level 0.
interface LandRing {
  points: Leaflet.Point[];
  bounds: Leaflet.Bounds;
}

export interface City {
  name: string;
  population: number;
  point: Leaflet.Point;
  /** Radius of a disc that holds the population at a typical urban density. */
  radius: number;
}

const POPULATION_PER_SQUARE_KM = 3000;
const EQUATOR_KM = 40_075;
const LABEL_WIDTH = 110;
const LABEL_HEIGHT = 36;

function projectPoint(lat: number, lng: number): Leaflet.Point {
  return Leaflet.CRS.EPSG3857.latLngToPoint({ lat, lng }, 0);
}

function buildLandRing(positions: number[][]): LandRing {
  let previousLng = positions[0]?.[0] ?? 0;
  const points = positions.map(([lng = 0, lat = 0]) => {
    // Keeps a ring that crosses the antimeridian in one piece.
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return projectPoint(lat, previousLng);
  });
  const worldOffset = Math.floor(Leaflet.bounds(points).getCenter().x / 256) * 256;
  for (const point of points) point.x -= worldOffset;
  return { points, bounds: Leaflet.bounds(points) };
}

export const LAND_RINGS: LandRing[] = feature(atlas, atlas.objects.countries)
  .features.flatMap(({ geometry }) => {
    if (geometry.type === "Polygon") return geometry.coordinates;
    return geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [];
  })
  .map(buildLandRing);

/** Largest first. */
export const CITIES: City[] = cityMapping
  .map(({ city, pop, lat, lng }) => ({
    name: city,
    population: pop,
    point: projectPoint(lat, lng),
    radius:
      (256 * Math.sqrt(Math.max(0, pop) / POPULATION_PER_SQUARE_KM / Math.PI)) /
      (EQUATOR_KM * Math.cos((lat * Math.PI) / 180)),
  }))
  .sort((left, right) => right.population - left.population);

const labelledCitiesByZoom = new Map<number, City[]>();

/** The largest cities whose labels do not overlap at `zoom`. */
export function getLabelledCities(zoom: number): City[] {
  const cached = labelledCitiesByZoom.get(zoom);
  if (cached) return cached;
  const [width, height] = [LABEL_WIDTH / 2 ** zoom, LABEL_HEIGHT / 2 ** zoom];
  const citiesByRow = new Map<number, City[]>();
  for (const city of CITIES) {
    const row = Math.floor(city.point.y / height);
    const overlapsCity = ({ point }: City): boolean =>
      Math.abs(point.x - city.point.x) < width && Math.abs(point.y - city.point.y) < height;
    if ([row - 1, row, row + 1].some((index) => citiesByRow.get(index)?.some(overlapsCity))) continue;
    citiesByRow.set(row, [...(citiesByRow.get(row) ?? []), city]);
  }
  const cities = [...citiesByRow.values()].flat();
  labelledCitiesByZoom.set(zoom, cities);
  return cities;
}
