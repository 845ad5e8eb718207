import {
  lineRequestSchema,
  stopRequestSchema,
  transportRequestSchema,
} from "@tallyway/domain/transports/transportRequest";
import type * as z from "zod";
import { transportDetailSchema } from "./transportResources";

const stopResourceSchema = transportDetailSchema.shape.stops.element;

/** A transport, its stops and their lines. `childField` holds the next level. */
const LEVELS: { resource: z.ZodObject; request: z.ZodObject; childField?: string }[] = [
  { resource: transportDetailSchema, request: transportRequestSchema, childField: "stops" },
  { resource: stopResourceSchema, request: stopRequestSchema, childField: "lines" },
  { resource: stopResourceSchema.shape.lines.element, request: lineRequestSchema },
];

/** Drops the fields that only a response has, so that the body of a GET is a valid order. Keeps unknown fields. */
export function omitReadOnlyFields(value: unknown, depth = 0): unknown {
  const level = LEVELS[depth];
  if (!level || typeof value !== "object" || value === null || Array.isArray(value)) return value;
  const { resource, request, childField } = level;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([field]) => Object.hasOwn(request.shape, field) || !Object.hasOwn(resource.shape, field))
      .map(([field, fieldValue]) => [
        field,
        field === childField && Array.isArray(fieldValue)
          ? fieldValue.map((child) => omitReadOnlyFields(child, depth + 1))
          : fieldValue,
      ]),
  );
}
