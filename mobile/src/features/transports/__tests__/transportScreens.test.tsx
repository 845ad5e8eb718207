import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import {
  addMinutes,
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildPrincipal,
  buildStopRequest,
  buildUser,
} from "../../../../../tests/support/domainFixtures";
import "../../../i18n/i18n";
import { refreshTransports } from "../../../services/sync/startSync";
import { saveReport } from "../../../services/sync/syncActions";
import { useLocationStore } from "../../../store/locationStore";
import { useSessionStore } from "../../../store/sessionStore";
import { useSyncStore } from "../../../store/syncStore";
import ReportIncidentScreen from "../../reports/screens/ReportIncidentScreen";
import StopDetailScreen from "../screens/StopDetailScreen";
import TransportDetailScreen from "../screens/TransportDetailScreen";
import TransportsScreen from "../screens/TransportsScreen";

let mockRouteParams;

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/firestore", () => ({}));
jest.mock("../../../navigation/useAppNavigation", () => ({
  useAppNavigation: () => ({ goBack: jest.fn() }),
}));
jest.mock("../../../navigation/useRouteParams", () => ({ useRouteParams: () => mockRouteParams }));
jest.mock("../../../services/firebase/watch", () => ({
  watchQuery: () => undefined,
  watchDocument: () => undefined,
}));
jest.mock("../../../services/notifications/localNotifier", () => ({ localNotifier: null }));
jest.mock("../../../services/sync/startSync", () => ({ refreshTransports: jest.fn(async () => undefined) }));
jest.mock("../../../services/sync/syncActions", () => ({ saveReport: jest.fn() }));
jest.mock("../../dispatch/components/DispatchActions", () => "DispatchActions");
jest.mock("../../exports/components/TransportReportButton", () => "TransportReportButton");
jest.mock("../../map/components/MiniMap", () => "MiniMap");
jest.mock("../../photos/components/AttachmentGallery", () => "AttachmentGallery");
jest.mock("../../photos/components/PhotoField", () => "PhotoField");
jest.mock("../../reports/doubleTapGuard");

const now = new Date().toISOString();
const accepted = applyInputs(buildBundle(), [buildEventInput("accepted")]);
const [pickup] = accepted.stops;

async function renderScreen(Screen, bundle, flags = {}) {
  const principal = buildPrincipal({ licence_flags: { ...ALL_FLAGS, ...flags } });
  mockRouteParams = { transportId: bundle.transport.id, stopId: bundle.stops[0].id };
  useSessionStore.setState({ profile: buildUser("driver"), principals: { [principal.id]: principal } });
  useSyncStore.setState({
    isLoaded: true,
    assignedBundles: [bundle],
    bundles: new Map([[bundle.transport.id, bundle]]),
  });
  render(<Screen />);
  await act(async () => undefined);
}

function queryButton(name) {
  return screen.queryByRole("button", { name });
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

beforeEach(() => {
  jest.mocked(saveReport).mockReset().mockResolvedValue({ ok: true, report: {} });
  useLocationStore.setState({ trackers: {} });
});

describe("TransportsScreen", () => {
  it("refreshes on a pull and hides the scan button without scan_intake", async () => {
    await renderScreen(TransportsScreen, accepted, { scan_intake: false });
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));
    expect(refreshTransports).toHaveBeenCalledTimes(1);
    expect(queryButton("Scan document")).toBeNull();
  });

  it("reports a detected arrival with the detected time", async () => {
    const occurredAt = addMinutes(now, -12);
    const prompts = [{ type: "arrived", stop_id: pickup.id, occurred_at: occurredAt }];
    useLocationStore.setState({
      trackers: { [accepted.transport.id]: { detectors: {}, prompts, last_ping: null } },
    });
    await renderScreen(TransportsScreen, accepted);
    await pressButton(/^Arrived at .+\?$/);
    expect(saveReport).toHaveBeenCalledWith(
      accepted.transport.id,
      { kind: "event", type: "arrived", stop_id: pickup.id, is_detected: true },
      { occurredAt },
    );
  });
});

