import * as z from "zod";
import { LIMITS } from "../limits";

/** A Firestore document id: a UUID, an auth uid or a combination. Never contains a path separator. */
export const idSchema = z
  .string()
  .max(LIMITS.maxIdLength)
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]*$/, "Expected letters, digits, '-' and '_'");

/** A stored instant in the form of `Date.toISOString()`, so that string order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const countSchema = z.int().min(0);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const nameSchema = z.string().trim().min(1).max(LIMITS.maxNameLength);
export const referenceSchema = z.string().trim().min(1).max(LIMITS.maxReferenceLength);

export const quantitySchema = z
  .number()
  .min(0)
  .max(LIMITS.maxQuantity)
  .refine((quantity) => Number(quantity.toFixed(3)) === quantity, "Expected at most 3 decimals");

// Constructing an Intl.DateTimeFormat is slow enough to dominate a 10,000-row import.
const validTimeZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  if (validTimeZones.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat("en", { timeZone });
  } catch {
    return false;
  }
  validTimeZones.add(timeZone);
  return true;
}

export const timeZoneSchema = z
  .string()
  .max(LIMITS.maxIdLength)
  .refine(isTimeZone, "Expected an IANA time zone such as Europe/Berlin");
