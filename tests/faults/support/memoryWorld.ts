import { createHash } from "node:crypto";
import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";
import { MISSING_FILE_CODE } from "@tallyway/mobile/src/services/media/mediaStore";
import { createServerActions } from "../../support/serverActions";
import { createMemoryBackend } from "./memoryBackend";
import { createStatusError, MemoryDatabase } from "./MemoryDatabase";
import { createMemoryFirestore } from "./memoryFirestore";
import { waitForTimeout } from "./virtualTime";

function createPendingPromise() {
  return new Promise(() => undefined);
}

async function transmitRequest(random, device, name, request) {
  const outcome = device.chooseOutcome({ name });
  await waitForTimeout(
    outcome === "late_write" ? 60_000 + random.getInteger(240_000) : 20 + random.getInteger(300),
  );
  if (outcome === "no_response") return createPendingPromise();
  if (outcome === "aborted") throw new ServerError("aborted", "Injected contention");
  if (outcome === "offline" || outcome === "unavailable")
    throw new ServerError("unavailable", "Injected outage");
  const response = request();
  await response.catch(() => undefined);
  await waitForTimeout(20 + random.getInteger(300));
  return outcome === "success" ? response : createPendingPromise();
}

/**
 * A world whose database is in memory. Run it in virtual time. `server` reads and writes reliably;
 * `handlerServer` has latency, so that handlers overlap, and fails at `serverFailureRate`.
 */
export function createMemoryWorld(random) {
  const database = new MemoryDatabase();
  const mediaFiles = new Map();
  const world = { random, tasks: [], requestLog: [], serverFailureRate: 0, advanceTime: waitForTimeout };

  const injectFailure = () => {
    if (random.getFraction() < world.serverFailureRate) throw createStatusError("UNAVAILABLE", "injected");
  };
  const runUnreliably = async (operation) => {
    if (random.getFraction() < 0.4) await waitForTimeout(random.getInteger(80));
    injectFailure();
    const result = operation();
    injectFailure();
    return result;
  };
  const createContext = (runOperation) => ({
    firestore: createMemoryFirestore(database, runOperation),
    getNow: () => new Date(Date.now()).toISOString(),
    createId: random.createId,
    enqueueTask: async (_functionName, data) => void world.tasks.push({ data }),
  });
  world.server = createServerActions(createContext());
  world.handlerServer = createServerActions(createContext(runUnreliably));
  world.readMedia = async (remoteKey) => mediaFiles.get(remoteKey);

  world.connectDevice = (device, userId) => {
    const routeMethods = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          (...parameters) => {
            world.requestLog.push({ name, parameters, time: Date.now() });
            if (device.getSessionUserId() !== userId)
              return Promise.reject(new ServerError("unauthenticated", `No session of ${userId}`));
            return transmitRequest(random, device, name, () => method(...parameters));
          },
        ]),
      );
    const uploadFile = async (localUri) => {
      const bytes = device.files.get(localUri);
      if (!bytes) throw new ServerError(MISSING_FILE_CODE, `File ${localUri} is missing`);
      const remoteKey = `${userId}/${createHash("sha256").update(bytes).digest("hex")}`;
      mediaFiles.set(remoteKey, bytes);
      return remoteKey;
    };
    return {
      backend: routeMethods(createMemoryBackend(database, world.handlerServer, userId)),
      mediaStore: routeMethods({ put: uploadFile }),
    };
  };
  return world;
}
