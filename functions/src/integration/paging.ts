import { FieldPath, type DocumentData, type Query } from "firebase-admin/firestore";
import * as z from "zod";

export const pageLimitSchema = z.coerce.number().int().min(1).max(500).default(100);

/** A cursor holds the `created_at` and the id of a page's last item. */
const CURSOR_PATTERN = /^[\d:.TZ-]{24} [A-Za-z0-9][\w-]{0,127}$/;

function decodeCursor(cursor: string): string {
  return Buffer.from(cursor, "base64url").toString();
}

export const pageQuerySchema = z.strictObject({
  limit: pageLimitSchema,
  cursor: z
    .string()
    .refine((cursor) => cursor === "" || CURSOR_PATTERN.test(decodeCursor(cursor)), "Expected a next_cursor")
    .optional(),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ data: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({
    data: z.array(itemSchema),
    next_cursor: z.string().nullable().describe("Null on the last page."),
  });
}

/** Reads one page of `query`, which must be ordered by `created_at` descending. */
export async function readPage<Item extends DocumentData & { created_at: string }>(
  query: Query<Item>,
  { limit, cursor }: z.infer<typeof pageQuerySchema>,
): Promise<{ data: Item[]; next_cursor: string | null }> {
  const pageQuery = query.orderBy(FieldPath.documentId(), "desc").limit(limit + 1);
  const { docs } = await (
    cursor ? pageQuery.startAfter(...decodeCursor(cursor).split(" ")) : pageQuery
  ).get();
  const last = docs.length > limit ? docs[limit - 1] : undefined;
  return {
    data: docs.slice(0, limit).map((snapshot) => snapshot.data()),
    next_cursor: last ? Buffer.from(`${last.data().created_at} ${last.id}`).toString("base64url") : null,
  };
}
