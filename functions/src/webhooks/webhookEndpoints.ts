import { randomBytes } from "node:crypto";
import { idSchema } from "@tallyway/domain/model/common";
import { messageTypeSchema } from "@tallyway/domain/webhooks/webhookSchemas";
import type { CollectionReference } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import * as z from "zod";
import type { ServerContext } from "../context";
import { createNotFoundError, getTypedCollection } from "../store/collections";

const MAX_ENDPOINTS_PER_PRINCIPAL = 20;

const partnerIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9.-]{2,15}$/, "Expected 2 to 15 letters, digits, '.' or '-'");

export const endpointSettingsSchema = z.strictObject({
  url: z.url({ protocol: /^https?$/, normalize: true }).max(2000),
  format: z.enum(["json", "edifact", "x12"]).default("json"),
  event_types: z
    .array(messageTypeSchema)
    .min(1)
    .max(messageTypeSchema.options.length)
    .nullable()
    .default(null)
    .describe("Null subscribes to every type."),
  edi: z
    .strictObject({
      sender_id: partnerIdSchema.default("TALLYWAY"),
      receiver_id: partnerIdSchema.default("TMS"),
      carrier_codes: z
        .record(idSchema, z.string().regex(/^[A-Z0-9]{2,4}$/, "Expected 2 to 4 capital letters or digits"))
        .refine((codes) => Object.keys(codes).length <= 2000, "Expected at most 2000 carriers")
        .default({})
        .describe("carrier_id to its code (SCAC) in your system."),
    })
    .prefault({}),
});
type EndpointSettings = z.infer<typeof endpointSettingsSchema>;

export type WebhookEndpoint = EndpointSettings & {
  id: string;
  principal_id: string;
  /** Standard Webhooks signing secret. */
  secret: string;
  created_at: string;
  /** The latest EDI interchange control number. */
  last_control_number: number;
};

export function getEndpointCollection(
  context: Pick<ServerContext, "firestore">,
): CollectionReference<WebhookEndpoint> {
  return getTypedCollection(context, "webhookEndpoints");
}

export async function listWebhookEndpoints(
  context: ServerContext,
  principalId: string,
): Promise<WebhookEndpoint[]> {
  const { docs } = await getEndpointCollection(context).where("principal_id", "==", principalId).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function requireWebhookEndpoint(
  context: ServerContext,
  principalId: string,
  endpointId: string,
): Promise<WebhookEndpoint> {
  const endpoint = (await getEndpointCollection(context).doc(endpointId).get()).data();
  if (endpoint?.principal_id !== principalId) throw createNotFoundError("webhook-endpoints", endpointId);
  return endpoint;
}

export async function createWebhookEndpoint(
  context: ServerContext,
  principalId: string,
  { id, secret, ...settings }: z.input<typeof endpointSettingsSchema> & { id?: string; secret?: string },
): Promise<WebhookEndpoint> {
  const endpoints = getEndpointCollection(context);
  const endpoint: WebhookEndpoint = {
    ...endpointSettingsSchema.parse(settings),
    id: id ?? context.createId(),
    principal_id: principalId,
    secret: secret ?? `whsec_${randomBytes(32).toString("base64")}`,
    created_at: context.getNow(),
    last_control_number: 0,
  };
  await context.firestore.runTransaction(async (transaction) => {
    const { size } = await transaction.get(endpoints.where("principal_id", "==", principalId));
    if (size >= MAX_ENDPOINTS_PER_PRINCIPAL) {
      const message = `A principal has at most ${MAX_ENDPOINTS_PER_PRINCIPAL} webhook endpoints`;
      throw new HttpsError("failed-precondition", message);
    }
    transaction.create(endpoints.doc(endpoint.id), endpoint);
  });
  return endpoint;
}
