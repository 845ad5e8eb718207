import { LIMITS } from "@tallyway/domain/limits";
import { idSchema } from "@tallyway/domain/model/common";
import { figureKeySchema, transportStatusSchema } from "@tallyway/domain/model/transports";
import type { Role } from "@tallyway/domain/model/users";
import { attentionKindSchema } from "@tallyway/domain/transports/attention";
import * as z from "zod";
import type { BoardParams } from "../../navigation/routeTypes";
import { dayParamSchema } from "./days";

/** The attention kinds of a transport, plus those that concern a person. Most urgent first. */
export const ATTENTION_TOPICS = [...attentionKindSchema.options, "unread_chats", "pending_users"] as const;
export type AttentionTopic = (typeof ATTENTION_TOPICS)[number];

const viewSchema = z.enum(["open", "all", "attention", ...ATTENTION_TOPICS]);
export type BoardView = z.infer<typeof viewSchema>;

export const idParamSchema = idSchema.optional().catch(undefined);

const listFiltersSchema = z.object({
  search: z
    .string()
    .trim()
    .min(1)
    // One character more than any reference has, so that an oversized search matches nothing.
    .transform((text) => text.slice(0, LIMITS.maxReferenceLength + 1))
    .optional()
    .catch(undefined),
  status: transportStatusSchema.optional().catch(undefined),
  driver: idParamSchema,
  principal: idParamSchema,
  carrier: idParamSchema,
  from: dayParamSchema,
  to: dayParamSchema,
  figure: figureKeySchema.optional().catch(undefined),
});

export type BoardFilters = z.infer<typeof listFiltersSchema> & { view: BoardView };

const LIST_FILTER_NAMES = listFiltersSchema.keyof().options;

export const CLEARED_FILTERS: BoardParams = Object.fromEntries(
  LIST_FILTER_NAMES.map((name) => [name, undefined]),
);

export function isAttentionView(view: BoardView): view is AttentionTopic | "attention" {
  return view !== "open" && view !== "all";
}

export function hasListFilter(filters: BoardFilters): boolean {
  return LIST_FILTER_NAMES.some((name) => filters[name] !== undefined);
}

/**
 * Reads the URL parameters, ignoring malformed ones. A search, status or figure covers all transports,
 * and the attention views, which only dispatchers have, take no filters.
 */
export function parseBoardFilters(params: BoardParams | undefined, role: Role): BoardFilters {
  const filters = {
    ...listFiltersSchema.parse(params ?? {}),
    view: viewSchema.catch("open").parse(params?.view),
  };
  // Firestore allows one array-contains condition in a query.
  if (filters.search) return { ...filters, view: "all", figure: undefined };
  if (filters.status || filters.figure) return { ...filters, view: "all" };
  const isViewUnavailable =
    isAttentionView(filters.view) && (role !== "dispatcher" || hasListFilter(filters));
  return isViewUnavailable ? { ...filters, view: "open" } : filters;
}
