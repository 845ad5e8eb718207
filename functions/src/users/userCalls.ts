import {
  deleteAccountCallable,
  exportUserDataCallable,
  registerUserCallable,
  rotateInviteCodeCallable,
  setUserStatusCallable,
} from "@tallyway/domain/callables/users";
import { requireCarrierDispatcher } from "../calls/authorization";
import { defineCallHandler, defineSignedInCallHandler, type CallHandler } from "../calls/defineCallHandler";
import { findDocument } from "../store/collections";
import { changeUserStatus } from "./changeUserStatus";
import { deleteAccount } from "./deleteAccount";
import { exportUserData } from "./exportUserData";
import { registerUser } from "./registerUser";
import { rotateInviteCode } from "./registrationCodes";

export const userCalls: CallHandler[] = [
  defineSignedInCallHandler(registerUserCallable, async (context, caller, input) => ({
    profile: await registerUser(context, caller, input),
  })),

  defineCallHandler(setUserStatusCallable, async (context, user, { user_id, status }) => {
    const targetUser = await findDocument(context, "users", user_id);
    requireCarrierDispatcher(user, targetUser?.carrier_id ?? null);
    await changeUserStatus(context, user_id, status);
  }),

  defineCallHandler(rotateInviteCodeCallable, async (context, user) => {
    requireCarrierDispatcher(user, user.carrier_id);
    return { invite_code: await rotateInviteCode(context, user.carrier_id) };
  }),

  defineSignedInCallHandler(exportUserDataCallable, (context, caller, { section, cursor }) =>
    exportUserData(context, caller.uid, section, cursor),
  ),

  defineSignedInCallHandler(deleteAccountCallable, deleteAccount),
];
