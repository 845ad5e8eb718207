import { createMemoryWorld } from "./memoryWorld";
import { createRandom } from "./random";
import { runScenario } from "./runScenario";
import { runInVirtualTime } from "./virtualTime";

/** Runs `scenario` in memory and in virtual time. */
export function simulateScenario(scenario) {
  const random = createRandom(scenario.seed);
  return runInVirtualTime(random, () => runScenario(createMemoryWorld(random), scenario));
}
