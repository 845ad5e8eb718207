import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Notice from "../../../components/ui/Notice";
import { describeOmission } from "../describeOmission";
import type { ExportResult } from "../hooks/useExportRun";

const MAX_LISTED_OMISSIONS = 5;

export default function ExportSummary({ result }: { result: ExportResult }): ReactElement {
  const { t } = useTranslation("exports");
  const { fileName, exportedCount, omissions } = result;
  const lines = omissions.slice(0, MAX_LISTED_OMISSIONS).map(describeOmission);
  if (omissions.length > MAX_LISTED_OMISSIONS) lines.push(t("omissions.more"));
  return (
    <>
      {exportedCount > 0 && (
        <Notice tone="success" title={t("finished", { count: exportedCount })} message={fileName} />
      )}
      {omissions.length > 0 && (
        <Notice
          tone="danger"
          title={t("omissions.title", { count: omissions.length })}
          message={lines.join("\n")}
        />
      )}
      {exportedCount + omissions.length === 0 && <Notice message={t("empty")} />}
    </>
  );
}
