import { markMessagesReadCallable } from "@tallyway/domain/callables/chat";
import { HttpsError } from "firebase-functions/https";
import { defineCallHandler, type CallHandler } from "../calls/defineCallHandler";
import { canUseChannel } from "./chatChannels";
import { markMessagesRead } from "./markMessagesRead";

export const chatCalls: CallHandler[] = [
  defineCallHandler(markMessagesReadCallable, async (context, user, { channel_id }) => {
    if (!(await canUseChannel(context, user, channel_id)))
      throw new HttpsError("permission-denied", `User ${user.id} may not use channel ${channel_id}`);
    await markMessagesRead(context, channel_id, user);
  }),
];
