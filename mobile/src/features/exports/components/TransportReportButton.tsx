import { getReportFileName } from "@tallyway/domain/exports/reportFileNames";
import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import { MIME_TYPES } from "../../../services/files/mimeTypes";
import { shareFile } from "../../../services/files/shareFile";
import { useServerAction } from "../../dispatch/hooks/useServerAction";
import { fetchReport } from "../api";

type Props = { transport: Transport };

export default function TransportReportButton({ transport }: Props): ReactElement {
  const { t } = useTranslation("exports");
  const { runAction, isPending } = useServerAction("toast");
  const saveReport = async (): Promise<void> =>
    shareFile(getReportFileName(transport.reference), await fetchReport(transport.id), MIME_TYPES.pdf);
  return (
    <Button
      variant="secondary"
      icon="document-text-outline"
      label={t("report")}
      isLoading={isPending}
      onPress={() => runAction(saveReport)}
    />
  );
}
