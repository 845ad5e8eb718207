import type { PositionPing } from "@tallyway/domain/model/positions";
import { getCommitBackoffKey } from "./reportTasks";
import { estimateByteCount, runRequest } from "./runRequest";
import { isPermitted, type TaskContext, type TaskSelector } from "./sendTask";

export const POSITION_BACKOFF_KEY = "position";
const PING_BACKOFF_KEY = "pings";

/** A denial is final: the stored position is newer, or the transport no longer takes the user's positions. */
export const selectLatestPositionTask: TaskSelector = ({ pings, backend }, isDue) => {
  const position = pings.getUnsentLatestPosition();
  if (!position || ![POSITION_BACKOFF_KEY, getCommitBackoffKey(position.transport_id)].every(isDue))
    return null;
  return {
    backoffKeys: [POSITION_BACKOFF_KEY, PING_BACKOFF_KEY],
    items: [],
    sendRequests: async (context) => {
      await isPermitted(runRequest(context, (signal) => backend.commitLatestPosition(position, signal)));
      pings.markLatestPositionSent(position);
    },
  };
};

/**
 * Of a denied chunk the rules can still accept a prefix (recorded before the transport closed) or a suffix
 * (added after another tab sent the chunk), so its pings go one by one from each end up to the first denial.
 */
async function sendPings(context: TaskContext, pings: readonly PositionPing[]): Promise<void> {
  const commitPings = (batch: readonly PositionPing[]): Promise<boolean> =>
    isPermitted(
      runRequest({ ...context, byteCount: estimateByteCount(batch) }, (signal) =>
        context.backend.commitPings(batch, signal),
      ),
    );
  if ((await commitPings(pings)) || pings.length === 1) return;
  for (const sequence of [pings, [...pings].reverse()]) {
    for (const ping of sequence) {
      if (!(await commitPings([ping]))) break;
    }
  }
}

export const selectPingTask: TaskSelector = ({ pings }, isDue) => {
  const chunk = pings.getOldestChunk();
  // Pings wait for their transport's reports: without them a scanned transport does not exist.
  if (!chunk || ![PING_BACKOFF_KEY, getCommitBackoffKey(chunk.transport_id)].every(isDue)) return null;
  return {
    backoffKeys: [PING_BACKOFF_KEY],
    items: [],
    sendRequests: async (context) => {
      await sendPings(context, pings.sealChunk(chunk));
      await pings.removeChunk(chunk);
    },
  };
};
