import { describe, expect, it } from "vitest";
import { fitCamera } from "../canvas/fitCamera";
import { createClusterIndex } from "../clusterVehicles";
import { parseCoordinates } from "../coordinateText";
import { buildCallUrl, buildNavigationUrl } from "../stopLinks";

const ANTWERP = { lat: 51.2637, lng: 4.4163 };
const DUISBURG = { lat: 51.4441, lng: 6.7387 };
const SIZE = { width: 390, height: 400 };

it("fits the camera to several points, one point or none", () => {
  const { center, zoom } = fitCamera([ANTWERP, DUISBURG], SIZE);
  expect([center.lat.toFixed(2), center.lng.toFixed(2), zoom]).toEqual(["51.35", "5.58", 7]);
  expect(fitCamera([ANTWERP], SIZE).zoom).toBe(13);
  expect(fitCamera([], SIZE).zoom).toBe(4);
});

it("clusters by zoom level and never splits vehicles in the same spot", () => {
  const getClusters = createClusterIndex([ANTWERP, ANTWERP, DUISBURG].map((position) => ({ position })));
  const [cluster] = getClusters(3);
  expect(cluster.vehicles).toHaveLength(3);
  expect(getClusters(cluster.expansionZoom)).toHaveLength(2);
  expect(getClusters(21).find(({ vehicles }) => vehicles.length === 2).expansionZoom).toBeNull();
});

describe("parseCoordinates", () => {
  it.each(["51.2637, 4.4163", " 51.2637 4.4163 ", "51,2637; 4,4163", "51,2637, 4,4163"])(
    "reads %j",
    (text) => {
      expect(parseCoordinates(text)).toEqual(ANTWERP);
    },
  );

  it.each(["", "51,26", "91.0, 4.0", "51.0, 181.0", "Antwerp"])("refuses %j", (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

it("navigates to the coordinates, else to the encoded address", () => {
  const addressOnly = { address: "Dock 4 & 5, Gent", lat: null, lng: null };
  expect(buildNavigationUrl({ ...addressOnly, ...ANTWERP }, "android")).toBe("geo:0,0?q=51.2637%2C4.4163");
  expect(new URL(buildNavigationUrl(addressOnly, "ios")).searchParams.get("daddr")).toBe(addressOnly.address);
  expect(buildNavigationUrl({ ...addressOnly, address: "" }, "web")).toBeNull();
});

it.each([
  ["+49 (0)203 555-01 ext. 12", "tel:+4920355501"],
  ["Tel. 03/555.01.02", "tel:035550102"],
  ["ask at the gate", null],
  [null, null],
])("dials %j as %j", (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});
