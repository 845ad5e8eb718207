import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { loadEngine } from "../../sync/activeEngine";
import { registerFlushTask, scheduleFlushTask } from "../flushTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock("../../sync/activeEngine", () => ({ loadEngine: jest.fn() }));

registerFlushTask();
const [[taskName, runTask]] = defineTask.mock.calls;

test("the task ends only after the queue was sent", async () => {
  let isSent = false;
  const retryNow = () => new Promise((resolve) => setTimeout(resolve)).then(() => (isSent = true));
  loadEngine.mockResolvedValue({ sender: { retryNow } });

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(isSent).toBe(true);
});

test("the task succeeds without a user and fails when the storage does", async () => {
  loadEngine.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error("Storage is unavailable"));

  expect([await runTask(), await runTask()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});

test("the task is scheduled only where the system allows it", async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);
  await scheduleFlushTask();
  expect(registerTaskAsync).not.toHaveBeenCalled();

  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
  await scheduleFlushTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
