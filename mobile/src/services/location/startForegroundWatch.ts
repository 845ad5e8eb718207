import type { PositionFix } from "@tallyway/domain/model/positions";
import { MAX_STAMP_AGE_MS } from "@tallyway/domain/reports/positionStamp";
import { useLocationStore } from "../../store/locationStore";
import type { LocationSource } from "./locationSource";

const POLL_INTERVAL_MS = 30_000;

/** Passes the fixes of `source` to `onFix` and polls while its watch is silent. Returns the stop function. */
export function startForegroundWatch(source: LocationSource, onFix: (fix: PositionFix) => void): () => void {
  let isStopped = false;
  let lastFixTime = 0;

  const handleFix = (fix: PositionFix): void => {
    lastFixTime = Date.now();
    if (!isStopped) onFix(fix);
  };
  const handleFailure = (): null => {
    if (!isStopped && Date.now() - lastFixTime > MAX_STAMP_AGE_MS)
      useLocationStore.setState({ isFixUnavailable: true });
    return null;
  };

  const watch = source.watchFixes(handleFix).catch(handleFailure);
  const timer = setInterval(() => {
    if (Date.now() - lastFixTime > POLL_INTERVAL_MS / 2)
      source.getCurrentFix().then(handleFix, handleFailure);
  }, POLL_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(timer);
    void watch.then((stopWatch) => stopWatch?.());
  };
}
