import { mergeOrder, type Order } from "@tallyway/domain/transports/mergeOrder";
import type { FieldError } from "@tallyway/domain/transports/transportRequest";
import { applyLearnedCoordinates } from "./learnedCoordinates";
import type { TransportChange } from "./TransportChange";

/** Merges `order` into the transport of `change`. With any `errors`, the change is left untouched. */
export async function applyOrder(
  change: TransportChange,
  order: Order,
): Promise<{ isChanged: boolean; errors: FieldError[] }> {
  await change.loadLines();
  const result = mergeOrder(change.state, order, change.now, change.context.createId);
  if (!result.ok) return { isChanged: false, errors: result.errors };
  if (result.state === change.state) return { isChanged: false, errors: [] };
  for (const state of await applyLearnedCoordinates(change.context, change.principal, [result.state]))
    change.setState(state);
  return { isChanged: true, errors: [] };
}
