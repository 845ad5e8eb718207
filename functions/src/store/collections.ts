import type { Carrier, Principal } from "@tallyway/domain/model/companies";
import type { ChatThread } from "@tallyway/domain/model/chat";
import type { FailedReport } from "@tallyway/domain/model/failedReports";
import type { LatestPosition, PositionPing } from "@tallyway/domain/model/positions";
import type { Attachment, Deviation, Incident, Proof, TransportEvent } from "@tallyway/domain/model/reports";
import type { Line, Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
} from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import type { ServerContext } from "../context";

/** The collections that several areas share. An area types its private collections with `getTypedCollection`. */
interface DocumentTypes {
  principals: Principal;
  carriers: Carrier;
  users: UserProfile;
  transports: Transport;
  events: TransportEvent;
  incidents: Incident;
  proofs: Proof;
  deviations: Deviation;
  attachments: Attachment;
  failedReports: FailedReport;
  positionPings: PositionPing;
  latestPositions: LatestPosition;
  chats: ChatThread;
}

type StoreContext = Pick<ServerContext, "firestore">;

export function getTypedCollection<T extends DocumentData>(
  context: StoreContext,
  path: string,
): CollectionReference<T> {
  return context.firestore.collection(path) as CollectionReference<T>;
}

export function getCollection<Name extends keyof DocumentTypes>(
  context: StoreContext,
  name: Name,
): CollectionReference<DocumentTypes[Name]> {
  return getTypedCollection(context, name);
}

export function getStopCollection(context: StoreContext, transportId: string): CollectionReference<Stop> {
  return getTypedCollection(context, `transports/${transportId}/stops`);
}

export function getLineCollection(context: StoreContext, transportId: string): CollectionReference<Line> {
  return getTypedCollection(context, `transports/${transportId}/lines`);
}

export async function findDocument<Name extends keyof DocumentTypes>(
  context: StoreContext,
  name: Name,
  id: string,
): Promise<DocumentTypes[Name] | undefined> {
  return (await getCollection(context, name).doc(id).get()).data();
}

export function createNotFoundError(collectionName: string, id: string): HttpsError {
  return new HttpsError("not-found", `${collectionName}/${id} does not exist`);
}

export async function requireDocument<Name extends keyof DocumentTypes>(
  context: StoreContext,
  name: Name,
  id: string,
): Promise<DocumentTypes[Name]> {
  const document = await findDocument(context, name, id);
  if (!document) throw createNotFoundError(name, id);
  return document;
}

/** Reads `references` in one round trip; the result has the same order. */
export async function getSnapshots<T extends DocumentData>(
  context: StoreContext,
  references: DocumentReference<T>[],
): Promise<DocumentSnapshot<T>[]> {
  return references.length === 0
    ? []
    : ((await context.firestore.getAll(...references)) as DocumentSnapshot<T>[]);
}
