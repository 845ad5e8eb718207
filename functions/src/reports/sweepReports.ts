import { REPORT_COLLECTIONS } from "@tallyway/domain/reports/reportDocuments";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { getCollection } from "../store/collections";
import { processPendingReports } from "../transports/changeTransport";
import { finalizeProof } from "./processUploadedAttachment";

const SWEEP_PAGE_SIZE = 1000;
const SWEEP_CONCURRENCY = 10;

/** Does the work of report and attachment triggers that never ran. One failing transport stops no other. */
export async function sweepReports(context: ServerContext): Promise<void> {
  const limitConcurrency = pLimit(SWEEP_CONCURRENCY);
  const runLogged = (transportId: string, runTask: () => Promise<void>): Promise<void> =>
    limitConcurrency(runTask).catch((error: unknown) =>
      logError("Report sweep failed", { transportId, error: String(error) }),
    );

  const pendingPages = await Promise.all(
    REPORT_COLLECTIONS.map((name) =>
      getCollection(context, name)
        .where("received_at", "==", null)
        .limit(SWEEP_PAGE_SIZE)
        .select("transport_id")
        .get(),
    ),
  );
  const transportIds = new Set(
    pendingPages.flatMap((page) => page.docs.map((snapshot) => String(snapshot.get("transport_id")))),
  );
  await Promise.all([...transportIds].map((id) => runLogged(id, () => processPendingReports(context, id))));

  // Newest first, so that proofs whose files are never uploaded cannot fill the page.
  const { docs } = await getCollection(context, "proofs")
    .where("status", "==", "signed")
    .where("failure_reason", "==", null)
    .orderBy("received_at", "desc")
    .limit(SWEEP_PAGE_SIZE)
    .get();
  await Promise.all(
    docs.map((snapshot) =>
      runLogged(snapshot.data().transport_id, () => finalizeProof(context, snapshot.data())),
    ),
  );
}
