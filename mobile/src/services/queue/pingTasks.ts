import type { PositionPing } from "@tallyway/domain/model/positions";
import { estimateByteCount, runRequest } from "./runRequest";
import { isPermitted, type TaskContext, type TaskSelector } from "./sendTask";

export const POSITION_BACKOFF_KEY = "position";
const PING_BACKOFF_KEY = "pings";

/** A denial is final: the stored position is newer, or the transport no longer takes the user's positions. */
export const selectLatestPositionTask: TaskSelector = ({ pings, backend }, isDue) => {
  const position = pings.getUnsentLatestPosition();
  if (!position || !isDue(POSITION_BACKOFF_KEY)) return null;
  return {
    backoffKeys: [POSITION_BACKOFF_KEY, PING_BACKOFF_KEY],
    items: [],
    run: async (context) => {
      await isPermitted(runRequest(context, () => backend.commitLatestPosition(position)));
      pings.markLatestPositionSent(position);
    },
  };
};

/**
 * A denied chunk has arrived before, is no longer the user's to send, or ends after the transport closed.
 * In the last case its earlier pings are still accepted, so they go one by one up to the first denial.
 */
async function sendPings(context: TaskContext, pings: readonly PositionPing[]): Promise<void> {
  const commitPings = (batch: readonly PositionPing[]): Promise<boolean> =>
    isPermitted(
      runRequest({ ...context, byteCount: estimateByteCount(batch) }, () =>
        context.backend.commitPings(batch),
      ),
    );
  if (await commitPings(pings)) return;
  for (const ping of pings.slice(0, -1)) {
    if (!(await commitPings([ping]))) return;
  }
}

export const selectPingTask: TaskSelector = ({ pings }, isDue) => {
  const chunk = pings.getOldestChunk();
  if (!chunk || !isDue(PING_BACKOFF_KEY)) return null;
  return {
    backoffKeys: [PING_BACKOFF_KEY],
    items: [],
    run: async (context) => {
      await sendPings(context, pings.sealChunk(chunk));
      await pings.removeChunk(chunk);
    },
  };
};
