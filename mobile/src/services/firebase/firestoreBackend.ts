import { createFailedReportCallable } from "@tallyway/domain/callables/reports";
import { createScannedTransportCallable } from "@tallyway/domain/callables/transports";
import { LIMITS } from "@tallyway/domain/limits";
import type { Principal } from "@tallyway/domain/model/companies";
import type { Attachment, ReportDocument } from "@tallyway/domain/model/reports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { listReportWrites } from "@tallyway/domain/reports/reportDocuments";
import { doc, runTransaction, type Transaction } from "firebase/firestore";
import type { QueueBackend } from "../queue/queueBackend";
import { commitWrites, type DocumentWrite, type WriteMode } from "./commitWrites";
import { createFunctionEndpoint, requireCurrentUser } from "./currentUser";
import type { FirebaseConnection } from "./firebaseConnection";
import { callFunction } from "./functionClient";
import { getErrorCode } from "./serverError";

const DAY_MS = 86_400_000;
const SKIP_COMMIT = new Error("The read-only transaction needs no commit");
/** Above the timeout of the largest commit, which the queue enforces through `signal`. */
const MAX_COMMIT_DURATION_MS = 10 * 60_000;

export function createFirestoreBackend(
  connection: Omit<FirebaseConnection, "accountStorage">,
  { id: userId, carrier_id: carrierId }: Pick<UserProfile, "id" | "carrier_id">,
): QueueBackend {
  const endpoint = createFunctionEndpoint(connection, userId);
  const firestoreEndpoint = {
    ...endpoint,
    baseUrl: connection.firestoreBaseUrl,
    projectId: connection.app.options.projectId ?? "",
  };

  function sendWrites(mode: WriteMode, writes: readonly DocumentWrite[], signal: AbortSignal): Promise<void> {
    return commitWrites(firestoreEndpoint, mode, writes, { signal, timeoutMs: MAX_COMMIT_DURATION_MS });
  }

  /**
   * Returns null for a document that is missing or that the user may not read. It reads in a transaction, because
   * `getDocFromServer` keeps failing for 30 s after an outage.
   */
  async function readDocument<Data>(collectionName: string, id: string): Promise<Data | null> {
    const firestore = await connection.loadFirestore();
    let data: Data | undefined;
    const readData = async (transaction: Transaction): Promise<void> => {
      data = (await transaction.get(doc(firestore, collectionName, id))).data() as Data | undefined;
      throw SKIP_COMMIT;
    };
    await requireCurrentUser(connection.auth, userId);
    await runTransaction(firestore, readData, { maxAttempts: 1 }).catch(async (error: unknown) => {
      // The rules also deny a request whose session ended meanwhile, which says nothing about the document.
      await requireCurrentUser(connection.auth, userId);
      if (error !== SKIP_COMMIT && getErrorCode(error) !== "permission-denied") throw error;
    });
    return data ?? null;
  }

  async function commitPositions(
    mode: WriteMode,
    collectionName: string,
    positions: readonly { id: string }[],
    signal: AbortSignal,
  ): Promise<void> {
    // The token's issue time comes from the server, so a wrong device clock cannot cause a refusal.
    const { issuedAtTime } = await (await requireCurrentUser(connection.auth, userId)).getIdTokenResult();
    const expiresAt = new Date(Date.parse(issuedAtTime) + LIMITS.positionRetentionDays * DAY_MS);
    const writes = positions.map((position) => ({
      collectionName,
      id: position.id,
      fields: { ...position, expires_at: expiresAt },
    }));
    await sendWrites(mode, writes, signal);
  }

  return {
    commitReports: (reports, signal) =>
      sendWrites(
        "create",
        reports.flatMap((report) => listReportWrites(report, carrierId)),
        signal,
      ),
    readReceipt: async (report) => {
      // A report's documents are stored in one commit, so the first one stands for all.
      const [first] = listReportWrites(report, carrierId);
      const stored = first && (await readDocument<Partial<ReportDocument>>(first.collectionName, first.id));
      if (stored?.user_id !== userId || stored.report_id !== report.id) return null;
      return { received_at: stored.received_at ?? null, failure_reason: stored.failure_reason ?? null };
    },
    readLicenceFlags: async (id) => (await readDocument<Principal>("principals", id))?.licence_flags ?? null,
    readAttachment: (id) => readDocument<Attachment>("attachments", id),
    updateAttachment: (id, fields, signal) =>
      sendWrites("update", [{ collectionName: "attachments", id, fields }], signal),
    createScannedTransport: (scan, signal) =>
      callFunction(endpoint, createScannedTransportCallable, scan, { signal }),
    createFailedReport: async (report, scan, signal) =>
      (await callFunction(endpoint, createFailedReportCallable, { report, scan }, { signal })).failure_reason,
    commitPings: (pings, signal) => commitPositions("create", "positionPings", pings, signal),
    commitLatestPosition: (position, signal) => commitPositions("set", "latestPositions", [position], signal),
  };
}
