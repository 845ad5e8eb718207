import { latestPositionSchema } from "@tallyway/domain/model/positions";
import { onDocumentWritten } from "firebase-functions/firestore";
import type { GetContext } from "../context";
import { processLatestPosition } from "./processLatestPosition";

export function createPositionFunctions(getContext: GetContext): Record<string, unknown> {
  return {
    // No retry: the next position supersedes one that failed.
    handleLatestPositionWritten: onDocumentWritten("latestPositions/{id}", async ({ data }) => {
      const position = latestPositionSchema.safeParse(data?.after.data()).data;
      if (position) await processLatestPosition(getContext(), position);
    }),
  };
}
