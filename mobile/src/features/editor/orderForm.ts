import { LIMITS } from "@tallyway/domain/limits";
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  quantitySchema,
  referenceSchema,
  timestampSchema,
  timeZoneSchema,
} from "@tallyway/domain/model/common";
import type { StopKind } from "@tallyway/domain/model/stops";
import type { TransportState } from "@tallyway/domain/model/transports";
import { getCoordinates } from "@tallyway/domain/positions/coordinates";
import { getStopLines, parseTypedQuantity } from "@tallyway/domain/reports/quantities";
import { lineRequestSchema, stopRequestSchema } from "@tallyway/domain/transports/transportRequest";
import type { UseFormReturn } from "react-hook-form";
import * as z from "zod";
import { i18n } from "../../i18n/i18n";

const typedQuantitySchema = z
  .string()
  .transform((text, context) => {
    const quantity = parseTypedQuantity(text);
    if (quantity === null)
      context.addIssue({ code: "custom", params: { message: i18n.t("editor:errors.quantity") } });
    return quantity ?? z.NEVER;
  })
  .pipe(quantitySchema);

const lineFormSchema = lineRequestSchema
  .pick({ external_id: true, description: true, unit: true })
  .extend({ ordered_qty: typedQuantitySchema });

const stopFormSchema = z
  .object(stopRequestSchema.shape)
  .pick({
    external_id: true,
    kind: true,
    address: true,
    company_name: true,
    contact_phone: true,
    instructions: true,
    customer_reference: true,
  })
  .extend({
    window_from: timestampSchema.nullable(),
    window_to: timestampSchema.nullable(),
    time_zone: timeZoneSchema,
    pin: z.object({ lat: latitudeSchema, lng: longitudeSchema }).nullable(),
    lines: z.array(lineFormSchema).max(LIMITS.maxLinesPerStop),
  })
  .refine(({ window_from, window_to }) => !window_from || !window_to || window_from <= window_to, {
    path: ["window_to"],
    // Reported together with the other fields' errors, in the language of that moment.
    when: () => true,
    params: {
      get message(): string {
        return i18n.t("editor:errors.windowOrder");
      },
    },
  })
  .transform(({ pin, ...stop }) => ({ ...stop, ...pin }));

/** The server's request rules over the form's text values. The output's `stops` are stop requests. */
export const orderFormSchema = z.object({
  principal_id: z.string().min(1).pipe(idSchema),
  reference: referenceSchema,
  stops: z.array(stopFormSchema).min(1).max(LIMITS.maxStopsPerTransport),
});

export type OrderValues = z.input<typeof orderFormSchema>;
export type Order = z.output<typeof orderFormSchema>;
export type OrderForm = UseFormReturn<OrderValues, unknown, Order>;

export function createStopValues(kind: StopKind, timeZone: string): OrderValues["stops"][number] {
  return {
    external_id: null,
    kind,
    address: "",
    company_name: "",
    contact_phone: "",
    instructions: "",
    customer_reference: "",
    window_from: null,
    window_to: null,
    time_zone: timeZone,
    pin: null,
    lines: [],
  };
}

export function buildOrderValues({ transport, stops, lines }: TransportState): OrderValues {
  return {
    principal_id: transport.principal_id,
    reference: transport.reference,
    stops: stops.map((stop) => ({
      external_id: stop.external_id ?? stop.id,
      kind: stop.kind,
      address: stop.address,
      company_name: stop.company_name ?? "",
      contact_phone: stop.contact_phone ?? "",
      instructions: stop.instructions ?? "",
      customer_reference: stop.customer_reference ?? "",
      window_from: stop.window_from,
      window_to: stop.window_to,
      time_zone: stop.time_zone,
      // The server keeps learned coordinates while the address stays. Sent back, they would follow a new address.
      pin: stop.coordinates_source === "learned" ? null : getCoordinates(stop),
      lines: getStopLines(lines, stop.id).map((line) => ({
        external_id: line.external_id ?? line.id,
        description: line.description,
        ordered_qty: String(line.ordered_qty),
        unit: line.unit,
      })),
    })),
  };
}
