import { stopEventTypeSchema, type StopEventType } from "@tallyway/domain/model/reports";
import type { Stop, StopKind } from "@tallyway/domain/model/stops";
import { getNextStop, isStopFinished } from "@tallyway/domain/transports/stopProgress";
import type { TFunction } from "i18next";
import * as z from "zod";
import { noteSchema, reportFormSchema } from "./reportFormFields";

const eventFormSchema = reportFormSchema.extend({
  type: stopEventTypeSchema.nullable(),
  stopId: z.string().nullable(),
  note: noteSchema,
});
export type EventFormValues = z.infer<typeof eventFormSchema>;

export function isHandoverType(type: StopEventType | null): type is StopKind {
  return type === "pickup" || type === "delivery";
}

/** Lists the stops at which an event of `type` can be reported. */
export function listEventStops(stops: readonly Stop[], type: StopEventType | null): Stop[] {
  return stops.filter((stop) => !isHandoverType(type) || (stop.kind === type && !isStopFinished(stop)));
}

/** Returns the stop that an event of `type` most likely belongs to, given the currently selected `stopId`. */
export function suggestEventStopId(
  stops: readonly Stop[],
  type: StopEventType,
  stopId: string | null,
): string | null {
  const candidates = listEventStops(stops, type);
  const selectedStop = candidates.find((stop) => stop.id === stopId);
  if (type === "departed" && selectedStop?.status === "open") {
    // Finishing a stop selects the next one, but the departure is from the finished stop.
    const [lastFinishedStop] = stops
      .filter(isStopFinished)
      .sort((left, right) => (right.finished_at ?? "").localeCompare(left.finished_at ?? ""));
    return (lastFinishedStop ?? selectedStop).id;
  }
  return (selectedStop ?? candidates[0])?.id ?? null;
}

export function createEventFormValues(stops: readonly Stop[], stopId: string | undefined): EventFormValues {
  const stop = stops.find((candidate) => candidate.id === stopId) ?? getNextStop(stops);
  const type = stop?.status === "open" ? "arrived" : null;
  return { type, stopId: stop?.id ?? null, note: "", photos: [], occurredAt: null };
}

export function createEventFormSchema(t: TFunction<"reports">): typeof eventFormSchema {
  return eventFormSchema
    .refine(({ type }) => type !== null, { path: ["type"], params: { message: t("errors.typeRequired") } })
    .refine(({ stopId }) => stopId !== null, {
      path: ["stopId"],
      params: { message: t("errors.stopRequired") },
    });
}
