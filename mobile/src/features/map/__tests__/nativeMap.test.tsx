import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { buildBundle, buildPrincipal, buildStopRequest } from "../../../../../tests/support/domainFixtures";
import appConfig from "../../../../app.config";
import { setDependencies } from "../../../dependencies";
import { useSessionStore } from "../../../store/sessionStore";
import GoogleMapCanvas from "../canvas/GoogleMapCanvas";
import { hasGoogleMapsKey } from "../canvas/googleMapsSettings";
import PinPicker from "../components/PinPicker";
import { createGeoDependencies } from "../createGeoDependencies";
import { useMapCamera } from "../hooks/useMapCamera";
import TransportMapScreen from "../screens/TransportMapScreen";

const mockNavigate = jest.fn();
const mockAnimateCamera = jest.fn();
const mockBundle = buildBundle({
  stops: [
    buildStopRequest("pickup"),
    buildStopRequest("delivery", { address: "Kaai 9, Gent", lat: null, lng: null }),
    buildStopRequest("delivery"),
  ],
});

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View, PROVIDER_GOOGLE: "google" };
});
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock("../../location/api", () => ({}));
jest.mock("../../../navigation/useAppNavigation", () => ({
  useAppNavigation: () => ({ navigate: mockNavigate }),
}));
jest.mock("../../../navigation/useRouteParams", () => ({
  useRouteParams: () => ({ transportId: mockBundle.transport.id }),
}));
jest.mock("../../../hooks/useTransportBundle", () => ({
  useTransportBundle: () => ({ status: "ready", bundle: mockBundle, flags: { map: true } }),
}));

async function renderWithLayout(element) {
  render(element);
  await act(async () =>
    fireEvent(screen.getByLabelText("Map"), "layout", {
      nativeEvent: { layout: { width: 390, height: 400 } },
    }),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ principals: { "principal-1": buildPrincipal() } });
  setDependencies({ geo: { loadMapCanvas: async () => ({ default: GoogleMapCanvas }) } });
});

it("draws a Google map fitted to the stops, whose pins open them and stop redrawing", async () => {
  await renderWithLayout(<TransportMapScreen />);
  expect(screen.getByTestId("map").props).toMatchObject({
    provider: "google",
    initialCamera: { zoom: 7 },
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const pins = screen.getAllByRole("button", { name: /^Pin / });
  expect(pins.map(({ props }) => props.tracksViewChanges)).toEqual([false, false]);
  fireEvent.press(screen.getByRole("button", { name: /^Pin 3/ }));
  expect(mockNavigate).toHaveBeenCalledWith("StopDetail", {
    transportId: mockBundle.transport.id,
    stopId: mockBundle.stops[2].id,
  });
  expect(screen.getByText("Not on the map: no coordinates")).toBeTruthy();

  fireEvent(screen.getByTestId("map"), "mapReady");
  fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
  expect(mockAnimateCamera.mock.lastCall[0].zoom).toBe(8);
});

it("refits after a resize, until the user has moved the map", () => {
  const { result } = renderHook(() => useMapCamera([mockBundle.stops[0], mockBundle.stops[2]]));
  const resizeMap = (width) =>
    act(() => result.current.handleLayout({ nativeEvent: { layout: { width, height: 400 } } }));
  const reportCamera = (camera) => act(() => result.current.handleCameraChange(camera));
  resizeMap(390);
  const narrowCamera = result.current.camera;
  reportCamera(narrowCamera);
  resizeMap(1200);
  reportCamera(narrowCamera);
  resizeMap(390);
  expect(result.current.camera).toEqual(narrowCamera);

  reportCamera({ ...narrowCamera, zoom: 12 });
  resizeMap(1200);
  expect(result.current.camera).toEqual(narrowCamera);
});

it("still lists every stop when no key is set", async () => {
  setDependencies({ geo: createGeoDependencies() });
  await renderWithLayout(<TransportMapScreen />);
  expect(screen.getByText("The map can't be shown right now.")).toBeTruthy();
  for (const { address } of mockBundle.stops) expect(screen.getByText(address)).toBeTruthy();
});

it("finds the platform's key under the option names of the app config", () => {
  const [name, options] = appConfig.plugins.find((plugin) => plugin[0] === "react-native-maps");
  const keys = Object.fromEntries(Object.keys(options).map((option) => [option, "test-key"]));
  const replacedConfig = jest.replaceProperty(Constants, "expoConfig", {
    plugins: ["expo-font", [name, keys]],
  });
  expect(hasGoogleMapsKey()).toBe(true);
  replacedConfig.restore();
});

it("picks a position by a tap or by typing, and refuses other text", async () => {
  const onChange = jest.fn();
  await renderWithLayout(<PinPicker value={null} onChange={onChange} />);
  fireEvent.press(screen.getByTestId("map"), {
    nativeEvent: { coordinate: { latitude: 51.123456789, longitude: 4.5 } },
  });
  fireEvent.changeText(screen.getByLabelText("Coordinates"), "50.5, 6.25");
  fireEvent.changeText(screen.getByLabelText("Coordinates"), "north gate");
  expect(onChange.mock.calls.flat()).toEqual([
    { lat: 51.12346, lng: 4.5 },
    { lat: 50.5, lng: 6.25 },
  ]);
  expect(screen.getByText(/Enter latitude and longitude/)).toBeTruthy();
});
