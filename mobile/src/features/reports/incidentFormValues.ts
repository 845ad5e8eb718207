import { timestampSchema } from "@tallyway/domain/model/common";
import {
  incidentDescriptionSchema,
  incidentTypeSchema,
  type IncidentType,
} from "@tallyway/domain/model/reports";
import { stopFailureReasonSchema, type Stop } from "@tallyway/domain/model/stops";
import type { TransportState } from "@tallyway/domain/model/transports";
import type { IncidentInput } from "@tallyway/domain/reports/reportInput";
import { isActiveStatus } from "@tallyway/domain/transports/nextAction";
import { getNextStop, isStopFinished } from "@tallyway/domain/transports/stopProgress";
import type { TFunction } from "i18next";
import * as z from "zod";
import type { StackParams } from "../../navigation/routeTypes";
import { isFutureTime, reportFormSchema } from "./reportFormFields";

const MINUTE_MS = 60_000;

const incidentFormSchema = reportFormSchema.extend({
  type: incidentTypeSchema.nullable(),
  stopId: z.string().nullable(),
  lineIds: z.array(z.string()),
  description: incidentDescriptionSchema,
  newEta: z.string().nullable(),
  failsStop: z.boolean(),
  stopFailureReason: stopFailureReasonSchema.nullable(),
});
export type IncidentFormValues = z.infer<typeof incidentFormSchema>;

export function canFailStop({ transport, stops }: TransportState, stopId: string | null): boolean {
  return (
    isActiveStatus(transport.status) && stops.some((stop) => stop.id === stopId && !isStopFinished(stop))
  );
}

/** A delay concerns a stop that the driver has not reached, as long as there is one. */
export function listIncidentStops(stops: readonly Stop[], type: IncidentType | null): readonly Stop[] {
  const unreachedStops = stops.filter((stop) => stop.status === "open");
  return type === "delay" && unreachedStops.length > 0 ? unreachedStops : stops;
}

/** Returns the stop `stopId` if an incident of `type` can concern it. A delay falls back to the next unreached stop. */
export function getIncidentStop(
  stops: readonly Stop[],
  type: IncidentType | null,
  stopId: string | null,
): Stop | undefined {
  const candidates = listIncidentStops(stops, type);
  return candidates.find((stop) => stop.id === stopId) ?? (type === "delay" ? candidates[0] : undefined);
}

/** Adds `delayMinutes` to the arrival expected so far at the delayed stop, or to `now` when that has passed. */
export function getDelayedArrival(
  state: TransportState,
  stopId: string | null,
  delayMinutes: number,
  now: string,
): string {
  const { eta, eta_stop_id: etaStopId } = state.transport;
  const stop = getIncidentStop(state.stops, "delay", stopId);
  const expectedArrival = (stop?.id === etaStopId ? eta : stop?.window_from) ?? now;
  const startMinute = Math.ceil(Math.max(Date.parse(expectedArrival), Date.parse(now)) / MINUTE_MS);
  return new Date((startMinute + delayMinutes) * MINUTE_MS).toISOString();
}

/** `params` can come from a URL, so a value that is not valid is ignored. */
export function createIncidentFormValues(
  state: TransportState,
  params: StackParams["ReportIncident"],
): IncidentFormValues {
  const { stops } = state;
  const stop =
    stops.find((candidate) => candidate.id === params.stopId) ?? getNextStop(stops) ?? stops.at(-1);
  const failsStop = params.failsStop === "true";
  return {
    type: incidentTypeSchema.safeParse(params.type).data ?? (failsStop ? "other" : null),
    stopId: stop?.id ?? null,
    lineIds: [],
    description: "",
    newEta: timestampSchema.safeParse(params.newEta).data ?? null,
    failsStop,
    stopFailureReason: null,
    photos: [],
    occurredAt: null,
  };
}

function isStopFailure(state: TransportState, values: IncidentFormValues): boolean {
  return values.failsStop && values.type !== "delay" && canFailStop(state, values.stopId);
}

export function createIncidentFormSchema(
  state: TransportState,
  t: TFunction<"reports">,
): typeof incidentFormSchema {
  return incidentFormSchema
    .refine(({ type }) => type !== null, { path: ["type"], params: { message: t("errors.typeRequired") } })
    .refine(({ type, newEta }) => type !== "delay" || isFutureTime(newEta), {
      path: ["newEta"],
      params: { message: t("errors.etaNotInFuture") },
    })
    .refine((values) => !isStopFailure(state, values) || values.stopFailureReason !== null, {
      path: ["stopFailureReason"],
      params: { message: t("errors.reason_required") },
    });
}

/** Drops the values of the fields that the form hides for the chosen type and stop. */
export function buildIncidentInput(state: TransportState, values: IncidentFormValues): IncidentInput | null {
  const { type } = values;
  if (type === null) return null;
  const stop = getIncidentStop(state.stops, type, values.stopId);
  return {
    kind: "incident",
    type,
    description: values.description,
    stop_id: stop?.id ?? null,
    line_ids: type === "delay" ? [] : values.lineIds.filter((lineId) => stop?.line_ids.includes(lineId)),
    new_eta: values.newEta,
    stop_failure_reason: isStopFailure(state, values) ? values.stopFailureReason : null,
    photos: values.photos,
  };
}
