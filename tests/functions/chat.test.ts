import { getUnreadCount } from "@tallyway/domain/access/chatAccess";
import { chatThreadSchema } from "@tallyway/domain/model/chat";
import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import { updateThreadCounts } from "@tallyway/functions/chat/threadCounts";
import { beforeEach, expect, test } from "vitest";
import { addMinutes, NOW } from "../support/domainFixtures";
import { createTestServer } from "../support/testServer";

let server;
let channelId;
let messageCount;

beforeEach(async () => {
  server = createTestServer();
  await server.seedCompanies();
  channelId = (await server.createTransport()).transport.id;
  messageCount = 0;
});

/** Stores one message per role as a client does, without running its trigger, and returns the ids. */
async function storeMessages(authorRoles) {
  const messages = authorRoles.map((role) => ({
    id: `message-${++messageCount}`,
    user_id: `${role}-1`,
    author_name: `Test ${role}`,
    author_role: role,
    text: `Text ${messageCount}`,
    remote_key: null,
    sent_at: new Date(addMinutes(NOW, messageCount)),
    readBy: [],
  }));
  await server.writeDocuments({ [`chats/${channelId}/messages`]: messages });
  return messages.map(({ id }) => id);
}

function runTrigger(messageId) {
  return updateThreadCounts(server.context, channelId, [messageId]);
}

function markRead(uid) {
  return server.callAs(uid, "markMessagesRead", { channel_id: channelId });
}

async function readThread() {
  return chatThreadSchema.parse(await server.readDocument(`chats/${channelId}`));
}

async function readUnreadCounts() {
  const thread = await readThread();
  return ["driver-1", "dispatcher-1", "stakeholder-1"].map((uid) => getUnreadCount(thread, uid));
}

test("reversed, repeated and overlapping triggers count each message once and preview the latest", async () => {
  const messageIds = (await storeMessages(["driver", "dispatcher", "driver"])).reverse();

  await runTrigger(messageIds[0]);
  await Promise.all([...messageIds, ...messageIds].map(runTrigger));

  expect(await readThread()).toMatchObject({
    title: "TR-1",
    carrier_id: "carrier-1",
    principal_id: "principal-1",
    message_count: 3,
    last_message_text: "Text 3",
    is_unread_by_dispatch: true,
  });
  expect(await readUnreadCounts()).toEqual([1, 2, 3]);
});

test("reading sets readBy on the messages of others and clears only the reader's count", async () => {
  for (const id of await storeMessages(["dispatcher", "driver"])) await runTrigger(id);

  await markRead("stakeholder-1");
  expect((await readThread()).is_unread_by_dispatch).toBe(true);
  await Promise.all([markRead("dispatcher-1"), markRead("dispatcher-1")]);

  const messages = await server.listDocuments(`chats/${channelId}/messages`);
  expect(messages.map(({ readBy }) => readBy)).toEqual([
    ["stakeholder-1"],
    ["stakeholder-1", "dispatcher-1"],
  ]);
  expect(await readUnreadCounts()).toEqual([1, 0, 0]);
  expect((await readThread()).is_unread_by_dispatch).toBe(false);
});

test("a message that is read before its trigger runs does not become unread", async () => {
  const [messageId] = await storeMessages(["driver"]);

  await markRead("dispatcher-1");
  await runTrigger(messageId);

  expect(await readUnreadCounts()).toEqual([0, 0, 1]);
  expect((await readThread()).is_unread_by_dispatch).toBe(false);
});

test("reading reaches unread messages behind a page of the reader's own", async () => {
  const messageIds = await storeMessages([...Array(30).fill("driver"), ...Array(30).fill("dispatcher")]);
  await updateThreadCounts(server.context, channelId, messageIds);

  await markRead("dispatcher-1");

  expect(await readUnreadCounts()).toEqual([30, 0, 60]);
});

test("reading an empty channel creates no thread", async () => {
  await markRead("driver-1");

  expect(await server.listDocuments("chats")).toEqual([]);
});

test("a server-side message is stored once per id, and a support thread names no principal", async () => {
  channelId = "support_driver-1";
  const message = {
    id: "message-1",
    user_id: "driver-1",
    author_name: "Test driver",
    author_role: "driver",
    text: "Flat tyre",
  };

  await addChatMessage(server.context, channelId, message);
  await addChatMessage(server.context, channelId, message);

  expect(await readThread()).toMatchObject({
    title: "Test driver",
    transport_id: null,
    principal_id: null,
    message_count: 1,
  });
});
