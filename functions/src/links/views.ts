import type { Prompt } from "@tallyway/domain/conversation/conversationState";
import type { Action } from "@tallyway/domain/conversation/messages";
import type { Language } from "@tallyway/domain/model/languages";
import type { Locale } from "./translations";

// What the pages receive. Every text is translated and formatted, so the pages need no locale data.

export interface View<Labels = object, Content = unknown> {
  /** Changes with the content. A poll that sends the current value is answered without a body. */
  version: string;
  language: Language;
  languageNames: Record<string, string>;
  frameLabels: Locale["frame"];
  labels: Labels;
  /** Null when the link is not valid. */
  content: Content | null;
}

export interface ChatEntry {
  author: "assistant" | "driver" | "staff";
  text: string;
  caption?: string;
  /** Relative to the link's URL. */
  photoPath?: string;
}

export interface PromptView {
  question: string;
  details: string[];
  /** The page shows `next` while the choice is unsent. */
  choices: { label: string; action: Action; next?: PromptView }[];
  expects: Prompt["expects"];
}

export interface ConversationView extends PromptView {
  reference: string;
  progress: string;
  entries: ChatEntry[];
  canSendPhotos: boolean;
}

export type DriverView = View<Locale["driverPage"], ConversationView>;

export type Tone = "neutral" | "info" | "success" | "warning" | "danger";

export interface Status {
  label: string;
  tone: Tone;
}

export interface TrackedStop {
  kind: string;
  site: string | null;
  status: Status;
  facts: string[];
  proof: { title: string; facts: string[]; signaturePath: string | null } | null;
}

export interface Tracking {
  reference: string;
  sender: string;
  headline: string;
  estimate: { site: string | null; time: string; grade: Status | null; basis: string } | null;
  progress: { value: number; max: number; label: string | null };
  stops: TrackedStop[];
}

export type TrackingView = View<Locale["trackingPage"], Tracking>;
