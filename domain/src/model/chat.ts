import * as z from "zod";
import { LIMITS } from "../limits";
import { countSchema, idSchema, timestampSchema } from "./common";
import { remoteKeySchema } from "./reports";
import { roleSchema } from "./users";

/** Stored by the server at `chats/{channel_id}`; `channel_id` is a transport id or `support_{uid}`. */
export const chatThreadSchema = z.object({
  channel_id: idSchema,
  transport_id: idSchema.nullable(),
  carrier_id: idSchema,
  principal_id: idSchema.nullable(),
  /** The transport's reference, or the name of the support thread's user. */
  title: z.string(),
  message_count: countSchema,
  /** User id to the `message_count` that the user has read. The difference is the unread count. */
  read_counts: z.record(z.string(), countSchema),
  last_message_at: timestampSchema,
  last_message_text: z.string(),
  last_author_name: z.string(),
  /** No dispatcher has read the latest message. */
  is_unread_by_dispatch: z.boolean(),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

/** Stored at `chats/{channel_id}/messages/{id}`, where `sent_at` is a Firestore server Timestamp. */
export const chatMessageSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  author_name: z.string(),
  author_role: roleSchema,
  text: z.string().max(LIMITS.maxChatMessageLength),
  remote_key: remoteKeySchema.nullable(),
  sent_at: timestampSchema,
  readBy: z.array(idSchema),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
