import { listDueAttentionItems } from "@tallyway/domain/transports/attention";
import { expect, it } from "vitest";
import { buildBundle } from "../../../../../tests/support/domainFixtures";
import { listUnresolvedItems } from "../boardRows";

it("listUnresolvedItems drops only the items that the prediction resolves", () => {
  const transport = {
    ...buildBundle().transport,
    status: "requested",
    driver_id: "driver-1",
    deviation_count: 1,
  };
  const items = listDueAttentionItems(transport, transport.created_at);

  expect(listUnresolvedItems(items, transport)).toMatchObject([
    { kind: "not_accepted" },
    { kind: "deviations" },
  ]);
  expect(listUnresolvedItems(items, { ...transport, status: "accepted" })).toMatchObject([
    { kind: "deviations" },
  ]);
});
