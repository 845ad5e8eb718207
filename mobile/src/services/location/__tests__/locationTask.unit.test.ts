import { defineTask } from "expo-task-manager";
import { expect, test, vi } from "vitest";
import { registerLocationTask } from "../locationTask";
import { processFixes } from "../processFixes";

vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));
vi.mock("../../sync/syncActions", () => ({ flushQueue: vi.fn() }));
vi.mock("../backgroundSharing", () => ({ backgroundSharing: null }));
vi.mock("../processFixes", () => ({ processFixes: vi.fn() }));

test("a headless task starts the listeners only while a transport needs fixes", async () => {
  const startListeners = vi.fn();
  registerLocationTask(startListeners);
  const [, executeTask] = defineTask.mock.lastCall;

  processFixes.mockResolvedValue(false);
  await executeTask({ data: null });
  expect(startListeners).not.toHaveBeenCalled();

  processFixes.mockResolvedValue(true);
  await executeTask({ data: null });
  expect(startListeners).toHaveBeenCalledOnce();
});
