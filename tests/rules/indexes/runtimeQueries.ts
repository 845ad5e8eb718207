import { userDataSectionSchema } from "@tallyway/domain/callables/users";
import { REPORT_COLLECTIONS } from "@tallyway/domain/reports/reportDocuments";

function buildFilters(...fieldNames) {
  return fieldNames.map((name) => [name, /_(keys|kinds)$/.test(name) ? "array-contains" : "=="]);
}

function buildReportQueries(...fieldNames) {
  return REPORT_COLLECTIONS.map((collection) => ({ collection, filters: buildFilters(...fieldNames) }));
}

function buildTransportQuery(fieldNames, order) {
  return { collection: "transports", filters: buildFilters(...fieldNames), orders: [order] };
}

/** The board combines its filters freely, so each needs an index of its own for Firestore to merge. */
function buildBoardQueries(fieldNames, direction) {
  return ["carrier_id", "principal_id", "driver_id", ...fieldNames].map((name) =>
    buildTransportQuery([name], ["scheduled_at", direction]),
  );
}

/** The queries of the files that choose a collection or a field at run time, where the source does not show it. */
export const RUNTIME_QUERIES = {
  "functions/src/reports/pendingReports.ts": buildReportQueries("transport_id", "received_at"),
  "functions/src/reports/sweepReports.ts": buildReportQueries("received_at"),
  "functions/src/integration/routes/reportRoutes.ts": buildReportQueries("transport_id"),
  "functions/src/users/exportUserData.ts": userDataSectionSchema
    .exclude(["profile"])
    .options.map((collection) => ({
      collection,
      queryScope: collection === "messages" ? "COLLECTION_GROUP" : "COLLECTION",
      filters: buildFilters("user_id"),
    })),
  "mobile/src/features/dispatch/api/transportQueries.ts": [
    ...buildBoardQueries(["is_open"], "asc"),
    ...buildBoardQueries(["status", "search_keys", "figure_keys"], "desc"),
    buildTransportQuery(["carrier_id"], ["updated_at", "desc"]),
    ...["scheduled_at", "overdue_at", "free_waiting_ends_at"].map((name) =>
      buildTransportQuery(["carrier_id", "attention_kinds"], [name, "asc"]),
    ),
  ],
  "mobile/src/features/overview/api.ts": ["carrier_id", "principal_id"].map((name) => ({
    ...buildTransportQuery([name], ["scheduled_at", "desc"]),
    summedFields: [
      "incident_count",
      "on_time_stop_count",
      "timed_stop_count",
      "waited_stop_count",
      "waiting_minutes",
    ],
  })),
};
