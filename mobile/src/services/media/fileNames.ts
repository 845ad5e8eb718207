import type { MediaType } from "@tallyway/domain/model/reports";

const EXTENSIONS: Record<MediaType, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "application/pdf": "pdf",
};

/** `{user id}.{creation time in epoch milliseconds}.{random id}.{extension}` */
const FILE_NAME_PATTERN = /^([\w-]+)\.(\d+)\.[\w-]+\.(?:jpg|png|pdf)$/;

export function createFileName(userId: string, time: number, id: string, mime: MediaType): string {
  return `${userId}.${time}.${id}.${EXTENSIONS[mime]}`;
}

/** Returns null for anything but a plain file name, such as a path in another user's attachment. */
export function parseFileName(localUri: string): { userId: string; createdAt: number } | null {
  const [, userId, time] = FILE_NAME_PATTERN.exec(localUri) ?? [];
  return userId ? { userId, createdAt: Number(time) } : null;
}
