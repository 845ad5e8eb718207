import { listChunkIndexes } from "@tallyway/domain/media/mediaProtocol";
import type { DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getSnapshots, getTypedCollection } from "../store/collections";
import { createIfMissing } from "../store/createIfMissing";

interface BlobDescriptor {
  blob_id: string;
  size_bytes: number;
}

/** Where the bytes of media files are kept. Another storage service needs only another implementation. */
interface BlobStore {
  /** Keeps the first write of a chunk, so that a verified file cannot be altered. */
  putChunk: (blob: BlobDescriptor, chunkIndex: number, bytes: Uint8Array) => Promise<void>;
  /** Returns the stored chunks, concatenated. */
  getBytes: (blob: BlobDescriptor) => Promise<Buffer<ArrayBuffer>>;
  removeBlob: (blob: BlobDescriptor) => Promise<void>;
}

type Chunk = { bytes: Uint8Array };

export function getBlobStore(context: ServerContext): BlobStore {
  const getChunkReference = (blob: BlobDescriptor, chunkIndex: number): DocumentReference<Chunk> =>
    getTypedCollection<Chunk>(context, "mediaBlobs").doc(`${blob.blob_id}_${chunkIndex}`);
  const listChunkReferences = (blob: BlobDescriptor): DocumentReference<Chunk>[] =>
    listChunkIndexes(blob.size_bytes).map((chunkIndex) => getChunkReference(blob, chunkIndex));

  return {
    putChunk: (blob, chunkIndex, bytes) => createIfMissing(getChunkReference(blob, chunkIndex), { bytes }),
    getBytes: async (blob) => {
      const chunks = await getSnapshots(context, listChunkReferences(blob));
      return Buffer.concat(chunks.flatMap((chunk) => chunk.data()?.bytes ?? []));
    },
    removeBlob: async (blob) => {
      await Promise.all(listChunkReferences(blob).map((reference) => reference.delete()));
    },
  };
}
