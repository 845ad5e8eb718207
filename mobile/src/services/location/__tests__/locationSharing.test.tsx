import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import {
  addMinutes,
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildCarrier,
  buildEventInput,
  buildHandoverInput,
  buildPrincipal,
  buildUser,
  NOW,
} from "../../../../../tests/support/domainFixtures";
import { buildFix } from "../../../../../tests/support/positionFixtures";
import { setDependencies } from "../../../dependencies";
import LocationDisclosureHost from "../../../features/location/components/LocationDisclosureHost";
import LocationNotice from "../../../features/location/components/LocationNotice";
import LocationSharingRow from "../../../features/location/components/LocationSharingRow";
import { useLocationStore } from "../../../store/locationStore";
import { useSessionStore } from "../../../store/sessionStore";
import { localNotifier } from "../../notifications/localNotifier";
import { loadEngine } from "../../sync/activeEngine";
import { saveReport } from "../../sync/syncActions";
import { confirmStopPrompt } from "../confirmStopPrompt";
import { deviceLocationSource } from "../deviceLocationSource";
import { setSharingEnabled } from "../locationActions";
import { registerLocationTask } from "../locationTask";
import { startLocationSharing } from "../startLocationSharing";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("../../notifications/localNotifier", () => ({
  localNotifier: {
    requestPermission: jest.fn(),
    showPrompt: jest.fn(),
    dismissPrompt: jest.fn(),
    dismissAllNotifications: jest.fn(),
    subscribeToResponses: jest.fn(),
  },
}));
jest.mock("../../media/mediaAccess", () => ({ getMediaStore: () => ({}) }));
jest.mock("../../network/networkMonitor", () => ({ checkIsOnline: async () => true }));
// The real queue runs against a server that never answers, so every ping stays in storage.
jest.mock("../../firebase/firestoreBackend", () => ({
  createFirestoreBackend: () => new Proxy({}, { get: () => () => new Promise(() => undefined) }),
}));

const DRIVER = buildUser("driver");
const GRANTED = { status: "granted", canAskAgain: true };
const newBundle = buildBundle();
const runningBundle = applyInputs(newBundle, [
  buildEventInput("accepted"),
  buildHandoverInput(newBundle.stops[0]),
]);
const {
  transport,
  stops: [, delivery],
} = runningBundle;

registerLocationTask(jest.fn());
const [[taskName, executeTask]] = defineTask.mock.calls;
let isTaskStarted;
let watchCallback;
let stopSharing;

const advanceTime = (seconds = 0) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** A save in the foreground resolves from a timer. */
async function runSave(saveAction, ...parameters) {
  const [result] = await Promise.all([saveAction(...parameters), advanceTime(0.01)]);
  return result;
}

function buildLocation(metersLeft) {
  const { lat, lng } = buildFix(delivery, metersLeft, 0);
  return { coords: { latitude: lat, longitude: lng, accuracy: 10 }, timestamp: Date.now() };
}

/** Does not await the task, which stays in its upload as a suspended one would. */
async function runTask(metersLeft) {
  await act(async () => void executeTask({ data: { locations: [buildLocation(metersLeft)] }, error: null }));
  await advanceTime();
}

async function listStoredPings() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes("/pings/"));
  return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => JSON.parse(text).fixes);
}

async function openApp() {
  stopSharing = startLocationSharing(DRIVER);
  render(
    <>
      <LocationDisclosureHost />
      <LocationNotice />
      <LocationSharingRow />
    </>,
  );
  await advanceTime();
}

async function receiveTransportFields(fields) {
  await (await loadEngine()).receiveBundle({ ...runningBundle, transport: { ...transport, ...fields } });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  AppState.currentState = "active";
  [isTaskStarted, watchCallback, stopSharing] = [false, null, null];
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.requestBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockImplementation(async () => buildLocation(9000));
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isTaskStarted);
  Location.startLocationUpdatesAsync.mockImplementation(async () => void (isTaskStarted = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => void (isTaskStarted = false));
  Location.watchPositionAsync.mockImplementation(async (_options, callback) => {
    watchCallback = callback;
    return { remove: () => (watchCallback = null) };
  });
  setDependencies({ geo: { loadLocationSource: async () => deviceLocationSource } });
  useLocationStore.setState(useLocationStore.getInitialState());
  useSessionStore.setState({
    status: "active",
    profile: DRIVER,
    carrier: buildCarrier(),
    principals: { "principal-1": buildPrincipal() },
  });
  await receiveTransportFields({});
});

afterEach(async () => {
  stopSharing?.();
  useSessionStore.setState({ status: "signed_out", profile: null });
  await advanceTime();
  jest.useRealTimers();
});

it("field case Suspended task: with no screen mounted, the ping is stored before the upload ends", async () => {
  await runTask(9000);
  expect(await listStoredPings()).toEqual([buildFix(delivery, 9000, 0)]);
});

it("keeps sampling and detecting across restarts of the task's process, and reports only on confirmation", async () => {
  for (const metersLeft of [2000, 30, 35, 25]) {
    useLocationStore.setState(useLocationStore.getInitialState());
    await runTask(metersLeft);
    await advanceTime(60);
  }
  const { queue } = await loadEngine();
  const arrivedAt = addMinutes(NOW, 1);
  expect(await listStoredPings()).toHaveLength(2);
  expect(localNotifier.showPrompt.mock.calls).toMatchObject([
    [{ type: "arrived", occurred_at: arrivedAt }, {}],
  ]);
  expect(queue.listItems()).toEqual([]);

  await runSave(confirmStopPrompt, transport.id, delivery.id);
  await runSave(confirmStopPrompt, transport.id, delivery.id);
  expect(queue.listItems()).toMatchObject([
    { report: { events: [{ type: "arrived", is_detected: true, occurred_at: arrivedAt }] } },
  ]);
  expect(localNotifier.dismissPrompt).toHaveBeenCalledTimes(1);
});

