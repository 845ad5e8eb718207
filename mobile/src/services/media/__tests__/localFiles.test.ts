import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { createDirectoryMediaStore } from "../../../../../dev/media/createDirectoryMediaStore";
import {
  buildBundle,
  buildCarrier,
  buildEventInput,
  buildPrincipal,
  buildUser,
} from "../../../../../tests/support/domainFixtures";
import { useSessionStore } from "../../../store/sessionStore";
import { writeDraft } from "../../drafts/drafts";
import { SYSTEM_CLOCK } from "../../sync/clock";
import { SyncEngine } from "../../sync/SyncEngine";
import { localFiles } from "../localFiles";
import { resolveLocalFileUrl } from "../mediaAccess";
import { removeUnusedFiles } from "../removeUnusedFiles";
import { storeLocalFile } from "../storeLocalFile";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const BYTES = [255, 216, 255, 224];
let directoryCount = 0;

function changeDocumentDirectory() {
  const directory = new Directory(Paths.cache, `documents-${++directoryCount}`);
  directory.create();
  jest.spyOn(Paths, "document", "get").mockImplementation(() => new Directory(directory.uri));
  return directory;
}

async function storeCameraPhoto(bytes = BYTES) {
  const capture = new File(Paths.cache, "capture.jpg");
  capture.write(new Uint8Array(bytes));
  return storeLocalFile(capture.uri, "image/jpeg").finally(() => capture.delete());
}

async function startEngine(isOnline, backend = {}) {
  const user = {
    profile: buildUser("driver"),
    carrier: buildCarrier(),
    principals: { "principal-1": buildPrincipal() },
  };
  const engine = new SyncEngine({
    storage: AsyncStorage,
    backend,
    mediaStore: createDirectoryMediaStore("driver-1"),
    clock: SYSTEM_CLOCK,
    createId: jest.requireActual("node:crypto").randomUUID,
    checkIsOnline: async () => isOnline,
    getUser: () => user,
    onChange: () => undefined,
  });
  await engine.loadStoredData();
  return engine;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  changeDocumentDirectory();
  useSessionStore.setState({ account: { uid: "driver-1", email: "" } });
});

test("field case Moved storage: a queued photo uploads after the document directory's path changed", async () => {
  const bundle = buildBundle();
  const offlineEngine = await startEngine(false);
  await offlineEngine.receiveBundle(bundle);
  await offlineEngine.saveReport(
    bundle.transport.id,
    buildEventInput("accepted", null, { photos: [await storeCameraPhoto()] }),
  );
  await offlineEngine.stop();
  const oldMediaDirectory = new Directory(Paths.document, "media");
  await oldMediaDirectory.move(changeDocumentDirectory());
  const backend = {
    commitReports: jest.fn(async () => undefined),
    updateAttachment: jest.fn(async () => undefined),
  };

  const engine = await startEngine(true, backend);
  await engine.sender.flushQueue();
  await engine.stop();

  const [[, { upload_state, remote_key }]] = backend.updateAttachment.mock.calls;
  const uploadedFile = new File(await createDirectoryMediaStore("driver-1").get(remote_key));
  expect(upload_state).toBe("uploaded");
  expect([...(await uploadedFile.bytes())]).toEqual(BYTES);
});

test("a data URI is stored as its bytes", async () => {
  const file = await storeLocalFile(
    `data:image/png;base64,${Buffer.from(BYTES).toString("base64")}`,
    "image/png",
  );

  expect(file).toEqual({
    local_uri: expect.stringMatching(/^driver-1\.[^/]+\.png$/),
    mime: "image/png",
    size_bytes: 4,
  });
  expect([...(await localFiles.readBytes(file.local_uri))]).toEqual(BYTES);
});

test("an empty file is refused and leaves nothing behind", async () => {
  await expect(storeCameraPhoto([])).rejects.toThrow("File size 0");

  expect(await localFiles.listFiles()).toEqual([]);
});

test("only a plain name of the user's own file resolves", async () => {
  const { local_uri: localUri } = await storeCameraPhoto();
  expect(await resolveLocalFileUrl(localUri)).toBe(
    `${Paths.document.uri.replace(/\/$/, "")}/media/${localUri}`,
  );
  expect(await resolveLocalFileUrl(`../media/${localUri}`)).toBeNull();

  useSessionStore.setState({ account: { uid: "driver-2", email: "" } });

  expect(await resolveLocalFileUrl(localUri)).toBeNull();
});

test("clean-up keeps recent files, a draft's files and another user's files", async () => {
  const [draftPhoto] = [await storeCameraPhoto(), await storeCameraPhoto()];
  await writeDraft(AsyncStorage, "driver-1", "incident", { photos: [draftPhoto] });
  useSessionStore.setState({ account: { uid: "driver-2", email: "" } });
  const otherUserPhoto = await storeCameraPhoto();

  await removeUnusedFiles(AsyncStorage, localFiles, "driver-1", 0);
  expect(await localFiles.listFiles()).toHaveLength(3);
  await removeUnusedFiles(AsyncStorage, localFiles, "driver-1", Infinity);

  expect((await localFiles.listFiles()).sort()).toEqual([draftPhoto.local_uri, otherUserPhoto.local_uri]);
});
