import { request, type Agent } from "node:http";
import type { LookupFunction } from "node:net";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";

const REQUEST_TIMEOUT_MS = 15_000;

export interface WebhookClient {
  /** URL protocols that the client can send to, such as `https:`. */
  protocols: string[];
  /** Resolves with the response status. Follows no redirect and discards the response body. */
  postMessage: (url: string, headers: Record<string, string>, body: string) => Promise<number>;
}

/** `agents` maps each allowed URL protocol to the agent that decides which addresses it may connect to. */
export function createWebhookClient(
  agents: Record<string, Agent>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): WebhookClient {
  return {
    protocols: Object.keys(agents),
    postMessage: (url, headers, body) =>
      new Promise((resolve, reject) => {
        const { protocol } = new URL(url);
        const agent = agents[protocol];
        if (!agent) throw new Error(`Protocol ${protocol} is not allowed`);
        const signal = AbortSignal.timeout(timeoutMs);
        request(url, { method: "POST", agent, headers, signal }, (response) => {
          resolve(response.statusCode ?? 0);
          response.destroy();
        })
          .on("error", (error) =>
            reject(signal.aborted ? new Error(`No response in ${timeoutMs} ms`) : error),
          )
          .end(body);
      }),
  };
}

/** Reaches only public HTTPS addresses. The agent checks the resolved address of every connection. */
export function createPublicWebhookClient(lookup?: LookupFunction): WebhookClient {
  return createWebhookClient({ "https:": new RequestFilteringHttpsAgent({ lookup }) });
}
