import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { getReactNativePersistence, initializeAuth, onAuthStateChanged } from "firebase/auth";
import { AppState } from "react-native";
import {
  buildBundle,
  buildCarrier,
  buildEventInput,
  buildPrincipal,
  buildUser,
} from "../../../../../tests/support/domainFixtures";
import { setDependencies } from "../../../dependencies";
import { useNetworkStore } from "../../../store/networkStore";
import { useSessionStore } from "../../../store/sessionStore";
import { useSyncStore } from "../../../store/syncStore";
import { createFirebaseConnection } from "../../firebase/firebaseConnection";
import { checkIsOnline } from "../../network/networkMonitor";
import { loadEngine } from "../../sync/activeEngine";
import { readCachedBundles, saveReport } from "../../sync/syncActions";
import { signOut } from "../authActions";
import { startSession } from "../startSession";

jest.mock("firebase/app", () => ({ initializeApp: (options) => ({ options }) }));
jest.mock("firebase/auth", () => ({
  getReactNativePersistence: jest.fn(),
  initializeAuth: jest.fn(),
  onAuthStateChanged: jest.fn(),
}));
jest.mock("firebase/firestore", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.mock("../../../accountModules", () => ({
  ...jest.requireActual("../../sync/localData"),
  watchSession: () => () => undefined,
}));

const bundle = buildBundle();
const session = {
  profile: buildUser("driver"),
  carrier: buildCarrier(),
  principals: { "principal-1": buildPrincipal() },
};

function reportAuthUser(uid) {
  onAuthStateChanged.mock.lastCall[1](uid && { uid, email: `${uid}@example.test` });
}

async function listStoredAreas() {
  return (await AsyncStorage.getAllKeys()).map((key) => key.split("/").slice(1, 3).join("/"));
}

/** Starts as after a kill. Auth has not answered, as on a connection without throughput. */
beforeEach(async () => {
  await AsyncStorage.clear();
  const storedValues = {
    "tallyway/account": { account: { uid: "driver-1", email: "driver-1@example.test" } },
    "tallyway/driver-1/session/": { session },
    [`tallyway/driver-1/cache/${bundle.transport.id}`]: { bundle },
  };
  for (const [key, value] of Object.entries(storedValues))
    await AsyncStorage.setItem(key, JSON.stringify({ schema_version: 1, ...value }));
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  initializeAuth.mockReturnValue({ signOut: async () => reportAuthUser(null) });
  setDependencies({ firebase: createFirebaseConnection({ options: {}, functionsBaseUrl: "" }) });
  startSession();
});

afterEach(() => useSessionStore.setState(useSessionStore.getInitialState()));

test("a cold start shows the stored transports before Auth answers", async () => {
  expect(await readCachedBundles()).toEqual([bundle]);

  expect(useSessionStore.getState()).toMatchObject({ status: "active", ...session });
  expect(getReactNativePersistence).toHaveBeenCalledWith(AsyncStorage);
});

test("signing out clears the cache, and keeps an unsent report for its author alone", async () => {
  await saveReport(bundle.transport.id, buildEventInput("accepted"));

  await signOut();
  await waitFor(async () => expect(await listStoredAreas()).toEqual(["driver-1/queue"]));

  for (const [id, queuedCount] of [
    ["driver-2", 0],
    ["driver-1", 1],
  ]) {
    reportAuthUser(id);
    await waitFor(() => expect(useSessionStore.getState().account?.uid).toBe(id));
    useSessionStore.setState({ ...session, status: "active", profile: buildUser("driver", { id }) });
    expect(await readCachedBundles()).toEqual([]);
    expect(useSyncStore.getState().queuedCount).toBe(queuedCount);
  }
});

test("in the foreground a report is shown after its request has started, and before the save resolves", async () => {
  const { currentState } = AppState;
  AppState.currentState = "active";
  const getQueuedCount = () => useSyncStore.getState().queuedCount;
  const startRequest = jest.fn(getQueuedCount);
  jest.spyOn((await loadEngine()).sender, "flushQueue").mockImplementation(async () => {
    await Promise.resolve();
    setTimeout(startRequest, 0);
  });

  await saveReport(bundle.transport.id, buildEventInput("accepted"));
  AppState.currentState = currentState;

  expect(startRequest).toHaveReturnedWith(0);
  expect(getQueuedCount()).toBe(1);
});

test("deleting the account also erases unsent reports", async () => {
  await saveReport(bundle.transport.id, buildEventInput("accepted"));

  await signOut({ erasesUnsentData: true });

  await waitFor(async () => expect(await listStoredAreas()).toEqual([]));
});

test("the network state follows the platform, and an unknown state counts as online", async () => {
  await waitFor(() => expect(useNetworkStore.getState().isOnline).toBe(false));
  addNetworkStateListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });
  expect(useNetworkStore.getState().isOnline).toBe(true);

  getNetworkStateAsync.mockRejectedValue(new Error("Unable to access network information"));

  expect(await checkIsOnline()).toBe(true);
});
