import type { Line } from "@tallyway/domain/model/stops";
import * as z from "zod";
import { parseQuantityEntries, type QuantityEntries } from "./quantityEntries";
import { noteSchema, reportFormSchema } from "./reportFormFields";

const volumesFormSchema = reportFormSchema.extend({ entries: z.custom<QuantityEntries>(), note: noteSchema });
export type VolumesFormValues = z.infer<typeof volumesFormSchema>;

/** Requires at least one valid correction to `lines`. */
export function createVolumesFormSchema(lines: readonly Line[]): typeof volumesFormSchema {
  return volumesFormSchema.refine(
    ({ entries }) => {
      const { isValid, qty_changes: changes } = parseQuantityEntries(lines, entries);
      return isValid && changes.length > 0;
    },
    { path: ["entries"] },
  );
}
