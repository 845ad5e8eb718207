import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Line } from "@tallyway/domain/model/stops";
import type { TransportState } from "@tallyway/domain/model/transports";
import { getQuantityFingerprint } from "@tallyway/domain/proof/previewHandover";
import { getCarriedShortage, getStopLines, type CarriedShortage } from "@tallyway/domain/reports/quantities";
import { useMemo } from "react";
import {
  createQuantityEntries,
  parseQuantityEntries,
  type QuantityEntries,
} from "../../reports/quantityEntries";

export interface ProofQuantities extends ReturnType<typeof parseQuantityEntries> {
  lines: Line[];
  shortage: CarriedShortage;
  isEditable: boolean;
  /** The typed entries over those prefilled from `shortage`. */
  entries: QuantityEntries;
  fingerprint: string;
  /** Lines whose final quantity differs from the ordered one. */
  deviationCount: number;
}

export function useProofQuantities(
  state: TransportState,
  flags: LicenceFlags,
  stopId: string,
  typedEntries: QuantityEntries,
): ProofQuantities {
  const lines = useMemo(() => getStopLines(state.lines, stopId), [state.lines, stopId]);
  const shortage = useMemo(() => getCarriedShortage(state, stopId), [state, stopId]);
  const isEditable = flags.deviations;

  return useMemo(() => {
    const entries = isEditable ? { ...createQuantityEntries(shortage), ...typedEntries } : {};
    const parsed = parseQuantityEntries(lines, entries);
    const reasonsByLineId = new Map(lines.map((line) => [line.id, line.deviation_reason]));
    for (const change of parsed.qty_changes) reasonsByLineId.set(change.line_id, change.reason);
    return {
      ...parsed,
      lines,
      shortage,
      isEditable,
      entries,
      fingerprint: getQuantityFingerprint(lines, parsed.qty_changes),
      deviationCount: [...reasonsByLineId.values()].filter(Boolean).length,
    };
  }, [lines, shortage, isEditable, typedEntries]);
}
