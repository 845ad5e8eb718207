import { create } from "zustand";

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  /** Mounted hosts, oldest first. The last one is in the topmost sheet and renders the request. */
  hostIds: string[];
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null, hostIds: [] }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Shows the confirmation dialog. A request that is still open resolves to false. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...options, resolve } }));
}

/** Returns the function that unregisters `hostId`. */
export function registerConfirmationHost(hostId: string): () => void {
  useConfirmationStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useConfirmationStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
