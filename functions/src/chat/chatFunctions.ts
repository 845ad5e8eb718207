import { onDocumentCreated } from "firebase-functions/firestore";
import type { GetContext } from "../context";
import { updateThreadCounts } from "./threadCounts";

export function createChatFunctions(getContext: GetContext): Record<string, unknown> {
  return {
    handleChatMessageCreated: onDocumentCreated(
      { document: "chats/{channelId}/messages/{messageId}", retry: true },
      ({ params }) => updateThreadCounts(getContext(), params.channelId, [params.messageId]),
    ),
  };
}
