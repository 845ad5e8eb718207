import type { Transport } from "../model/transports";
import { normalizeReference } from "../transports/searchKeys";

export interface ScanTarget {
  /** Null while the user still has to choose. */
  principalId: string | null;
  /** The open transport that the pages attach to, so that no second transport is created. */
  matchingTransport: Transport | null;
  /** An open transport with the same reference under another principal; possibly the same paper. */
  similarTransport: Transport | null;
}

/** `principalIds` are those with `scan_intake`; `transports` is the user's own list. */
export function resolveScanTarget(
  scan: { reference: string; principal_id: string | null },
  principalIds: readonly string[],
  transports: readonly Transport[],
): ScanTarget {
  const referenceKey = normalizeReference(scan.reference);
  const matches = transports
    .filter((transport) => transport.is_open && transport.reference_key === referenceKey)
    .sort((left, right) => Number(left.duplicate_of !== null) - Number(right.duplicate_of !== null));
  const principalId =
    [
      principalIds.filter((id) => id === scan.principal_id),
      principalIds.filter((id) => matches.some((transport) => transport.principal_id === id)),
      principalIds,
    ].find((ids) => ids.length === 1)?.[0] ?? null;
  const matchingTransport = matches.find((transport) => transport.principal_id === principalId) ?? null;
  return {
    principalId,
    matchingTransport,
    similarTransport: matchingTransport ? null : (matches[0] ?? null),
  };
}
