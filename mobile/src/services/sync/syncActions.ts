import type { PositionFix } from "@tallyway/domain/model/positions";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { PrepareResult } from "@tallyway/domain/reports/prepareReport";
import type { ReportFile, ReportInput } from "@tallyway/domain/reports/reportInput";
import type { ScannedTransport } from "@tallyway/domain/transports/scannedTransport";
import { useSyncStore } from "../../store/syncStore";
import { deferRendering, loadEngine, publishDeferredChange } from "./activeEngine";
import type { SaveOptions, SyncEngine } from "./SyncEngine";

let latestFix: PositionFix | null = null;

/** Sets the fix that new reports are stamped with, if it is accurate and recent enough by then. */
export function setLatestFix(fix: PositionFix | null): void {
  latestFix = fix;
}

export function getLatestFix(): PositionFix | null {
  return latestFix;
}

async function requireEngine(): Promise<SyncEngine> {
  const engine = await loadEngine();
  if (!engine) throw new Error("The session has no active profile");
  return engine;
}

/** A successful result means that the report is in durable storage. Rejects when it cannot be stored. */
export async function saveReport(
  transportId: string,
  input: ReportInput,
  { fix = latestFix, ...options }: SaveOptions = {},
): Promise<PrepareResult> {
  const engine = await requireEngine();
  return deferRendering(() => engine.saveReport(transportId, input, { ...options, fix }));
}

export async function saveScan(scan: ScannedTransport, pages: ReportFile[]): Promise<PrepareResult> {
  return (await requireEngine()).saveScan(scan, pages);
}

/** Resolves once the ping is stored, before it is sent. */
export async function enqueuePing(transportId: string, fix: PositionFix): Promise<void> {
  await (await loadEngine())?.enqueuePing(transportId, fix);
}

/** Resolves when everything that is due has been sent or has failed. */
export async function flushQueue(): Promise<void> {
  await (await loadEngine())?.sender.flushQueue();
}

export async function retryQueue(): Promise<void> {
  await (await loadEngine())?.retryFailedItems();
}

export async function discardQueueItem(id: string): Promise<void> {
  await (await requireEngine()).queue.removeItems([id]);
}

/** Returns the user's assigned transports with the queue applied. It needs no network and no user interface. */
export async function readCachedBundles(): Promise<TransportBundle[]> {
  await loadEngine();
  publishDeferredChange();
  return useSyncStore.getState().assignedBundles;
}

/** Calls `listener` after each change of what `readCachedBundles` returns. */
export function subscribeToAssignedBundles(listener: (bundles: TransportBundle[]) => void): () => void {
  return useSyncStore.subscribe(({ assignedBundles }, previousState) => {
    if (assignedBundles !== previousState.assignedBundles) listener(assignedBundles);
  });
}
