import { randomUUID } from "node:crypto";
import { getPorts } from "../../dev/ports";
import { createEmulatorContext } from "../../dev/stack/emulatorContext";
import { TEST_PORT_OFFSET } from "../../dev/stack/environment";
import { createServerActions } from "./serverActions";

export const TEST_PORTS = getPorts(TEST_PORT_OFFSET);

/**
 * Returns a server context on an empty project of its own. No trigger fires; enqueued tasks collect in `tasks`.
 * Assign `context.getNow` to control the clock.
 */
export function createTestServer() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const tasks = [];
  const context = {
    ...createEmulatorContext(TEST_PORTS, projectId),
    enqueueTask: async (functionName, data, options) => void tasks.push({ functionName, data, ...options }),
  };
  return { projectId, tasks, ...createServerActions(context) };
}
