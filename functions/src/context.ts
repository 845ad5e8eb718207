import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

export interface ServerConfig {
  /** Public address under which each HTTPS function is reachable by its name, without a trailing slash. */
  functionsBaseUrl: string;
  /** Key for signed media URLs. */
  signingSecret: string;
}

export interface TaskOptions {
  /** Tasks with the same id are enqueued once. */
  id?: string;
  delaySeconds?: number;
}

/** Everything that a handler needs from its environment. Handlers take it as their first parameter. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  config: ServerConfig;
  getNow: () => string;
  createId: () => string;
  enqueueTask: (functionName: string, data: Record<string, unknown>, options?: TaskOptions) => Promise<void>;
}

/** Creates the context on first use, because a function module must do no I/O while it loads. */
export type GetContext = () => ServerContext;
