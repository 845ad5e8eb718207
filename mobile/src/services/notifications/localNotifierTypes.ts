import type { TransportState } from "@tallyway/domain/model/transports";
import type { StopPrompt } from "@tallyway/domain/positions/stopPrompts";

export interface NotificationResponse {
  transportId: string;
  /** Set when the user pressed a prompt's confirm button and not just the notification. */
  confirmedStopId: string | null;
}

/** Local notifications. They appear only while the app is in the background, and a tap opens their transport. */
export interface LocalNotifier {
  requestPermission: () => Promise<void>;
  /** Replaces an earlier notice about the same transport. */
  showTransportNotice: (transportId: string, text: { title: string; body: string }) => Promise<void>;
  showPrompt: (prompt: StopPrompt, state: TransportState) => Promise<void>;
  dismissPrompt: (prompt: StopPrompt) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Also delivers the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
}
