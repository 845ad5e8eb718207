import { isDeepStrictEqual } from "node:util";
import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import { CacheUpdater } from "@tallyway/mobile/src/services/cache/CacheUpdater";
import { SYSTEM_CLOCK } from "@tallyway/mobile/src/services/sync/clock";
import { SyncEngine } from "@tallyway/mobile/src/services/sync/SyncEngine";
import { waitForTimeout } from "./virtualTime";

/** Every server change of a transport writes the transport document, so an unchanged one brackets a snapshot. */
async function readConsistentBundle(server, transportId) {
  const transport = await server.readDocument(`transports/${transportId}`);
  const bundle = await server.readBundle(transportId);
  const isConsistent = isDeepStrictEqual(transport, await server.readDocument(`transports/${transportId}`));
  return isConsistent ? bundle : readConsistentBundle(server, transportId);
}

/** One run of the app: the real engine and cache updater, which can be killed between any two steps. */
export class AppProcess {
  isRunning = true;
  remainingStepCount = Infinity;
  bundleListeners = new Map();
  /** Keys that another tab has written, whose storage events have not arrived yet. */
  changedKeys = new Set();

  constructor(device) {
    this.device = device;
    this.userId = device.userId;
    this.exit = new Promise((resolve) => (this.resolveExit = resolve));
  }

  async start() {
    const { device } = this;
    const { backend, mediaStore } = await device.world.connectDevice(device, this.userId);
    await this.readUser();
    this.backend = this.countSteps(backend);
    this.engine = new SyncEngine({
      storage: this.countSteps(this.createStorage()),
      backend: this.backend,
      mediaStore: this.countSteps(mediaStore),
      clock: {
        getTime: () => device.getTime(),
        startTimer: (callback, delayMs) =>
          SYSTEM_CLOCK.startTimer(() => this.isRunning && callback(), delayMs),
      },
      createId: device.world.random.createId,
      checkIsOnline: async () => device.network !== "offline",
      getUser: () => this.user,
      onChange: () => this.updater?.updateListeners(),
    });
    await this.engine.loadStoredData();
    this.updater = new CacheUpdater({
      engine: this.engine,
      userId: this.userId,
      watchList: (listener) => {
        this.listListener = listener;
        return () => undefined;
      },
      watchBundle: (id, listener) => {
        this.bundleListeners.set(id, listener);
        return () => this.bundleListeners.delete(id);
      },
      onStatusChange: (statuses) => (this.statuses = statuses),
    });
    this.updater.startListeners();
    void this.engine.retryFailedItems();
  }

  kill() {
    this.isRunning = false;
    this.resolveExit(null);
  }

  /** Resolves with null when the process is killed first. */
  waitFor(promise) {
    return Promise.race([promise, this.exit]);
  }

  /** Simulates one snapshot of each Firestore listener. */
  async receiveSnapshots() {
    const { server } = this.device.world;
    await this.readUser();
    if (this.user.profile.status !== "active") return;
    this.listListener({
      status: "ready",
      data: await server.listDocuments("transports", { driver_id: this.userId }),
    });
    await this.waitForCache();
    for (const [id, listener] of [...this.bundleListeners]) {
      const bundle = await readConsistentBundle(server, id);
      const isVisible = bundle.transport && canReportOnTransport(this.user.profile, bundle.transport);
      if (this.bundleListeners.get(id) === listener)
        listener(isVisible ? { status: "ready", data: bundle } : { status: "denied" });
    }
    await this.waitForCache();
  }

  async receiveStorageEvents() {
    for (const key of this.changedKeys) {
      this.changedKeys.delete(key);
      await this.waitFor(this.engine.reloadKey(key));
    }
  }

  /** Cache changes are serialized, so an empty one ends after all earlier ones. */
  async waitForCache() {
    await this.waitFor(this.engine.removeBundles(() => false));
    this.updater.updateListeners();
  }

  async readUser() {
    const [profile, carrier, principal] = await Promise.all(
      [`users/${this.userId}`, "carriers/carrier-1", "principals/principal-1"].map(
        this.device.world.server.readDocument,
      ),
    );
    const user = { profile, carrier, principals: { [principal.id]: principal } };
    if (!isDeepStrictEqual(user, this.user)) this.user = user;
  }

  /** Like AsyncStorage, it runs operations in order, each after a delay. */
  createStorage() {
    const { storage, processes, world } = this.device;
    let lastOperation = Promise.resolve();
    const createMethod = (name, isWrite) => (key, value) => {
      const result = lastOperation.then(async () => {
        if (world.random.getFraction() < 0.1) await waitForTimeout(world.random.getInteger(20));
        if (!this.isRunning) return undefined;
        const methodResult = await storage[name](key, value);
        for (const app of isWrite ? processes : []) if (app !== this) app?.changedKeys.add(key);
        return methodResult;
      });
      lastOperation = result.catch(() => undefined);
      return result;
    };
    return {
      getItem: createMethod("getItem", false),
      getAllKeys: createMethod("getAllKeys", false),
      setItem: createMethod("setItem", true),
      removeItem: createMethod("removeItem", true),
    };
  }

  /** A killed process neither starts a step nor learns the result of one. */
  countSteps(methods) {
    const takeStep = () => {
      if (this.remainingStepCount-- <= 0) this.kill();
      return this.isRunning ? undefined : new Promise(() => undefined);
    };
    const entries = Object.entries(methods).map(([name, method]) => [
      name,
      (...parameters) => takeStep() ?? method(...parameters).finally(takeStep),
    ]);
    return Object.fromEntries(entries);
  }
}
