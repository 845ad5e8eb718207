import type { MessageContent } from "@tallyway/domain/conversation/messages";
import { get, update } from "idb-keyval";
import type { DriverView } from "../../src/links/views";
import { Store } from "../shared/Store";
import type { ViewSource } from "../shared/ViewSource";

const TEXT_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface Answer {
  content: MessageContent;
  /** What the chat shows until the server has the answer. */
  label: string;
  /** Bytes, because Safari's private mode cannot store a Blob. */
  image?: { bytes: ArrayBuffer; type: string };
}

export interface OutboxEntry extends Answer {
  schema_version: 1;
  id: string;
  createdAtMs: number;
  /** The server will never take it. It stays until the driver deletes it. */
  isRefused: boolean;
}

export interface OutboxState {
  entries: OutboxEntry[];
  hasStorageFailed: boolean;
  /** The link had ended, but the dispatchers received its last signature. */
  hasFiledSignature: boolean;
}

/** Sends answers in order, and keeps each in IndexedDB until the server has it. */
export class Outbox extends Store<OutboxState> {
  private readonly storageKey = `outbox:${location.pathname}`;
  private isSending = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly source: ViewSource<DriverView>) {
    super({ entries: [], hasStorageFailed: false, hasFiledSignature: false });
  }

  async restoreEntries(): Promise<void> {
    const storedEntries = (await get<OutboxEntry[]>(this.storageKey).catch(() => undefined)) ?? [];
    const newEntries = this.state.entries.filter(
      ({ id }) => !storedEntries.some((stored) => stored.id === id),
    );
    this.setState({ entries: [...storedEntries, ...newEntries] });
    await this.sendEntries();
  }

  async addAnswer(answer: Answer): Promise<void> {
    const id = crypto.getRandomValues(new Uint32Array(4)).join("-");
    const entry: OutboxEntry = {
      ...answer,
      schema_version: 1,
      id,
      createdAtMs: Date.now(),
      isRefused: false,
    };
    await this.changeEntries((entries) => [...entries, entry]);
    await this.sendEntries();
  }

  removeEntry(id: string): Promise<void> {
    return this.changeEntries((entries) => entries.filter((entry) => entry.id !== id));
  }

  async sendEntries(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      let entry;
      while ((entry = this.state.entries.find(({ isRefused }) => !isRefused))) await this.sendEntry(entry);
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      this.retryTimer = setTimeout(() => void this.sendEntries(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    } finally {
      this.isSending = false;
    }
  }

  private async sendEntry({ id, createdAtMs, content, image }: OutboxEntry): Promise<void> {
    const form = new FormData();
    form.set("message", JSON.stringify({ id, age_ms: Date.now() - createdAtMs, content }));
    if (image) form.set("file", new Blob([image.bytes], { type: image.type }));
    const status = await this.source.sendRequest(
      "messages",
      image ? UPLOAD_TIMEOUT_MS : TEXT_TIMEOUT_MS,
      form,
    );
    if (status !== 200) {
      return this.changeEntries((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, isRefused: true } : entry)),
      );
    }
    if (content.kind === "signature" && !this.source.state.view.content)
      this.setState({ hasFiledSignature: true });
    return this.removeEntry(id);
  }

  /** Applies `getEntries` to the stored list as well, which another tab of the link may have changed. */
  private async changeEntries(getEntries: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    this.setState({ entries: getEntries(this.state.entries) });
    try {
      await update<OutboxEntry[]>(this.storageKey, (entries = []) => getEntries(entries));
    } catch {
      this.setState({ hasStorageFailed: true });
    }
  }
}
