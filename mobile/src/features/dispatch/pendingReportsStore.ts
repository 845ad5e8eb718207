import type { Report } from "@tallyway/domain/model/reports";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { watchPendingReports } from "./api/pendingReportQueries";

const usePendingReportsStore = create<{ reports: Report[] }>(() => ({ reports: [] }));

/** Fills the store until the returned function is called. */
export function startPendingReports(carrierId: string | null): () => void {
  const unsubscribe = watchPendingReports(carrierId, (reports) =>
    usePendingReportsStore.setState({ reports }),
  );
  return () => {
    unsubscribe();
    usePendingReportsStore.setState({ reports: [] });
  };
}

export function usePendingReports(transportId: string): Report[] {
  return usePendingReportsStore(
    useShallow(({ reports }) => reports.filter((report) => report.transport_id === transportId)),
  );
}
