import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createFormatters } from "../../i18n/createFormatters";
import { i18n } from "../../i18n/i18n";
import type { LocalNotifier } from "./localNotifierTypes";

const CHANNEL_ID = "transports";
const PROMPT_CATEGORY_ID = "stop_prompt";
const CONFIRM_ACTION_ID = "confirm";

/** Repeated before each use, so that the name follows the app's language. */
async function registerChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("location:notificationChannel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// No notification handler is set, so nothing is presented in the foreground.
async function presentNotification(
  identifier: string,
  content: Notifications.NotificationContentInput,
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await registerChannel();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...content, sound: true },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
  });
}

export const localNotifier: LocalNotifier | null = {
  requestPermission: async () => {
    // Android 13 shows its permission dialog only once a channel exists.
    await registerChannel();
    await Notifications.requestPermissionsAsync();
  },

  showTransportNotice: (transportId, text) =>
    presentNotification(transportId, { ...text, data: { transportId } }),

  showPrompt: async (prompt, { transport, stops }) => {
    const stop = stops.find(({ id }) => id === prompt.stop_id);
    await Notifications.setNotificationCategoryAsync(PROMPT_CATEGORY_ID, [
      {
        identifier: CONFIRM_ACTION_ID,
        buttonTitle: i18n.t("location:prompt.confirm"),
        options: { opensAppToForeground: true },
      },
    ]);
    const time = createFormatters(i18n.language).formatTime(prompt.occurred_at);
    await presentNotification(prompt.stop_id, {
      title: i18n.t(`location:prompt.${prompt.type}`, { time }),
      body: i18n.t("location:prompt.body", {
        reference: transport.reference,
        place: stop?.company_name ?? stop?.address,
      }),
      categoryIdentifier: PROMPT_CATEGORY_ID,
      data: { transportId: transport.id },
    });
  },

  dismissPrompt: (prompt) => Notifications.dismissNotificationAsync(prompt.stop_id),
  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToResponses: (listener) => {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const transportId = response?.notification.request.content.data?.transportId;
      if (!response || typeof transportId !== "string") return;
      Notifications.clearLastNotificationResponse();
      const isConfirmed = response.actionIdentifier === CONFIRM_ACTION_ID;
      listener({
        transportId,
        confirmedStopId: isConfirmed ? response.notification.request.identifier : null,
      });
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
