import { createFileName } from "@tallyway/mobile/src/services/media/fileNames";
import { removeUnusedFiles } from "@tallyway/mobile/src/services/media/removeUnusedFiles";
import { clearStorageArea } from "@tallyway/mobile/src/services/storage/keyValueStorage";
import { AppProcess } from "./AppProcess";
import { MemoryStorage } from "./MemoryStorage";

const LOSSY_OUTCOMES = [
  "success",
  "success",
  "unavailable",
  "aborted",
  "no_response",
  "lost_response",
  "late_write",
];
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

/** A phone or a browser: what outlives the app's processes. A second process is a second tab. */
export class Device {
  storage = new MemoryStorage();
  files = new Map();
  processes = [];
  network = "success";
  clockOffsetMs = 0;
  isSessionExpired = false;

  constructor(world, userId) {
    this.world = world;
    this.userId = userId;
  }

  getTime() {
    return Date.now() + this.clockOffsetMs;
  }

  /** `network` is `lossy`, or the outcome of every request. */
  chooseOutcome() {
    return this.network === "lossy" ? this.world.random.pickItem(LOSSY_OUTCOMES) : this.network;
  }

  getSessionUserId() {
    return this.isSessionExpired ? null : this.userId;
  }

  /** Returns the running process of tab `index`, and starts one if there is none. */
  async openApp(index = 0) {
    if (!this.processes[index]?.isRunning) {
      this.processes[index] = new AppProcess(this);
      await this.processes[index].start();
    }
    return this.processes[index];
  }

  killProcesses() {
    for (const app of this.processes) app?.kill();
  }

  async changeUser(userId) {
    this.killProcesses();
    await clearStorageArea(this.storage, this.userId, "cache");
    await this.removeUnusedFiles();
    this.userId = userId;
    this.isSessionExpired = false;
  }

  /** Stores a file whose bytes are unique. */
  createFile(byteCount = 64) {
    const id = this.world.random.createId();
    const localUri = createFileName(this.userId, this.getTime(), id, "image/jpeg");
    this.files.set(
      localUri,
      Buffer.concat([JPEG_SIGNATURE, Buffer.alloc(byteCount - JPEG_SIGNATURE.length, id)]),
    );
    return { local_uri: localUri, mime: "image/jpeg", size_bytes: byteCount };
  }

  createFix() {
    return { lat: 51.2, lng: 4.4, accuracy_m: 10, recorded_at: new Date(this.getTime()).toISOString() };
  }

  removeUnusedFiles() {
    const files = {
      listFiles: async () => [...this.files.keys()],
      removeFile: async (localUri) => void this.files.delete(localUri),
    };
    return removeUnusedFiles(this.storage, files, this.userId, Infinity);
  }
}
