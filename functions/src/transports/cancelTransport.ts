import { submitReport } from "../reports/submitReport";
import type { TransportChange } from "./TransportChange";

const INTEGRATION_AUTHOR_ID = "integration";

/** Cancels on behalf of the principal's system. Returns false, changing nothing, when the transport is closed. */
export async function cancelTransport(change: TransportChange, note: string | null): Promise<boolean> {
  const author = { id: INTEGRATION_AUTHOR_ID, name: change.principal.name, channel: "integration" as const };
  return (await submitReport(change, { kind: "event", type: "cancelled", note }, author)).ok;
}
