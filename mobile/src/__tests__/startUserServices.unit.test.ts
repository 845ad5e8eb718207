import { afterEach, expect, test, vi } from "vitest";
import { buildUser } from "../../../tests/support/domainFixtures";
import { startUserServices } from "../startUserServices";
import { useSessionStore } from "../store/sessionStore";

const sharingUserIds = vi.hoisted(() => []);

vi.mock("../features/chat/startChatNotices", () => ({ startChatNotices: () => vi.fn() }));
vi.mock("../services/chat/startChatThreads", () => ({ startChatThreads: () => vi.fn() }));
vi.mock("../services/sync/startSync", () => ({ startSync: () => vi.fn() }));
vi.mock("../services/location/startLocationSharing", () => ({
  startLocationSharing: ({ id }) => {
    sharingUserIds.push(id);
    return () => sharingUserIds.pop();
  },
}));

const driver = buildUser("driver");

afterEach(() => useSessionStore.setState(useSessionStore.getInitialState()));

test.each([
  ["a sign-out", { status: "signed_out", profile: null }],
  ["a block", { status: "blocked" }],
  ["a change of user", { profile: { ...driver, id: "other" } }],
])("location sharing runs once across remounts and ends with %s", (_title, sessionChange) => {
  useSessionStore.setState({ status: "active", profile: driver });
  startUserServices();
  startUserServices();
  useSessionStore.setState({ profile: { ...driver, display_name: "Renamed Driver" } });
  expect(sharingUserIds).toEqual([driver.id]);

  useSessionStore.setState(sessionChange);
  expect(sharingUserIds).toEqual([]);
});
