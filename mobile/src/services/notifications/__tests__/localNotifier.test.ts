import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { buildBundle, NOW } from "../../../../../tests/support/domainFixtures";
import { localNotifier } from "../localNotifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const bundle = buildBundle();
const prompt = { type: "arrived", stop_id: bundle.stops[0].id, occurred_at: NOW };

beforeEach(() => jest.clearAllMocks());

it("presents a prompt at once, on its channel on Android, and dismisses it by the same identifier", async () => {
  await localNotifier.showPrompt(prompt, bundle);
  await localNotifier.dismissPrompt(prompt);
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  const channelId = Notifications.setNotificationChannelAsync.mock.calls[0]?.[0];
  expect(request.content.title).toMatch(/^Arrived at \d\d:\d\d.*\?$/);
  expect(request.content.body).toBe("TR-1 · Noorderlaan 127, 2030 Antwerp");
  expect(request.trigger).toEqual(Platform.OS === "android" ? { channelId } : null);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
});

it("presents nothing without the permission", async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await localNotifier.showTransportNotice(bundle.transport.id, { title: "New transport", body: "TR-1" });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it("tells the confirm button from a tap, also for the response that launched the app", async () => {
  await localNotifier.showPrompt(prompt, bundle);
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  const [[, [confirmAction]]] = Notifications.setNotificationCategoryAsync.mock.calls;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request },
    actionIdentifier: confirmAction.identifier,
  });
  const listener = jest.fn();
  localNotifier.subscribeToResponses(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse({ notification: { request }, actionIdentifier: "expo.modules.notifications.actions.DEFAULT" });
  expect(listener.mock.calls.flat()).toEqual([
    { transportId: bundle.transport.id, confirmedStopId: prompt.stop_id },
    { transportId: bundle.transport.id, confirmedStopId: null },
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
