import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useDraft } from "../../../hooks/useDraft";
import { useProfile } from "../../../store/sessionStore";
import { sendMessage } from "../api";

interface MessageContent {
  text: string;
  photo: ReportFile | null;
}

interface MessageDraft extends MessageContent {
  status: "editing" | "sending" | "failed";
  editDraft: (change: Partial<MessageContent>) => void;
  sendDraft: () => Promise<void>;
}

/** `id` is set by the first attempt to send and reset by an edit, so a retry cannot duplicate a message. */
const EMPTY_DRAFT: MessageContent & { id: string | null } = { id: null, text: "", photo: null };

/** The composer's content. It is kept, also across restarts, until the server has the message. */
export function useMessageDraft(channelId: string): MessageDraft {
  const profile = useProfile();
  const { value: draft, setValue: setDraft } = useDraft(`chat:${channelId}`, EMPTY_DRAFT);
  const [status, setStatus] = useState<MessageDraft["status"]>("editing");

  async function sendDraft(): Promise<void> {
    const message = { ...draft, id: draft.id ?? randomUUID() };
    setDraft(message);
    setStatus("sending");
    try {
      await sendMessage(channelId, profile, message);
    } catch {
      return setStatus("failed");
    }
    // Whatever was added during the request starts the next message.
    setDraft(({ text, photo }) => ({
      id: null,
      text: text.startsWith(message.text) ? text.slice(message.text.length) : text,
      photo: photo === message.photo ? null : photo,
    }));
    setStatus("editing");
  }

  return {
    text: draft.text,
    photo: draft.photo,
    status,
    sendDraft,
    editDraft: (change) => setDraft((current) => ({ ...current, ...change, id: null })),
  };
}
