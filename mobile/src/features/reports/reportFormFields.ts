import { LIMITS } from "@tallyway/domain/limits";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import * as z from "zod";

export const noteSchema = z.string().trim().max(LIMITS.maxNoteLength);

/** Fields of every report form. A null `occurredAt` means the moment of saving. */
export const reportFormSchema = z.object({
  photos: z.array(z.custom<ReportFile>()).max(LIMITS.maxPhotosPerReport),
  occurredAt: z.string().nullable(),
});
export type ReportFormValues = z.infer<typeof reportFormSchema>;

export function isFutureTime(time: string | null | undefined): boolean {
  return typeof time === "string" && Date.parse(time) > Date.now();
}
