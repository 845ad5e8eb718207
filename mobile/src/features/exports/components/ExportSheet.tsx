import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import type { TransportQuery } from "../../dispatch/boardQuery";
import { useServerAction } from "../../dispatch/hooks/useServerAction";
import { useExportRun } from "../hooks/useExportRun";
import ExportFormatList from "./ExportFormatList";
import ExportProgress from "./ExportProgress";
import ExportSummary from "./ExportSummary";

type Props = { transportQuery: TransportQuery; onClose: () => void };

export default function ExportSheet({ transportQuery, onClose }: Props): ReactElement {
  const { t } = useTranslation(["exports", "common"]);
  const { run, startExport, cancelExport } = useExportRun(transportQuery);
  const saveAction = useServerAction("inline");
  const errorMessage = run.status === "idle" ? run.errorMessage : saveAction.errorMessage;
  const footer =
    run.status === "finished" ? (
      <>
        <Button label={t("common:actions.done")} onPress={onClose} />
        <Button
          variant="text"
          label={t("saveAgain")}
          isLoading={saveAction.isPending}
          onPress={() => saveAction.runAction(run.saveFile)}
        />
      </>
    ) : (
      run.status === "running" && (
        <Button variant="secondary" label={t("common:actions.cancel")} onPress={cancelExport} />
      )
    );

  return (
    <Sheet isVisible title={t("title")} onClose={onClose} footer={footer}>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {run.status === "idle" && <ExportFormatList transportQuery={transportQuery} onSelect={startExport} />}
      {run.status === "running" && <ExportProgress doneCount={run.doneCount} totalCount={run.totalCount} />}
      {run.status === "finished" && <ExportSummary result={run.result} />}
    </Sheet>
  );
}
