import { randomUUID } from "node:crypto";
import { CALLABLE_FUNCTION_NAME } from "@tallyway/domain/callables/defineCallable";
import { MEDIA_FUNCTION_NAME } from "@tallyway/domain/media/mediaProtocol";
import { createMediaApp } from "@tallyway/functions/media/createMediaApp";
import { readMedia } from "@tallyway/functions/media/mediaFiles";
import { createFunctionEndpoint } from "@tallyway/mobile/src/services/firebase/currentUser";
import { createFirestoreBackend } from "@tallyway/mobile/src/services/firebase/firestoreBackend";
import { createHttpMediaStore } from "@tallyway/mobile/src/services/media/httpMediaStore";
import { initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore, setLogLevel } from "firebase/firestore";
import { onTestFinished } from "vitest";
import { LOOPBACK_HOST } from "../../../dev/ports";
import { loadRules } from "../../support/loadRules";
import { createTestServer, TEST_PORTS } from "../../support/testServer";
import { startFaultyProxy } from "./faultyProxy";
import { waitForTimeout } from "./virtualTime";

/** A scenario's pause shrinks to at most this much real time. */
const MAX_PAUSE_MS = 30;

/** The emulator accepts an unsigned JWT. */
function createIdToken(userId) {
  const parts = [{ alg: "none" }, { sub: userId, user_id: userId }];
  return `${parts.map((part) => Buffer.from(JSON.stringify(part)).toString("base64url")).join(".")}.`;
}

function getTokenUserId(token) {
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url")).sub;
}

/** Routes a request to the callable's handlers, the media function or the Firestore emulator. */
function createForwarder(server) {
  const auth = { verifyIdToken: async (token) => ({ uid: getTokenUserId(token) }) };
  const mediaApp = createMediaApp({ ...server.context, auth });
  return ({ method, url, headers, body }) => {
    if (url.startsWith(`/${MEDIA_FUNCTION_NAME}/`))
      return mediaApp.request(url.slice(MEDIA_FUNCTION_NAME.length + 1), { method, headers, body });
    if (url !== `/${CALLABLE_FUNCTION_NAME}`) {
      const init = { method, body, headers: { authorization: headers.authorization } };
      return fetch(`http://${LOOPBACK_HOST}:${TEST_PORTS.firestore}${url}`, init);
    }
    const { name, input } = JSON.parse(body).data;
    return server.callAs(getTokenUserId(headers.authorization), name, input).then(
      (result) => Response.json({ result }),
      (error) => Response.json({ error }, { status: error.httpErrorCode?.status ?? 500 }),
    );
  };
}

/** A world in which the app's production adapters reach the emulator and the real rules through a faulty proxy. */
export async function createEmulatorWorld(random) {
  const server = createTestServer();
  await loadRules(server.projectId);
  const forwardRequest = createForwarder(server);
  const proxies = [];
  const requestLog = [];
  setLogLevel("silent");
  onTestFinished(() => proxies.forEach((proxy) => proxy.close()));

  async function connectDevice(device, userId) {
    const proxy = await startFaultyProxy((request) => {
      requestLog.push(request);
      return device.chooseOutcome(request);
    }, forwardRequest);
    proxies.push(proxy);
    const firestore = getFirestore(initializeApp({ projectId: server.projectId }, randomUUID()));
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, proxy.port, { mockUserToken: { sub: userId } });
    const tokens = {
      getIdToken: async () => createIdToken(userId),
      getIdTokenResult: async () => ({ issuedAtTime: new Date().toUTCString() }),
    };
    const connection = {
      auth: {
        authStateReady: async () => undefined,
        get currentUser() {
          return device.getSessionUserId() && { uid: device.getSessionUserId(), ...tokens };
        },
      },
      app: firestore.app,
      loadFirestore: async () => firestore,
      firestoreBaseUrl: `http://${LOOPBACK_HOST}:${proxy.port}`,
      functionsBaseUrl: `http://${LOOPBACK_HOST}:${proxy.port}`,
    };
    return {
      backend: createFirestoreBackend(connection, await server.readDocument(`users/${userId}`)),
      mediaStore: createHttpMediaStore({
        endpoint: createFunctionEndpoint(connection, userId),
        readBytes: async (localUri) => device.files.get(localUri) ?? null,
        computeSha256: (bytes) => crypto.subtle.digest("SHA-256", bytes),
      }),
    };
  }

  return {
    random,
    server,
    handlerServer: server,
    tasks: server.tasks,
    requestLog,
    connectDevice,
    readMedia: async (remoteKey) => (await readMedia(server.context, remoteKey))?.bytes,
    advanceTime: async (delayMs) => {
      await waitForTimeout(Math.min(delayMs, MAX_PAUSE_MS));
      if (delayMs > 1000) await Promise.all(proxies.map((proxy) => proxy.waitUntilIdle()));
    },
  };
}
