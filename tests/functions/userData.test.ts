import { collectUserData } from "@tallyway/domain/callables/collectUserData";
import { routeCall } from "@tallyway/functions/calls/routeCall";
import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import { beforeEach, describe, expect, test } from "vitest";
import {
  addMinutes,
  buildEventInput,
  buildFile,
  buildHandoverInput,
  buildReport,
  buildUser,
  NOW,
} from "../support/domainFixtures";
import { createTestServer } from "../support/testServer";

const DRIVER_MESSAGE = {
  user_id: "driver-1",
  author_name: "Test driver",
  author_role: "driver",
  text: "Gate 4",
};

let server;

beforeEach(async () => {
  server = createTestServer();
  server.context.getNow = () => NOW;
  await server.seedCompanies();
});

function buildPings(userId, count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${userId}-${index}`,
    user_id: userId,
    expires_at: new Date(NOW),
  }));
}

describe("exportUserData", () => {
  const exportData = () => collectUserData((input) => server.callAs("driver-1", "exportUserData", input));

  test("returns all of the caller's documents across pages, and nobody else's", async () => {
    const { transport, stops } = await server.createTransport();
    await server.sendReports(transport.id, [buildEventInput("accepted")], {
      userId: "dispatcher-1",
      channel: "dispatcher",
    });
    await server.sendReports(transport.id, [buildHandoverInput(stops[0])]);
    await server.writeDocuments({
      positionPings: [...buildPings("driver-1", 1001), ...buildPings("driver-2", 1)],
      [`chats/${transport.id}/messages`]: Array.from({ length: 1001 }, (_, index) => ({
        ...DRIVER_MESSAGE,
        id: `m${index}`,
      })),
    });

    const data = await exportData();

    expect(data.profile).toEqual([buildUser("driver")]);
    expect(data.events.map((event) => event.type)).toEqual(["pickup"]);
    expect(data.proofs).toHaveLength(1);
    expect(data.positionPings[0].expires_at).toBe(NOW);
    for (const records of [data.positionPings, data.messages]) {
      expect(records).toHaveLength(1001);
      expect(new Set(records.map((record) => record.path)).size).toBe(1001);
    }
  });

  test("gives file URLs to an active user only", async () => {
    const { transport } = await server.createTransport();
    const photos = [buildFile({ remote_key: `driver-1/${"a".repeat(64)}` })];
    const input = buildEventInput("accepted", null, { photos });
    const report = buildReport(await server.sendReports(transport.id, [input]), input);
    await server.callAs("driver-1", "createFailedReport", { report });

    const { attachments, failedReports } = await exportData();
    expect(attachments[0].file_url).toContain(photos[0].remote_key);
    expect(failedReports[0].file_urls).toEqual([expect.stringContaining(photos[0].remote_key)]);
    await server.callAs("dispatcher-1", "setUserStatus", { user_id: "driver-1", status: "blocked" });
    expect((await exportData()).attachments[0]).not.toHaveProperty("file_url");
  });
});

describe("deleteAccount", () => {
  test("deletes the login, profile, positions and support thread, unassigns open work and keeps proofs", async () => {
    await server.context.auth.createUser({ uid: "driver-1" });
    const open = await server.createTransport({ reference: "TR-2" });
    const { transport, stops } = await server.createTransport();
    const completed = await server.sendReports(transport.id, [
      buildEventInput("accepted"),
      ...stops.map((stop) => buildHandoverInput(stop)),
    ]);
    await server.writeDocuments({
      positionPings: [...buildPings("driver-1", 501), ...buildPings("driver-2", 1)],
      latestPositions: buildPings("driver-1", 1),
      tripProgress: buildPings("driver-1", 1),
    });
    for (const channelId of ["support_driver-1", transport.id])
      await addChatMessage(server.context, channelId, DRIVER_MESSAGE);

    await server.callAs("driver-1", "deleteAccount", {});

    await expect(server.context.auth.getUser("driver-1")).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
    expect(await server.readDocument("users/driver-1")).toBeUndefined();
    expect(await server.listDocuments("positionPings")).toMatchObject([{ user_id: "driver-2" }]);
    for (const path of ["latestPositions", "tripProgress", "chats/support_driver-1/messages"])
      expect(await server.listDocuments(path)).toEqual([]);
    expect(await server.listDocuments("chats")).toMatchObject([{ channel_id: transport.id }]);
    expect((await server.readBundle(open.transport.id)).transport).toMatchObject({
      driver_id: null,
      driver_name: null,
    });
    expect(completed.proofs).toHaveLength(2);
    expect(await server.readBundle(transport.id)).toEqual(completed);
    await expect(server.callAs("driver-1", "deleteAccount", {})).resolves.toBeNull();
  });

  test("needs a recent sign-in", async () => {
    const caller = { uid: "driver-1", email: "", authTime: Date.parse(addMinutes(NOW, -6)) / 1000 };

    await expect(
      routeCall(server.context, caller, { name: "deleteAccount", input: {} }),
    ).rejects.toMatchObject({ details: { reason: "recent_login_required" } });
    expect((await server.readDocument("users/driver-1")).status).toBe("active");
  });
});
