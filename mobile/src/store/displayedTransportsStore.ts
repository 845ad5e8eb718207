import { create } from "zustand";

/** One entry for each mounted component that shows a transport, so an id can repeat. */
export const useDisplayedTransportsStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Keeps listeners on the transport until the returned function is called. */
export function registerDisplayedTransport(transportId: string): () => void {
  useDisplayedTransportsStore.setState(({ ids }) => ({ ids: [...ids, transportId] }));
  return () =>
    useDisplayedTransportsStore.setState(({ ids }) => {
      const removedIndex = ids.indexOf(transportId);
      return { ids: ids.filter((_, index) => index !== removedIndex) };
    });
}
