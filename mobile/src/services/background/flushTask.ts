import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

const FLUSH_TASK_NAME = "tallyway-flush-queue";
/** Android's minimum. Both platforms treat it as a lower bound. */
const INTERVAL_MINUTES = 15;

/** Must run while the entry module loads: the system starts the app without a user interface to run the task. */
export function registerFlushTask(): void {
  defineTask(FLUSH_TASK_NAME, async () => {
    try {
      const { loadEngine } = await import("../sync/activeEngine");
      // The next run can be hours away, so no delay is waited for.
      await (await loadEngine())?.sender.retryNow({ restartsRequest: true });
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Lets the system send the queue while the app is in the background. */
export async function scheduleFlushTask(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(FLUSH_TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
