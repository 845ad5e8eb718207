import * as z from "zod";
import { idSchema } from "../model/common";
import { defineCallable } from "./defineCallable";

/** Adds the caller to `readBy` of every message of others in the channel, and clears the caller's unread count. */
export const markMessagesReadCallable = defineCallable()(
  "markMessagesRead",
  z.object({ channel_id: idSchema }),
);
