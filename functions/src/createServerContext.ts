import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getFunctions } from "firebase-admin/functions";
import { readServerConfig, regionParameter } from "./config";
import type { ServerConfig, ServerContext } from "./context";

/** Uses the default Firebase app. `config` is read on first use, because the operator CLI has and needs none. */
export function createServerContext(): ServerContext {
  let config: ServerConfig | undefined;
  return {
    firestore: getFirestore(),
    auth: getAuth(),
    get config(): ServerConfig {
      return (config ??= readServerConfig());
    },
    getNow: () => new Date().toISOString(),
    createId: randomUUID,
    enqueueTask: (functionName, data, { id, delaySeconds } = {}) =>
      getFunctions()
        .taskQueue(`locations/${regionParameter.value()}/functions/${functionName}`)
        .enqueue(data, { id, scheduleDelaySeconds: delaySeconds }),
  };
}
