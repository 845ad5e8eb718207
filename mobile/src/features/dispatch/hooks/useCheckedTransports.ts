import type { Transport } from "@tallyway/domain/model/transports";
import { useCallback, useState } from "react";
import type { BoardRowData } from "../boardRows";

export interface CheckedTransports {
  /** The checked transports that are listed and open, so that no action reaches a row that is out of sight. */
  transports: Transport[];
  ids: ReadonlySet<string>;
  areAllChecked: boolean;
  toggleOne: (transportId: string) => void;
  setAll: (isChecked: boolean) => void;
}

export function useCheckedTransports(rows: readonly BoardRowData[]): CheckedTransports {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const openTransports = rows.map((row) => row.transport).filter((transport) => transport.is_open);
  const transports = openTransports.filter((transport) => ids.has(transport.id));
  const toggleOne = useCallback((transportId: string) => {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(transportId)) nextIds.add(transportId);
      return nextIds;
    });
  }, []);
  return {
    transports,
    ids,
    areAllChecked: transports.length > 0 && transports.length === openTransports.length,
    toggleOne,
    setAll: (isChecked) => setIds(new Set(isChecked ? openTransports.map((transport) => transport.id) : [])),
  };
}
