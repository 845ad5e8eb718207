import * as z from "zod";
import { LIMITS } from "../limits";
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  quantitySchema,
  referenceSchema,
  timeZoneSchema,
} from "../model/common";
import { stopKindSchema, unitSchema } from "../model/stops";
import { transportStatusSchema } from "../model/transports";

export const externalIdSchema = z.string().trim().min(1).max(LIMITS.maxIdLength);

/** Accepts a space for the `T`, an offset without a colon, and an offset after a time without seconds. */
function normalizeDateTime(text: string): string {
  return text
    .replace(/^(\d{4}-\d\d-\d\d) /, "$1T")
    .replace(/([+-]\d\d)(\d\d)$/, "$1:$2")
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00");
}

const dateTimeSchema = z
  .string()
  .overwrite(normalizeDateTime)
  .check(
    z.iso.datetime({
      offset: true,
      local: true,
      error: "Expected an ISO 8601 date and time such as 2027-01-07T08:00:00+01:00",
    }),
  )
  .describe("ISO 8601. Without an offset it is local time in the stop's time_zone.");

/** A field of the stored model that only the server sets. A request may carry it; any other unknown key is an error. */
const ignoredFieldSchema = z.unknown().optional().describe("Set by the server; ignored in a request.");

function createOptionalTextSchema(maxLength: number): z.ZodOptional<z.ZodNullable<z.ZodString>> {
  return z.string().trim().max(maxLength).nullish();
}

function checkUniqueField<Item>(
  field: keyof Item & string,
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const seenValues = new Set<unknown>();
    items.forEach((item, index) => {
      const value = item[field] ?? null;
      if (value !== null && seenValues.has(value)) {
        context.addIssue({
          code: "custom",
          path: [index, field],
          message: `Duplicate ${field} ${JSON.stringify(value)}`,
        });
      }
      seenValues.add(value);
    });
  };
}

export const lineRequestSchema = z.strictObject({
  external_id: externalIdSchema.nullish(),
  description: z.string().trim().min(1).max(LIMITS.maxGoodsDescriptionLength),
  ordered_qty: quantitySchema,
  unit: unitSchema,
  id: ignoredFieldSchema,
  stop_id: ignoredFieldSchema,
  actual_qty: ignoredFieldSchema,
});
export type LineRequest = z.infer<typeof lineRequestSchema>;

export const stopRequestSchema = z
  .strictObject({
    external_id: externalIdSchema.nullish(),
    seq: z
      .int()
      .min(0)
      .max(1_000_000)
      .nullish()
      .describe("Working order. Defaults to the one-based array index."),
    kind: stopKindSchema,
    address: z.string().trim().min(1).max(LIMITS.maxAddressLength),
    company_name: createOptionalTextSchema(LIMITS.maxNameLength),
    contact_phone: createOptionalTextSchema(LIMITS.maxPhoneLength),
    instructions: createOptionalTextSchema(LIMITS.maxNoteLength),
    customer_reference: createOptionalTextSchema(LIMITS.maxReferenceLength),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    window_from: dateTimeSchema.nullish(),
    window_to: dateTimeSchema.nullish(),
    time_zone: timeZoneSchema.nullish().describe("IANA time zone. Defaults to the principal's."),
    lines: z
      .array(lineRequestSchema)
      .max(LIMITS.maxLinesPerStop, `A stop has at most ${LIMITS.maxLinesPerStop} lines`)
      .superRefine(checkUniqueField("external_id"))
      .default([]),
    id: ignoredFieldSchema,
    transport_id: ignoredFieldSchema,
    status: ignoredFieldSchema,
  })
  .superRefine((stop, context) => {
    if ((typeof stop.lat === "number") === (typeof stop.lng === "number")) return;
    const missingField = typeof stop.lat === "number" ? "lng" : "lat";
    context.addIssue({ code: "custom", path: [missingField], message: "lat and lng must be given together" });
  });
export type StopRequest = z.infer<typeof stopRequestSchema>;

/** An order from any source: the API, EDI, a spreadsheet or the dispatcher's editor. */
export const transportRequestSchema = z.strictObject({
  external_id: externalIdSchema,
  reference: referenceSchema,
  carrier_id: idSchema,
  stops: z
    .array(stopRequestSchema)
    .min(1)
    .max(LIMITS.maxStopsPerTransport, `A transport has at most ${LIMITS.maxStopsPerTransport} stops`)
    .superRefine(checkUniqueField("external_id"))
    .superRefine(checkUniqueField("seq"))
    .refine(
      (stops) => new Set(stops.map((stop) => typeof stop.seq === "number")).size <= 1,
      "Set seq on every stop or on none",
    )
    .refine(
      (stops) => stops.reduce((total, stop) => total + stop.lines.length, 0) <= LIMITS.maxLinesPerTransport,
      `A transport has at most ${LIMITS.maxLinesPerTransport} lines`,
    ),
  status: transportStatusSchema
    .nullish()
    .describe("`cancelled` cancels the transport; other values are ignored."),
  id: ignoredFieldSchema,
  principal_id: ignoredFieldSchema,
  driver_id: ignoredFieldSchema,
  source: ignoredFieldSchema,
  eta: ignoredFieldSchema,
  created_at: ignoredFieldSchema,
  updated_at: ignoredFieldSchema,
});
export type TransportRequest = z.infer<typeof transportRequestSchema>;

export interface FieldError {
  /** Path within the request, such as `stops[1].window_to`. */
  field: string;
  message: string;
}

export function listFieldErrors(error: z.ZodError): FieldError[] {
  return error.issues.flatMap((issue) =>
    issue.code === "unrecognized_keys"
      ? issue.keys.map((key) => ({ field: z.core.toDotPath([...issue.path, key]), message: "Unknown field" }))
      : { field: z.core.toDotPath(issue.path), message: issue.message },
  );
}

export interface UpsertSuccess {
  ok: true;
  external_id: string;
  transport_id: string;
  result: "created" | "updated" | "unchanged" | "cancelled";
}

export interface UpsertFailure {
  ok: false;
  external_id: string;
  /** `unavailable` is a transient storage error; the same request can be sent again. */
  code: "invalid" | "conflict" | "not_found" | "unavailable";
  errors: FieldError[];
}

export type UpsertResult = UpsertSuccess | UpsertFailure;
