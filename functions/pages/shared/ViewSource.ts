import type { View } from "../../src/links/views";
import { Store } from "./Store";

const POLL_TIMEOUT_MS = 20_000;

export interface ViewState<PageView> {
  view: PageView;
  isOffline: boolean;
}

/** Resolves `path` against the link's URL. */
export function getLinkUrl(path: string): string {
  return `${location.pathname}/${path}`;
}

/** Holds the view embedded in the document, and replaces it with each one that the server returns. */
export class ViewSource<PageView extends View> extends Store<ViewState<PageView>> {
  private language: string;
  private requestCount = 0;
  private pendingCount = 0;

  constructor() {
    super({ view: JSON.parse(document.getElementById("view")?.textContent ?? ""), isOffline: false });
    this.language = this.state.view.language;
  }

  /** Returns the status of the response. Rejects when the request should be repeated. */
  async sendRequest(path: string, timeoutMs: number, body?: FormData): Promise<number> {
    const requestIndex = ++this.requestCount;
    const query = new URLSearchParams({ lang: this.language, version: this.state.view.version });
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    this.pendingCount++;
    try {
      const method = body ? "POST" : "GET";
      const response = await fetch(`${getLinkUrl(path)}?${query}`, {
        method,
        body,
        signal: controller.signal,
      });
      const { status } = response;
      if ([200, 409, 410].includes(status)) {
        // A captive portal's page fails here, so it never counts as a delivery.
        const view: PageView = await response.json();
        // A slow poll must not undo the answer to a later request.
        if (body || requestIndex === this.requestCount) this.setState({ view });
      } else if (![204, 413, 415, 422].includes(status)) throw new Error(`${path} returned status ${status}`);
      this.setState({ isOffline: false });
      return status;
    } catch (error) {
      if (requestIndex === this.requestCount) this.setState({ isOffline: true });
      throw error;
    } finally {
      this.pendingCount--;
      clearTimeout(timer);
    }
  }

  private refreshView(): void {
    // `isOffline` reports the failure, and the next poll repeats the request.
    this.sendRequest("view", POLL_TIMEOUT_MS).catch(() => undefined);
  }

  /** The URL keeps the choice across reloads. */
  setLanguage(language: string): void {
    this.language = language;
    history.replaceState(null, "", `?${new URLSearchParams({ lang: language })}`);
    this.refreshView();
  }

  /** Polls while the page is visible and its link is valid. */
  startPolling(intervalMs: number): void {
    const pollView = (): void => {
      if (!document.hidden && this.pendingCount === 0 && this.state.view.content) this.refreshView();
    };
    setInterval(pollView, intervalMs);
    addEventListener("online", pollView);
    document.addEventListener("visibilitychange", pollView);
  }
}
