import { LIMITS } from "@tallyway/domain/limits";
import { exportArchive } from "./exportArchive";
import { exportWorkbook } from "./exportWorkbook";

export const EXPORT_FORMATS = [
  {
    extension: "xlsx",
    icon: "grid-outline",
    maxCount: LIMITS.maxTransportsPerWorkbook,
    exportTransports: exportWorkbook,
  },
  {
    extension: "zip",
    icon: "documents-outline",
    maxCount: LIMITS.maxPdfsPerArchive,
    exportTransports: exportArchive,
  },
] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