describe("TransportDetailScreen", () => {
  it.each([
    ["events", "Report event"],
    ["incidents", "Report incident"],
    ["chat", "Chat"],
    ["map", "Full map"],
    ["gps", "Send my position"],
  ])("hides only its own action when the flag %s is off", async (flag, hiddenName) => {
    await renderScreen(TransportDetailScreen, accepted, { [flag]: false });
    const names = ["Report event", "Report incident", "Chat", "Full map", "Send my position"];
    expect(names.filter((name) => queryButton(name) === null)).toEqual([hiddenName]);
  });

  it.each([
    [71, true],
    [73, false],
  ])("%i hours after completion offers proof documents, and incidents: %s", async (hours, isOffered) => {
    const occurredAt = addMinutes(now, -hours * 60);
    const inputs = accepted.stops.map((stop) => buildHandoverInput(stop));
    await renderScreen(TransportDetailScreen, applyInputs(accepted, inputs, { occurredAt }));
    expect(queryButton("Report incident") !== null).toBe(isOffered);
    expect(screen.getAllByRole("button", { name: "Add documents" })).toHaveLength(2);
  });

  it("renders a window of 200 stops that starts at the next one", async () => {
    const bundle = buildBundle({ stops: Array.from({ length: 200 }, () => buildStopRequest("delivery")) });
    const inputs = [
      buildEventInput("accepted"),
      ...bundle.stops.slice(0, 20).map((stop) => buildHandoverInput(stop)),
    ];
    await renderScreen(TransportDetailScreen, applyInputs(bundle, inputs));
    const listTitles = () => screen.getAllByText(/^Stop \d+ · Delivery$/);
    expect(listTitles()).toHaveLength(8);
    expect(listTitles()[0]).toHaveTextContent("Stop 21 · Delivery");
    fireEvent.press(screen.getByText("Show earlier (20)"));
    expect(listTitles()).toHaveLength(28);
  });
});

describe("StopDetailScreen", () => {
  it("asks for the missing proof and hides Correct volumes without the deviations flag", async () => {
    await renderScreen(StopDetailScreen, applyInputs(accepted, [buildEventInput("pickup", pickup)]), {
      deviations: false,
    });
    expect(screen.getByText("Proof missing")).toBeVisible();
    expect(queryButton("Add proof")).toBeVisible();
    expect(queryButton("Correct volumes")).toBeNull();
  });
});

describe("ReportIncidentScreen", () => {
  it("shows a storage failure and keeps the entries as a draft", async () => {
    jest.mocked(saveReport).mockRejectedValue(new Error("Storage is full"));
    await renderScreen(ReportIncidentScreen, accepted);
    fireEvent.press(screen.getByRole("radio", { name: "Damage" }));
    fireEvent.changeText(screen.getByLabelText("Description"), "Two cartons crushed");
    await pressButton("Save");
    expect(screen.getByText(/could not be stored/)).toBeVisible();

    screen.unmount();
    await renderScreen(ReportIncidentScreen, accepted);
    expect(screen.getByDisplayValue("Two cartons crushed")).toBeVisible();
    expect(screen.getByRole("radio", { name: "Damage" })).toBeChecked();
  });

  it("stores no draft for a form that was only opened", async () => {
    const bundle = applyInputs(buildBundle(), [buildEventInput("accepted")]);
    await renderScreen(ReportIncidentScreen, bundle);
    screen.unmount();
    await renderScreen(ReportIncidentScreen, bundle);
    expect(queryButton("Save")).toBeVisible();
    expect(queryButton("Start again")).toBeNull();
  });

  it("leaves no draft after a save", async () => {
    const bundle = applyInputs(buildBundle(), [buildEventInput("accepted")]);
    await renderScreen(ReportIncidentScreen, bundle);
    fireEvent.press(screen.getByRole("radio", { name: "Delay" }));
    for (const name of ["+30 min", "Traffic jam", "Save"]) await pressButton(name);
    expect(jest.mocked(saveReport).mock.calls).toMatchObject([
      [bundle.transport.id, { type: "delay", description: "Traffic jam" }, {}],
    ]);

    screen.unmount();
    await renderScreen(ReportIncidentScreen, bundle);
    expect(screen.getByLabelText("Description")).toHaveDisplayValue("");
  });
});
