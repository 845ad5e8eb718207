import { reviveWellFormedText } from "@tallyway/domain/model/replaceLoneSurrogates";
import { HttpsError } from "firebase-functions/https";
import * as z from "zod";
import { chatCalls } from "../chat/chatCalls";
import { companyCalls } from "../companies/companyCalls";
import type { ServerContext } from "../context";
import { linkCalls } from "../links/linkCalls";
import { reportCalls } from "../reports/reportCalls";
import { transportCalls } from "../transports/transportCalls";
import { userCalls } from "../users/userCalls";
import type { Caller } from "./defineCallHandler";

export const CALL_HANDLERS = [
  ...reportCalls,
  ...transportCalls,
  ...userCalls,
  ...chatCalls,
  ...linkCalls,
  ...companyCalls,
];

const envelopeSchema = z.object({ name: z.string(), input: z.unknown().optional() });

export async function routeCall(
  context: ServerContext,
  caller: Caller | null,
  data: unknown,
): Promise<unknown> {
  if (!caller) throw new HttpsError("unauthenticated", "The request has no valid ID token");
  const envelope = envelopeSchema.safeParse(
    JSON.parse(JSON.stringify(data ?? null), reviveWellFormedText),
  ).data;
  const handler = CALL_HANDLERS.find(({ name }) => name === envelope?.name);
  if (!handler)
    throw new HttpsError("invalid-argument", "Expected { name, input } with a known operation name");
  return (await handler.handleCall(context, caller, envelope?.input)) ?? null;
}
