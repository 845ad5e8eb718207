import { STOP_ROWS_BATCH_SIZE } from "@tallyway/domain/exports/exportProtocol";
import { LIMITS } from "@tallyway/domain/limits";
import type { Transport } from "@tallyway/domain/model/transports";
import pMap from "p-map";
import { fetchStopRows } from "./api";
import { ExportLimitError, type ExportContent, type ExportOptions, type Omission } from "./exportTypes";
import { writeWorkbook } from "./writeWorkbook";

const REQUEST_CONCURRENCY = 6;

export async function exportWorkbook(
  transports: Transport[],
  { signal, onProgress }: ExportOptions,
): Promise<ExportContent> {
  const stopCount = transports.reduce((total, transport) => total + transport.stop_count, 0);
  if (stopCount > LIMITS.maxStopsPerWorkbook) throw new ExportLimitError("stops", LIMITS.maxStopsPerWorkbook);

  const batches = Array.from({ length: Math.ceil(transports.length / STOP_ROWS_BATCH_SIZE) }, (_, index) =>
    transports.slice(index * STOP_ROWS_BATCH_SIZE, (index + 1) * STOP_ROWS_BATCH_SIZE).map(({ id }) => id),
  );
  let doneCount = 0;
  const responses = await pMap(
    batches,
    async (transportIds) => {
      const response = await fetchStopRows(transportIds, signal);
      onProgress((doneCount += transportIds.length));
      return response;
    },
    { concurrency: REQUEST_CONCURRENCY },
  );

  const rows = responses.flatMap((response) => response.rows);
  const missingIds = new Set(responses.flatMap((response) => response.missing_transport_ids));
  const omissions = transports
    .filter(({ id }) => missingIds.has(id))
    .map(({ reference }): Omission => ({ reference, reason: "unavailable" }));
  return { bytes: await writeWorkbook(rows, omissions), omissions };
}
