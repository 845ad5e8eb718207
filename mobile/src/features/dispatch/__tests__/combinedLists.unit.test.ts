import { expect, it, vi } from "vitest";
import { combineWatches } from "../../../services/firebase/combineWatches";
import { joinResults } from "../joinResults";

it.each([
  [[[1], [], [2]], { items: [1, 2], hasMore: false }],
  [[[1], [2, 3], [4]], { items: [1, 2, 3], hasMore: true }],
])("joinResults(%j, 2) ends at the first incomplete result", (results, expected) => {
  expect(joinResults(results, 2)).toMatchObject(expected);
});

it("combineWatches reports no partial data, and a failure outlasts the other results", () => {
  const listeners = [];
  const [listener, unsubscribe] = [vi.fn(), vi.fn()];
  const emitData = (index, data) => listeners[index]({ status: "ready", data, isFromCache: false });
  const stopWatching = combineWatches(
    [0, 1],
    (index, inputListener) => {
      listeners[index] = inputListener;
      return unsubscribe;
    },
    listener,
  );

  emitData(1, "second");
  expect(listener).not.toHaveBeenCalled();
  emitData(0, "first");
  expect(listener).toHaveBeenLastCalledWith({
    status: "ready",
    data: ["first", "second"],
    isFromCache: false,
  });
  listeners[1]({ status: "denied" });
  emitData(0, "changed");
  expect(listener).toHaveBeenLastCalledWith({ status: "denied" });
  stopWatching();
  expect(unsubscribe).toHaveBeenCalledTimes(2);
});
