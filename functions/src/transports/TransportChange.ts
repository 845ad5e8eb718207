import type { Principal } from "@tallyway/domain/model/companies";
import type { TransportCore, TransportState } from "@tallyway/domain/model/transports";
import { reconcileTransport } from "@tallyway/domain/transports/reconcileTransport";
import { buildTransitionPayloads, type WebhookPayload } from "@tallyway/domain/webhooks/webhookPayloads";
import type { Timestamp, WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getLineCollection, getSnapshots } from "../store/collections";
import { appendWebhookMessages } from "../webhooks/appendWebhookMessages";
import { writeChangedTransport } from "./writeTransportState";

/** A unit of work on one transport. It commits atomically, and only if nothing else changed the transport. */
export class TransportChange {
  readonly now: string;
  private currentState: TransportState;
  private pendingBatch: WriteBatch | undefined;
  private readonly payloads: WebhookPayload[] = [];
  private readonly loadedStopIds = new Set<string>();

  constructor(
    readonly context: ServerContext,
    readonly principal: Principal,
    private storedState: TransportState,
    private readonly lastUpdateTime: Timestamp,
  ) {
    this.currentState = storedState;
    this.now = context.getNow();
  }

  /** `state.lines` holds only what `loadLines` has read. */
  get state(): TransportState {
    return this.currentState;
  }

  /** For other documents that must commit together with the transport. */
  get batch(): WriteBatch {
    return (this.pendingBatch ??= this.context.firestore.batch());
  }

  /** Reads the lines of `stopIds`, by default of all stops. */
  async loadLines(stopIds?: readonly (string | null)[]): Promise<void> {
    const stops = this.storedState.stops.filter(
      (stop) => !this.loadedStopIds.has(stop.id) && (stopIds?.includes(stop.id) ?? true),
    );
    const collection = getLineCollection(this.context, this.storedState.transport.id);
    const snapshots = await getSnapshots(
      this.context,
      stops.flatMap((stop) => stop.line_ids).map((id) => collection.doc(id)),
    );
    const lines = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
    const isUnchanged = this.currentState === this.storedState;
    for (const stop of stops) this.loadedStopIds.add(stop.id);
    this.storedState = { ...this.storedState, lines: [...this.storedState.lines, ...lines] };
    this.currentState = isUnchanged
      ? this.storedState
      : { ...this.currentState, lines: [...this.currentState.lines, ...lines] };
  }

  /** Replaces the state with one that the domain has reconciled, and announces a resulting transition. */
  setState(state: TransportState, occurredAt = this.now): void {
    this.addWebhookPayloads(
      buildTransitionPayloads(this.currentState, state, occurredAt, this.context.createId),
    );
    this.currentState = state;
  }

  updateTransport(fields: Partial<TransportCore>): void {
    const { transport, stops } = this.currentState;
    this.setState({
      ...this.currentState,
      transport: reconcileTransport({ ...transport, ...fields }, stops, this.now),
    });
  }

  addWebhookPayloads(payloads: readonly WebhookPayload[]): void {
    this.payloads.push(...payloads);
  }

  async commitWrites(): Promise<void> {
    if (this.currentState === this.storedState && !this.pendingBatch && this.payloads.length === 0) return;
    const { transport } = this.currentState;
    appendWebhookMessages(this.context, this.batch, transport, this.payloads);
    const lastSequenceNumber = transport.last_sequence_number + this.payloads.length;
    const state = {
      ...this.currentState,
      transport: { ...transport, last_sequence_number: lastSequenceNumber },
    };
    writeChangedTransport(this.context, this.batch, this.storedState, state, this.lastUpdateTime);
    await this.batch.commit();
  }
}
