import { LIMITS } from "@tallyway/domain/limits";
import { userProfileSchema } from "@tallyway/domain/model/users";
import { routeCall } from "@tallyway/functions/calls/routeCall";
import {
  getAccessCode,
  rotateAccessCode,
  rotateInviteCode,
} from "@tallyway/functions/users/registrationCodes";
import { beforeEach, describe, expect, test } from "vitest";
import { addMinutes, buildUser, NOW } from "../support/domainFixtures";
import { createTestServer } from "../support/testServer";

let server;

beforeEach(async () => {
  server = createTestServer();
  server.context.getNow = () => NOW;
  await server.seedCompanies();
});

function registerUser(uid, fields = {}, forwardedFor = "192.0.2.1") {
  const input = {
    display_name: " Ana Pop ",
    role: "driver",
    code: "TESTCODE",
    language: "ro",
    device_id: "d1",
    ...fields,
  };
  return routeCall(
    server.context,
    { uid, email: "ana@example.test", authTime: 0, forwardedFor },
    { name: "registerUser", input },
  );
}

function expectReason(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

async function getStatus(uid) {
  return (await server.readDocument(`users/${uid}`)).status;
}

describe("registerUser", () => {
  test("creates a pending profile, ignoring the code's case and separators and any claimed status", async () => {
    const { profile } = await registerUser("ana", {
      code: " test-code ",
      status: "active",
      carrier_id: "carrier-2",
    });

    expect(userProfileSchema.strict().parse(await server.readDocument("users/ana"))).toEqual(profile);
    expect(profile).toMatchObject({
      status: "pending",
      carrier_id: "carrier-1",
      principal_id: null,
      display_name: "Ana Pop",
    });
  });

  test("a code works only for its own kind of company", async () => {
    const code = await getAccessCode(server.context, "principal-1");

    await expectReason(registerUser("ana", { role: "stakeholder" }), "invalid_code");
    await expectReason(registerUser("ana", { role: "dispatcher", code }), "invalid_code");
    await expectReason(registerUser("ana", { code: "--" }), "invalid_code");
    expect((await registerUser("ana", { role: "stakeholder", code })).profile).toMatchObject({
      carrier_id: null,
      principal_id: "principal-1",
    });
  });

  test("registering again neither lifts a block nor changes the role or carrier", async () => {
    await server.callAs("dispatcher-1", "setUserStatus", { user_id: "driver-1", status: "blocked" });

    const { profile } = await registerUser("driver-1", { role: "dispatcher", code: "OTHERCODE" });

    expect(profile).toEqual(buildUser("driver", { status: "blocked" }));
  });

  test("an account that guessed wrong too often is refused even the right code, until the next hour", async () => {
    for (let index = 0; index < LIMITS.maxCodeGuessesPerAccountHour; index++)
      await expectReason(registerUser("ana", { code: `WRONG${index}` }, `192.0.2.${index}`), "invalid_code");

    await expectReason(registerUser("ana"), "rate_limited");
    server.context.getNow = () => addMinutes(NOW, 60);
    expect((await registerUser("ana")).profile.status).toBe("pending");
  });

  test("an address counts only wrong codes, across accounts and forged X-Forwarded-For entries", async () => {
    await registerUser("colleague");
    for (let index = 0; index < LIMITS.maxCodeGuessesPerAddressHour; index++)
      await expectReason(
        registerUser(`user-${index}`, { code: "WRONG" }, `198.51.100.${index}, 192.0.2.1`),
        "invalid_code",
      );

    await expectReason(registerUser("ana"), "rate_limited");
    expect((await registerUser("ana", {}, "192.0.2.2")).profile.status).toBe("pending");
  });

  test("concurrent guesses cannot exceed the limit", async () => {
    const guesses = Array.from({ length: 2 * LIMITS.maxCodeGuessesPerAccountHour }, () =>
      registerUser("ana", { code: "WRONG" }).catch((error) => error.details.reason),
    );

    const answeredGuesses = (await Promise.all(guesses)).filter((reason) => reason !== "rate_limited");

    expect(answeredGuesses.length).toBeLessThanOrEqual(LIMITS.maxCodeGuessesPerAccountHour);
  });
});

describe("code rotation", () => {
  test("replaces the invite code at once", async () => {
    const { invite_code: code } = await server.callAs("dispatcher-1", "rotateInviteCode", {});

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{10}$/);
    await expectReason(registerUser("ana"), "invalid_code");
    expect((await registerUser("ana", { code })).profile.carrier_id).toBe("carrier-1");
  });

  test("an access code is stable until it is rotated", async () => {
    const [code, repeatedCode] = await Promise.all(
      [1, 2].map(() => getAccessCode(server.context, "principal-1")),
    );
    const newCode = await rotateAccessCode(server.context, "principal-1");

    expect(repeatedCode).toBe(code);
    expect(await getAccessCode(server.context, "principal-1")).toBe(newCode);
    await expectReason(registerUser("ana", { role: "stakeholder", code }), "invalid_code");
  });

  test("refuses the code of another carrier", async () => {
    await expect(rotateInviteCode(server.context, "carrier-1", "other-code")).rejects.toMatchObject({
      code: "already-exists",
    });
  });
});

describe("setUserStatus", () => {
  test("approves, blocks and restores", async () => {
    await registerUser("ana");

    for (const status of ["active", "blocked", "active"]) {
      await server.callAs("dispatcher-1", "setUserStatus", { user_id: "ana", status });
      expect(await getStatus("ana")).toBe(status);
    }
  });

  test("the last active dispatcher can be neither blocked nor deleted", async () => {
    await registerUser("ana", { role: "dispatcher" });

    await expectReason(
      server.callAs("dispatcher-1", "setUserStatus", { user_id: "dispatcher-1", status: "blocked" }),
      "last_dispatcher",
    );
    await expectReason(server.callAs("dispatcher-1", "deleteAccount", {}), "last_dispatcher");
    expect(await getStatus("dispatcher-1")).toBe("active");
  });

  test("of two dispatchers who block each other at once, one stays active", async () => {
    await server.writeDocuments({ users: [buildUser("dispatcher", { id: "ana" })] });

    await Promise.allSettled([
      server.callAs("ana", "setUserStatus", { user_id: "dispatcher-1", status: "blocked" }),
      server.callAs("dispatcher-1", "setUserStatus", { user_id: "ana", status: "blocked" }),
    ]);

    expect([await getStatus("ana"), await getStatus("dispatcher-1")].sort()).toEqual(["active", "blocked"]);
  });
});
