import { QueueStore } from "@tallyway/mobile/src/services/queue/QueueStore";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { createScenarioArbitrary } from "./support/scenario";
import { simulateScenario } from "./support/simulateScenario";

// Injected faults make the handlers log thousands of expected failures.
vi.mock("firebase-functions/logger", () => ({ warn: () => undefined, error: () => undefined }));

afterEach(() => vi.restoreAllMocks());

const { updateItems, getIndex } = QueueStore.prototype;

function removeItemsAtStage(stage) {
  return async function (items, getFields) {
    await updateItems.call(this, items, getFields);
    const ids = this.listItems().flatMap((item) => (item.stage === stage ? item.report.id : []));
    await this.removeItems(ids);
  };
}

test.each([
  {
    defect: "keeps a saved report only in memory",
    method: "addItem",
    async implementation(item) {
      this.items.set(item.report.id, item);
    },
    expected: /Report \S+ is lost/,
  },
  {
    defect: "forgets a report before its files are uploaded",
    method: "updateItems",
    implementation: removeItemsAtStage("stored"),
    expected: /File \S+ of report \S+ is lost/,
  },
  {
    defect: "drops a refused report",
    method: "updateItems",
    implementation: removeItemsAtStage("refused"),
    expected: /is lost/,
  },
  {
    defect: "gives a retried event a new id",
    method: "updateItems",
    implementation(items, getFields) {
      return updateItems.call(this, items, (item) => {
        const fields = getFields(item);
        const events = item.report.events.map((event) => ({
          ...event,
          id: `${event.id}x`,
          client_id: `${event.id}x`,
        }));
        return fields?.last_error && item.stage === "unsent"
          ? { ...fields, report: { ...item.report, events } }
          : fields;
      });
    },
    expected: /altered or duplicated/,
  },
  {
    defect: "sends the newest report first",
    method: "getIndex",
    implementation() {
      const index = getIndex.call(this);
      return { ...index, unsentItems: index.unsentItems.slice(-1) };
    },
    expected: /out of order/,
  },
])("the simulation fails for a queue that $defect", async ({ method, implementation, expected }) => {
  vi.spyOn(QueueStore.prototype, method).mockImplementation(implementation);
  const property = fc.asyncProperty(createScenarioArbitrary(), async (scenario) => {
    await simulateScenario(scenario);
  });

  const result = await fc.check(property, { numRuns: 300, seed: 1, endOnFailure: true });

  expect(result.errorInstance?.message).toMatch(expected);
});
