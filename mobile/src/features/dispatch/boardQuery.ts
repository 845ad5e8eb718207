import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { attentionKindSchema, type AttentionKind } from "@tallyway/domain/transports/attention";
import { normalizeReference } from "@tallyway/domain/transports/searchKeys";
import { isAttentionView, type BoardFilters } from "./boardFilters";
import { getDayStart, shiftDay } from "./days";

export type StaffScope = Pick<UserProfile, "role" | "carrier_id" | "principal_id">;

type Operator = "==" | "array-contains" | ">=" | "<" | "<=";
type Condition = [field: keyof Transport, operator: Operator, value: string | boolean | null];

/** A query on `transports` as plain data, which serves as a cache key and can be checked against the indexes. */
export interface TransportQuery {
  conditions: Condition[];
  order: [field: keyof Transport, direction: "asc" | "desc"];
}

/** Most urgent first. */
export const STORED_ATTENTION_KINDS = attentionKindSchema.exclude(["position_stale"]).options;
export type StoredAttentionKind = (typeof STORED_ATTENTION_KINDS)[number];

const DUE_FIELDS: Partial<Record<AttentionKind, keyof Transport>> = {
  overdue: "overdue_at",
  waiting_exceeded: "free_waiting_ends_at",
};

function buildCondition(
  field: keyof Transport,
  operator: Operator,
  value: Condition[2] | undefined,
): Condition[] {
  return value === undefined ? [] : [[field, operator, value]];
}

/** The viewer's own company always comes from `scope`; `filters` can only name the other party. */
function buildCompanyConditions(scope: StaffScope, filters: Partial<BoardFilters> = {}): Condition[] {
  const isStakeholder = scope.role === "stakeholder";
  return [
    ...buildCondition("carrier_id", "==", isStakeholder ? filters.carrier : scope.carrier_id),
    ...buildCondition("principal_id", "==", isStakeholder ? scope.principal_id : filters.principal),
  ];
}

/** Every filter is an equality over the same sort field, so Firestore merges one index per filter. */
export function buildListQuery(scope: StaffScope, filters: BoardFilters): TransportQuery {
  const { view, search, from, to } = filters;
  return {
    conditions: [
      ...buildCompanyConditions(scope, filters),
      ...buildCondition("is_open", "==", view === "open" || undefined),
      ...buildCondition("status", "==", filters.status),
      ...buildCondition("driver_id", "==", filters.driver),
      ...buildCondition("search_keys", "array-contains", search && normalizeReference(search)),
      ...buildCondition("figure_keys", "array-contains", filters.figure),
      ...buildCondition("scheduled_at", ">=", from && getDayStart(from)),
      ...buildCondition("scheduled_at", "<", to && getDayStart(shiftDay(to, 1))),
    ],
    order: ["scheduled_at", view === "open" ? "asc" : "desc"],
  };
}

/** Selects the transports with an unhandled item of `kind` that is due by `dueBy`. */
export function buildAttentionQuery(
  scope: StaffScope,
  kind: StoredAttentionKind,
  dueBy: string,
): TransportQuery {
  const dueField = DUE_FIELDS[kind];
  return {
    conditions: [
      ...buildCompanyConditions(scope),
      ["attention_kinds", "array-contains", kind],
      ...(dueField ? buildCondition(dueField, "<=", dueBy) : []),
    ],
    order: [dueField ?? "scheduled_at", "asc"],
  };
}

export function buildLatestChangeQuery(scope: StaffScope): TransportQuery {
  return { conditions: buildCompanyConditions(scope), order: ["updated_at", "desc"] };
}

/**
 * Returns the queries whose results the view lists one after the other; none where its rows are not transports.
 * The combined attention view has one for each kind, so that a long list of one cannot hide a more urgent one.
 */
export function buildBoardQueries(scope: StaffScope, filters: BoardFilters, dueBy: string): TransportQuery[] {
  const { view } = filters;
  if (!isAttentionView(view)) return [buildListQuery(scope, filters)];
  return STORED_ATTENTION_KINDS.filter((kind) => view === "attention" || view === kind).map((kind) =>
    buildAttentionQuery(scope, kind, dueBy),
  );
}
