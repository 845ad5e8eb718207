import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";
import { localFiles } from "@tallyway/mobile/src/services/media/localFiles";
import { MISSING_FILE_CODE, type MediaStore } from "@tallyway/mobile/src/services/media/mediaStore";
import { File, Paths } from "expo-file-system";

/** A `MediaStore` for tests without a server: "uploads" are copies in the app's document directory. */
export function createDirectoryMediaStore(userId: string): MediaStore {
  const getFile = (remoteKey: string): File => new File(Paths.document, "uploads", remoteKey);
  return {
    put: async (localUri) => {
      const bytes = await localFiles.readBytes(localUri);
      if (!bytes) throw new ServerError(MISSING_FILE_CODE, `File ${localUri} is missing`);
      const remoteKey = `${userId}/${localUri}`;
      const file = getFile(remoteKey);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      return remoteKey;
    },
    get: async (remoteKey) => getFile(remoteKey).uri,
    remove: async (remoteKey) => getFile(remoteKey).delete(),
  };
}
