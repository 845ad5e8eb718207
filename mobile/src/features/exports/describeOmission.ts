import { LIMITS } from "@tallyway/domain/limits";
import { i18n } from "../../i18n/i18n";
import type { Omission } from "./exportTypes";

const MEGABYTE = 1024 * 1024;

export function describeOmission({ reference, reason }: Omission): string {
  const value = i18n.t(`exports:omissions.${reason}`, { megabytes: LIMITS.maxArchiveBytes / MEGABYTE });
  return i18n.t("common:labelledValue", { label: reference, value });
}
