import type { TransportState } from "@tallyway/domain/model/transports";
import type { StopPrompt } from "@tallyway/domain/positions/stopPrompts";

export interface PromptResponse {
  transportId: string;
  stopId: string;
  /** True for the notification's confirm button, false for a tap on its body. */
  isConfirmed: boolean;
}

/** Local notifications for detected arrivals and departures. */
export interface PromptNotifier {
  requestPermission: () => Promise<void>;
  showPrompt: (prompt: StopPrompt, state: TransportState) => Promise<void>;
  dismissPrompt: (prompt: StopPrompt) => Promise<void>;
  dismissAllPrompts: () => Promise<void>;
  /** Also delivers the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses: (listener: (response: PromptResponse) => void) => () => void;
}
