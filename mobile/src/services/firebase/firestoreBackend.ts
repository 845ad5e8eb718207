import { createFailedReportCallable } from "@tallyway/domain/callables/reports";
import { createScannedTransportCallable } from "@tallyway/domain/callables/transports";
import { LIMITS } from "@tallyway/domain/limits";
import type { Principal } from "@tallyway/domain/model/companies";
import type { Attachment, ReportDocument } from "@tallyway/domain/model/reports";
import { REPORT_COLLECTIONS } from "@tallyway/domain/reports/reportDocuments";
import { doc, runTransaction, Timestamp, type Firestore, type Transaction } from "firebase/firestore";
import type { QueueBackend } from "../queue/queueBackend";
import { createFunctionEndpoint, requireCurrentUser } from "./currentUser";
import type { FirebaseConnection } from "./firebaseConnection";
import { callFunction } from "./functionClient";
import { getErrorCode } from "./serverError";

const DAY_MS = 86_400_000;
const DOCUMENT_COLLECTIONS = [...REPORT_COLLECTIONS, "attachments"] as const;
const SKIP_COMMIT = new Error("The read-only transaction needs no commit");

/**
 * Every Firestore request is a single-attempt transaction. Unlike `setDoc` and `getDocFromServer`, that fails
 * at once without a network and works at once when it returns.
 */
export function createFirestoreBackend(
  connection: Pick<FirebaseConnection, "auth" | "loadFirestore" | "functionsBaseUrl">,
  userId: string,
): QueueBackend {
  const endpoint = createFunctionEndpoint(connection, userId);

  async function runOnce(
    operation: (transaction: Transaction, firestore: Firestore) => unknown,
  ): Promise<void> {
    const firestore = await connection.loadFirestore();
    await requireCurrentUser(connection.auth, userId);
    try {
      await runTransaction(firestore, async (transaction) => operation(transaction, firestore), {
        maxAttempts: 1,
      });
    } catch (error) {
      // The rules also deny a request whose session ended meanwhile, which says nothing about the report.
      await requireCurrentUser(connection.auth, userId);
      throw error;
    }
  }

  /** Returns null for a document that is missing or that the user may not read. */
  async function readDocument<Data>(collectionName: string, id: string): Promise<Data | null> {
    let data: Data | undefined;
    await runOnce(async (transaction, firestore) => {
      data = (await transaction.get(doc(firestore, collectionName, id))).data() as Data | undefined;
      throw SKIP_COMMIT;
    }).catch((error: unknown) => {
      if (error !== SKIP_COMMIT && getErrorCode(error) !== "permission-denied") throw error;
    });
    return data ?? null;
  }

  async function commitPositions(
    collectionName: string,
    positions: readonly { id: string }[],
  ): Promise<void> {
    // The token's issue time comes from the server, so a wrong device clock cannot cause a refusal.
    const { issuedAtTime } = await (await requireCurrentUser(connection.auth, userId)).getIdTokenResult();
    const expiresAt = Timestamp.fromMillis(Date.parse(issuedAtTime) + LIMITS.positionRetentionDays * DAY_MS);
    await runOnce((transaction, firestore) => {
      for (const position of positions)
        transaction.set(doc(firestore, collectionName, position.id), { ...position, expires_at: expiresAt });
    });
  }

  return {
    commitReports: (reports) =>
      runOnce((transaction, firestore) => {
        for (const name of DOCUMENT_COLLECTIONS) {
          for (const document of reports.flatMap<{ id: string }>((report) => report[name]))
            transaction.set(doc(firestore, name, document.id), document);
        }
      }),
    readReceipt: async (report) => {
      // A report's documents are stored in one commit, so the first one stands for all.
      const [first] = DOCUMENT_COLLECTIONS.flatMap((name) => report[name].map(({ id }) => ({ name, id })));
      const stored = first && (await readDocument<Partial<ReportDocument>>(first.name, first.id));
      if (stored?.user_id !== userId || stored.report_id !== report.id) return null;
      return { received_at: stored.received_at ?? null, failure_reason: stored.failure_reason ?? null };
    },
    readLicenceFlags: async (id) => (await readDocument<Principal>("principals", id))?.licence_flags ?? null,
    readAttachment: (id) => readDocument<Attachment>("attachments", id),
    updateAttachment: (id, fields) =>
      runOnce((transaction, firestore) => transaction.update(doc(firestore, "attachments", id), fields)),
    createScannedTransport: (scan, signal) =>
      callFunction(endpoint, createScannedTransportCallable, scan, { signal }),
    createFailedReport: async (report, scan, signal) =>
      (await callFunction(endpoint, createFailedReportCallable, { report, scan }, { signal })).failure_reason,
    commitPings: (pings) => commitPositions("positionPings", pings),
    commitLatestPosition: (position) => commitPositions("latestPositions", [position]),
  };
}
