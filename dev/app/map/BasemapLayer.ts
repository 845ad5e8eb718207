import * as Leaflet from "leaflet";
import { CITIES, getLabelledCities, LAND_RINGS } from "./basemapData";

const TILE_SIZE = 256;
const GRID_SPACING = 64;
const MIN_GRID_ZOOM = 9;
const LIGHT_PALETTE = {
  water: "#C5DDF0",
  land: "#F0F4EC",
  urban: "#EAE8E0",
  grid: "#1F29330D",
  border: "#AAB4BE",
  label: "#56606B",
};
const DARK_PALETTE = {
  water: "#101C2A",
  land: "#252A2F",
  urban: "#2D3339",
  grid: "#FFFFFF0A",
  border: "#4D5863",
  label: "#AEB6BE",
};

interface Tile {
  context: CanvasRenderingContext2D;
  palette: typeof LIGHT_PALETTE;
  zoom: number;
  /** In pixels at zoom level 0. */
  bounds: Leaflet.Bounds;
}

function toTilePixels({ bounds, zoom }: Tile, point: Leaflet.Point): [number, number] {
  const origin = bounds.getTopLeft();
  return [(point.x - origin.x) * 2 ** zoom, (point.y - origin.y) * 2 ** zoom];
}

function drawLand(tile: Tile): void {
  const { context, palette } = tile;
  const clipBounds = tile.bounds.pad(0.05);
  const outline = new Path2D();
  for (const ring of LAND_RINGS.filter(({ bounds }) => bounds.intersects(clipBounds))) {
    const points = Leaflet.LineUtil.simplify(
      Leaflet.PolyUtil.clipPolygon(ring.points, clipBounds),
      0.3 / 2 ** tile.zoom,
    );
    points.forEach((point, index) =>
      outline[index === 0 ? "moveTo" : "lineTo"](...toTilePixels(tile, point)),
    );
    outline.closePath();
  }
  context.fillStyle = palette.land;
  context.fill(outline);

  context.save();
  context.clip(outline);
  context.fillStyle = palette.urban;
  for (const { point, radius } of CITIES) {
    const [x, y] = toTilePixels(tile, point);
    const extent = radius * 2 ** tile.zoom;
    if (
      extent < 3 ||
      Math.max(Math.abs(x - TILE_SIZE / 2), Math.abs(y - TILE_SIZE / 2)) > TILE_SIZE / 2 + extent
    )
      continue;
    context.beginPath();
    context.arc(x, y, extent, 0, 2 * Math.PI);
    context.fill();
  }
  context.restore();

  context.strokeStyle = palette.border;
  context.lineWidth = 0.75;
  context.stroke(outline);
}

/** Shows movement and scale where no coast or border is in view. */
function drawGrid({ context, palette }: Tile): void {
  context.fillStyle = palette.grid;
  for (let offset = 0; offset < TILE_SIZE; offset += GRID_SPACING) {
    context.fillRect(offset, 0, 1, TILE_SIZE);
    context.fillRect(0, offset, TILE_SIZE, 1);
  }
}

function drawLabels(tile: Tile): void {
  const { context, palette } = tile;
  const labelBounds = tile.bounds.pad(0.5);
  context.textAlign = "center";
  context.lineWidth = 3;
  context.strokeStyle = palette.land;
  context.fillStyle = palette.label;
  for (const city of getLabelledCities(tile.zoom).filter(({ point }) => labelBounds.contains(point))) {
    const [x, y] = toTilePixels(tile, city.point);
    context.font = `${city.population > 500_000 ? "600 12px" : "11px"} system-ui, sans-serif`;
    context.strokeText(city.name, x, y + 16);
    context.fillText(city.name, x, y + 16);
    context.beginPath();
    context.arc(x, y, 2.5, 0, 2 * Math.PI);
    context.fill();
  }
}

export class BasemapLayer extends Leaflet.GridLayer {
  constructor(private readonly isDark: boolean) {
    super();
  }

  protected override createTile({ x, y, z: zoom }: Leaflet.Coords): HTMLElement {
    const canvas = document.createElement("canvas");
    // Twice the size stays sharp on dense screens and at fractional zoom levels.
    canvas.width = canvas.height = 2 * TILE_SIZE;
    const context = canvas.getContext("2d");
    if (!context) return canvas;
    const size = TILE_SIZE / 2 ** zoom;
    const bounds = Leaflet.bounds([x * size, y * size], [(x + 1) * size, (y + 1) * size]);
    const tile = { context, palette: this.isDark ? DARK_PALETTE : LIGHT_PALETTE, zoom, bounds };
    context.scale(2, 2);
    context.lineJoin = "round";
    context.fillStyle = tile.palette.water;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    drawLand(tile);
    if (zoom >= MIN_GRID_ZOOM) drawGrid(tile);
    drawLabels(tile);
    return canvas;
  }
}
