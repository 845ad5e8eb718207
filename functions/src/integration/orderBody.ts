import type { Principal } from "@tallyway/domain/model/companies";
import { createValidationProblem, Problem } from "./problems";

/** The body of `POST /v1/transports`. */
export interface OrderBody {
  bytes: Buffer;
  /** The `charset` parameter of the content type. */
  charset: string | undefined;
  /** The `carrier_id` query parameter. */
  carrierId: string | undefined;
  principal: Principal;
}

export function decodeText(bytes: Uint8Array, charset = "utf-8"): string {
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    throw new Problem(
      400,
      `The body cannot be read as ${charset}; name its encoding in the charset parameter of Content-Type`,
    );
  }
}

export function requireCarrierId({ carrierId }: OrderBody): string {
  if (carrierId) return carrierId;
  throw createValidationProblem([
    { field: "carrier_id", message: "This content type needs the query parameter carrier_id" },
  ]);
}
