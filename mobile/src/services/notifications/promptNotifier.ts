import * as Notifications from "expo-notifications";
import { createFormatters } from "../../i18n/createFormatters";
import { i18n } from "../../i18n/i18n";
import type { PromptNotifier } from "./promptNotifierTypes";

const CHANNEL_ID = "stop_prompts";
const CATEGORY_ID = "stop_prompt";
const CONFIRM_ACTION_ID = "confirm";

/** Repeated before each use, so that the names follow the app's language. */
async function registerChannelAndCategory(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("location:prompt.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: CONFIRM_ACTION_ID,
      buttonTitle: i18n.t("location:prompt.confirm"),
      options: { opensAppToForeground: true },
    },
  ]);
}

// No notification handler is set, so nothing is presented in the foreground, where the next-stop card asks.
export const promptNotifier: PromptNotifier | null = {
  requestPermission: async () => {
    // Android 13 shows its permission dialog only once a channel exists.
    await registerChannelAndCategory();
    await Notifications.requestPermissionsAsync();
  },

  showPrompt: async (prompt, { transport, stops }) => {
    const stop = stops.find(({ id }) => id === prompt.stop_id);
    if (!stop || !(await Notifications.getPermissionsAsync()).granted) return;
    await registerChannelAndCategory();
    const time = createFormatters(i18n.language).formatTime(prompt.occurred_at);
    await Notifications.scheduleNotificationAsync({
      identifier: prompt.stop_id,
      content: {
        title: i18n.t(`location:prompt.${prompt.type}`, { time }),
        body: i18n.t("location:prompt.body", {
          reference: transport.reference,
          place: stop.company_name ?? stop.address,
        }),
        categoryIdentifier: CATEGORY_ID,
        sound: true,
        data: { transportId: transport.id },
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissPrompt: (prompt) => Notifications.dismissNotificationAsync(prompt.stop_id),
  dismissAllPrompts: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToResponses: (listener) => {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const transportId = response?.notification.request.content.data?.transportId;
      if (!response || typeof transportId !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener({
        transportId,
        stopId: response.notification.request.identifier,
        isConfirmed: response.actionIdentifier === CONFIRM_ACTION_ID,
      });
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