describe("before the first stop", () => {
  beforeEach(async () => {
    const accepted = applyInputs(newBundle, [buildEventInput("accepted")]);
    const firstStop = { ...accepted.stops[0], lat: delivery.lat, lng: delivery.lng };
    await (await loadEngine()).receiveBundle({ ...accepted, stops: [firstStop, delivery] });
    await openApp();
  });

  it("detects the arrival in the background and stores no ping until it is confirmed", async () => {
    for (const metersLeft of [2000, 30, 35, 25]) {
      Location.getCurrentPositionAsync.mockImplementation(async () => buildLocation(metersLeft));
      await runTask(metersLeft);
      await advanceTime(60);
    }
    expect(isTaskStarted).toBe(true);
    expect(localNotifier.showPrompt).toHaveBeenCalledTimes(1);
    expect(await listStoredPings()).toEqual([]);

    await runSave(confirmStopPrompt, transport.id, newBundle.stops[0].id);
    await runTask(25);
    expect(await listStoredPings()).toHaveLength(1);
  });

  it("stops the task by itself once the stop is no longer due", async () => {
    expect(isTaskStarted).toBe(true);
    jest.setSystemTime(new Date(addMinutes(NOW, 181)));
    await runTask(5000);
    expect([isTaskStarted, useLocationStore.getState().isBackgroundActive]).toEqual([false, false]);
  });
});

it("field case Platform timer: a watch that fires once still gives a ping every 5 minutes", async () => {
  await openApp();
  await act(async () => watchCallback(buildLocation(9000)));
  await advanceTime(11 * 60);
  const times = (await listStoredPings()).map((ping) => ping.recorded_at);
  expect(times.sort()).toEqual([0, 5, 10].map((minutes) => addMinutes(NOW, minutes)));
});

it.each([
  [
    "completing offline",
    () => runSave(saveReport, transport.id, buildHandoverInput(delivery)),
    /Not sharing now/,
  ],
  [
    "a cancellation",
    () => receiveTransportFields({ status: "cancelled", is_open: false }),
    /Not sharing now/,
  ],
  ["a reassignment", () => receiveTransportFields({ driver_id: "driver-2" }), /Not sharing now/],
  [
    "gps going off",
    () =>
      useSessionStore.setState({
        principals: { "principal-1": buildPrincipal({ licence_flags: { ...ALL_FLAGS, gps: false } }) },
      }),
    /Not sharing now/,
  ],
  ["switching sharing off", () => setSharingEnabled(false), "Location sharing is off"],
])("field case Privacy: no ping follows %s, and the driver sees it", async (_, endSharing, expectedText) => {
  await openApp();
  await runTask(9000);
  expect(screen.getAllByText("Sharing your location")).toHaveLength(2);

  await act(async () => void (await endSharing()));
  await advanceTime(600);
  expect(isTaskStarted).toBe(false);
  await runTask(5000);
  expect(await listStoredPings()).toHaveLength(1);
  expect(screen.queryByText("Sharing your location")).toBeNull();
  expect(screen.getByText(expectedText)).toBeTruthy();
});

it("field case Privacy: signing out ends the watch and the task, and a late batch stores nothing", async () => {
  await openApp();
  useSessionStore.setState({ status: "signed_out", profile: null });
  stopSharing();
  await advanceTime();
  expect([isTaskStarted, watchCallback]).toEqual([false, null]);
  await runTask(5000);
  expect(await listStoredPings()).toEqual([]);
});

it("stops a leftover task by itself when the stored choice is off", async () => {
  await runTask(9000);
  await setSharingEnabled(false);
  useLocationStore.setState(useLocationStore.getInitialState());
  isTaskStarted = true;
  await advanceTime(600);
  await runTask(5000);
  expect(await listStoredPings()).toHaveLength(1);
  expect(isTaskStarted).toBe(false);
});

it("asks for the background permission only after the disclosure, then starts the task with its indicators", async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: "undetermined", canAskAgain: true });
  await openApp();
  expect(screen.getByText(/even when the app is closed or not in use/)).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Not now" }));
  await advanceTime();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  expect(isTaskStarted).toBe(false);

  fireEvent.press(screen.getByRole("button", { name: "Also share in the background" }));
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
  await advanceTime();
  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      taskName,
      {
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: "Using your location" },
      },
    ],
  ]);
});

it("stamps a report with the newest fix without requesting one", async () => {
  await openApp();
  await act(async () => watchCallback(buildLocation(40)));
  const result = await runSave(saveReport, transport.id, buildEventInput("arrived", delivery));
  expect(result.report.events[0].lat).toBe(buildFix(delivery, 40, 0).lat);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("explains a denied permission and still saves reports", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
  await openApp();
  expect(screen.getByRole("button", { name: "Open phone settings" })).toBeTruthy();
  const result = await runSave(saveReport, transport.id, buildEventInput("arrived", delivery));
  expect(result.report.events[0].lat).toBeNull();
  expect([isTaskStarted, watchCallback]).toEqual([false, null]);
});
