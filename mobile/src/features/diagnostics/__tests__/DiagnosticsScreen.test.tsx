import { act, render, screen, userEvent } from "@testing-library/react-native";
import {
  buildBundle,
  buildHandoverInput,
  buildReport,
  NOW,
} from "../../../../../tests/support/domainFixtures";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import "../../../i18n/i18n";
import { discardQueueItem, retryQueue } from "../../../services/sync/syncActions";
import { useNetworkStore } from "../../../store/networkStore";
import { useSyncStore } from "../../../store/syncStore";
import SyncBanner from "../components/SyncBanner";
import DiagnosticsScreen from "../screens/DiagnosticsScreen";

jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("../../../services/sync/syncActions", () => ({
  discardQueueItem: jest.fn(async () => undefined),
  retryQueue: jest.fn(),
}));
jest.mock("../../../components/feedback/confirmation", () => ({ requestConfirmation: jest.fn() }));
jest.useFakeTimers();

const bundle = buildBundle();
const proofItem = {
  reference: "TR-1",
  saved_at: NOW,
  report: buildReport(bundle, buildHandoverInput(bundle.stops[0])),
  stage: "unsent",
  remote_keys: {},
  file_errors: {},
  attempt_count: 2,
  last_error: "timeout",
};

beforeEach(() => {
  jest.clearAllMocks();
  useSyncStore.setState({ ...useSyncStore.getInitialState(), isLoaded: true });
  useNetworkStore.setState({ isOnline: true });
});

test("a queued report shows its reference, kind, attempts and reason, and can be retried", async () => {
  useSyncStore.setState({ items: [proofItem], queuedCount: 1 });
  render(<DiagnosticsScreen />);

  await userEvent.press(screen.getByRole("button", { name: "Retry now" }));

  for (const text of ["TR-1", "Proof of pickup", /2 failed attempts/, /too slow/])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(retryQueue).toHaveBeenCalledTimes(1);
});

test("a signature is discarded only after a confirmation that names it", async () => {
  useSyncStore.setState({ items: [proofItem], queuedCount: 1 });
  requestConfirmation.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  render(<DiagnosticsScreen />);

  await userEvent.press(screen.getByRole("button", { name: "Discard" }));
  expect(discardQueueItem).not.toHaveBeenCalled();
  await userEvent.press(screen.getByRole("button", { name: "Discard" }));

  expect(requestConfirmation.mock.lastCall[0].message).toMatch(/only copy of the signature/);
  expect(discardQueueItem).toHaveBeenCalledWith(proofItem.report.id);
});

test("a report cannot be discarded while it is being sent", () => {
  useSyncStore.setState({ items: [proofItem], queuedCount: 1, sendingIds: new Set([proofItem.report.id]) });

  render(<DiagnosticsScreen />);

  expect(screen.getByRole("button", { name: "Discard" })).toBeDisabled();
});

test("a corrupt item is shown", () => {
  useSyncStore.setState({ corruptIds: ["report-1"], failedCount: 1 });

  render(<DiagnosticsScreen />);

  expect(screen.getByText("Unreadable report")).toBeOnTheScreen();
});

test("online, the banner appears only for a report that is not sent at once", () => {
  render(<SyncBanner onOpenDetails={jest.fn()} />);

  act(() => useSyncStore.setState({ queuedCount: 1 }));
  expect(screen.queryByText("1 report queued")).toBeNull();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText("1 report queued")).toBeOnTheScreen();
  act(() => useSyncStore.setState({ queuedCount: 0 }));

  expect(screen.toJSON()).toBeNull();
});
