import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { AppState, BackHandler, Platform } from "react-native";
import { buildBundle, buildCarrier, buildPrincipal, buildUser } from "../../../tests/support/domainFixtures";
import { createApp } from "../createApp";
import { createGeoDependencies } from "../features/map/createGeoDependencies";
import { useSyncStore } from "../store/syncStore";

jest.mock("firebase/auth", () => ({ onAuthStateChanged: jest.fn() }));
jest.mock("firebase/firestore", () => ({}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-linking", () => ({ createURL: () => "tallyway://" }));
jest.mock("expo-location");
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock("expo-print", () => ({ printToFileAsync: async () => ({ uri: "file:///summary.pdf" }) }));
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("react-native-signature-canvas", () => "SignatureView");
jest.mock("../services/notifications/localNotifier", () => ({ localNotifier: null }));
jest.mock("../services/media/localFiles", () => ({
  localFiles: { copyFile: async () => 1000, getUrl: async (localUri) => `file:///${localUri}` },
}));

const GRANTED = { status: "granted", canAskAgain: true };
const driver = buildUser("driver");
const bundle = buildBundle();

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

async function signProof() {
  fireEvent.changeText(screen.getByLabelText("Signer name"), "Test Signer");
  fireEvent(screen.getByLabelText(/^Signature pad/), "layout", { nativeEvent: { layout: { width: 300 } } });
  const { onGetData, onOK } = screen.UNSAFE_getByType("SignatureView").props;
  const points = Array.from({ length: 20 }, (_, index) => ({ x: index * 5, y: 50, time: index }));
  onGetData(JSON.stringify([{ points }]));
  act(() => onOK("data:image/png;base64,AAAA"));
  await pressButton("Finish");
}

function storeValue(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify({ schema_version: 1, ...value }));
}

test("the app starts offline and completes a transport, sharing the position while its screens are unmounted", async () => {
  jest.useFakeTimers();
  const consoleError = jest.spyOn(console, "error");
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  let isSharing = false;
  AppState.currentState = "active";
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  Location.startLocationUpdatesAsync.mockImplementation(async () => (isSharing = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => (isSharing = false));
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isSharing);
  const principal = buildPrincipal();
  await storeValue("tallyway/account", { account: { uid: driver.id, email: driver.email } });
  await storeValue(`tallyway/${driver.id}/session/`, {
    session: { profile: driver, carrier: buildCarrier(), principals: { [principal.id]: principal } },
  });
  await storeValue(`tallyway/${driver.id}/cache/${bundle.transport.id}`, { bundle });

  const App = createApp({
    firebase: {
      app: { options: {} },
      accountStorage: AsyncStorage,
      loadFirestore: () => new Promise(() => undefined),
    },
    geo: createGeoDependencies(),
    webAppUrl: "https://app.example.test",
  });
  render(<App />);
  for (let index = 0; index < 4; index++) await advanceTime();
  for (const name of ["Accept", "Arrived", "Pickup done", "Next"]) await pressButton(name);
  if (Platform.OS === "android") {
    await act(async () => expect(addBackListener.mock.lastCall[1]()).toBe(true));
    await pressButton("Next");
  }
  await signProof();

  screen.unmount();
  await advanceTime();
  expect(isSharing).toBe(true);

  render(<App />);
  await advanceTime();
  for (const name of ["Arrived", "Delivery done", "Next"]) await pressButton(name);
  await signProof();
  expect(screen.getByText(/5 reports queued/)).toBeOnTheScreen();
  expect(useSyncStore.getState().assignedBundles).toMatchObject([
    {
      transport: { status: "completed" },
      attachments: [{ kind: "signature" }, { is_summary: true }, { kind: "signature" }, { is_summary: true }],
    },
  ]);
  expect(isSharing).toBe(false);
  expect(consoleError).not.toHaveBeenCalled();
});
