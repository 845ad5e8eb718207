import { GrpcStatus, type DocumentReference, type WithFieldValue } from "firebase-admin/firestore";

/** Writes `data` unless the document exists, in which case the stored data stays. */
export async function createIfMissing<T>(
  reference: DocumentReference<T>,
  data: WithFieldValue<T>,
): Promise<void> {
  try {
    await reference.create(data);
  } catch (error) {
    if (!(error instanceof Error && "code" in error && error.code === GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}
