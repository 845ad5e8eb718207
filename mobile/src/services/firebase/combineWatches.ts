import type { WatchListener, WatchState } from "./watch";

/** Watches each of `inputs` and reports their data in order, once all have answered. Any failure fails the whole. */
export function combineWatches<Input, Data>(
  inputs: readonly Input[],
  watchInput: (input: Input, listener: WatchListener<Data>) => () => void,
  listener: WatchListener<Data[]>,
): () => void {
  const states = inputs.map((): WatchState<Data> | undefined => undefined);
  const unsubscribers = inputs.map((input, index) =>
    watchInput(input, (nextState) => {
      states[index] = nextState;
      const readyStates = states.filter((state) => state?.status === "ready");
      const failedState = states.find((state) => state !== undefined && state.status !== "ready");
      if (failedState) listener(failedState);
      else if (readyStates.length === states.length) {
        listener({
          status: "ready",
          data: readyStates.map((state) => state.data),
          isFromCache: readyStates.some((state) => state.isFromCache),
        });
      }
    }),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
