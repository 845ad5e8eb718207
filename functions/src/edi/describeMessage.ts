import type { WebhookBody } from "@tallyway/domain/webhooks/webhookSchemas";

/** Marks an order of a test interchange wherever its reference is shown. */
export const TEST_REFERENCE_PREFIX = "TEST-";

/** A test order can have the id of a production order, whose status it must not change. */
export function isTestMessage(message: WebhookBody): boolean {
  return message.type === "test" || message.reference.startsWith(TEST_REFERENCE_PREFIX);
}

/** Returns the parts of `message` that EDI status messages carry as free text. */
export function listRemarks(message: WebhookBody): string[] {
  const remarks = [
    "note" in message ? message.note : null,
    message.type === "incident" ? message.description : null,
    message.type === "proof_uploaded" ? `Signed by ${message.signer_name}` : null,
    message.type === "proof_uploaded" ? message.remarks : null,
    message.type === "completed" ? `Outcome ${message.outcome}` : null,
    message.qty_changes
      .map(({ line, ordered, actual }) => `${line} ordered ${ordered} actual ${actual}`)
      .join(", "),
  ];
  return remarks.flatMap((remark) => remark || []);
}

export function getEstimatedArrival(message: WebhookBody): string | null {
  if (message.type === "eta_changed") return message.estimated_arrival;
  return message.type === "incident" ? message.new_eta : null;
}
