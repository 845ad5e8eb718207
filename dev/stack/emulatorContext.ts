import { randomUUID } from "node:crypto";
import type { ServerContext } from "@tallyway/functions/context";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getFunctionsBaseUrl, LOOPBACK_HOST, PROJECT_ID, type Ports } from "../ports";
import { DEV_SIGNING_SECRET, OFFLINE_ENVIRONMENT } from "./environment";

/** Returns a context that runs server handlers in this process, against the emulators on `ports`. */
export function createEmulatorContext(ports: Ports, projectId = PROJECT_ID): ServerContext {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
  const app = initializeApp({ projectId }, randomUUID());
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    config: {
      functionsBaseUrl: getFunctionsBaseUrl(LOOPBACK_HOST, ports),
      signingSecret: DEV_SIGNING_SECRET,
    },
    getNow: () => new Date().toISOString(),
    createId: randomUUID,
    enqueueTask: (functionName) =>
      Promise.reject(new Error(`Only the Functions emulator can enqueue ${functionName}`)),
  };
}
