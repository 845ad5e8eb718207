import { upsertTransportsCallable } from "@tallyway/domain/callables/transports";
import type { TransportRequest, UpsertResult } from "@tallyway/domain/transports/transportRequest";
import { useState } from "react";
import { callServer } from "../../../services/firebase/callServer";

const REQUESTS_PER_CALL = 100;
const CALL_TIMEOUT_MS = 120_000;

export interface ImportRun {
  status: "running" | "interrupted" | "finished";
  totalCount: number;
  results: UpsertResult[];
}

/** Sends `requests` in portions, for progress. After an interruption, `startRun` continues with the unsent ones. */
export function useImportRun(
  principalId: string,
  requests: TransportRequest[],
): { run: ImportRun | null; startRun: () => Promise<void> } {
  const [run, setRun] = useState<ImportRun | null>(null);

  async function startRun(): Promise<void> {
    const totalCount = requests.length;
    let results = run?.results ?? [];
    try {
      while (results.length < totalCount) {
        setRun({ status: "running", totalCount, results });
        const input = {
          principal_id: principalId,
          requests: requests.slice(results.length, results.length + REQUESTS_PER_CALL),
        };
        results = [
          ...results,
          ...(await callServer(upsertTransportsCallable, input, { timeoutMs: CALL_TIMEOUT_MS })).results,
        ];
      }
      setRun({ status: "finished", totalCount, results });
    } catch {
      setRun({ status: "interrupted", totalCount, results });
    }
  }

  return { run, startRun };
}
