import { Directory, File, Paths } from "expo-file-system";
import type { LocalFiles } from "./mediaStore";

function getDirectory(): Directory {
  return new Directory(Paths.document, "media");
}

function findFile(localUri: string): File | null {
  const file = new File(getDirectory(), localUri);
  return file.exists ? file : null;
}

export const localFiles: LocalFiles = {
  copyFile: async (sourceUri, localUri) => {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, localUri);
    if (sourceUri.startsWith("data:"))
      file.write(sourceUri.slice(sourceUri.indexOf(",") + 1), { encoding: "base64" });
    else await new File(sourceUri).copy(file);
    return file.size;
  },
  readBytes: async (localUri) => findFile(localUri)?.bytes() ?? null,
  getUrl: async (localUri) => findFile(localUri)?.uri ?? null,
  listFiles: async () => {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  removeFile: async (localUri) => findFile(localUri)?.delete(),
};
