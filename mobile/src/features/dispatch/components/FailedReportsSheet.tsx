import { acceptFailedReportCallable, dismissFailedReportCallable } from "@tallyway/domain/callables/reports";
import type { FailedReport } from "@tallyway/domain/model/failedReports";
import type { TransportState } from "@tallyway/domain/model/transports";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showToast } from "../../../components/feedback/toast";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import { useSubscription } from "../../../hooks/useSubscription";
import { useTransportBundle } from "../../../hooks/useTransportBundle";
import { useFormat } from "../../../i18n/useFormat";
import { callServer } from "../../../services/firebase/callServer";
import type { WatchListener } from "../../../services/firebase/watch";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { watchTransportFailedReports } from "../api/attentionQueries";
import { useServerAction } from "../hooks/useServerAction";
import ReportContents from "./ReportContents";

const STATUS_TONES = { open: "danger", accepted: "success", dismissed: "neutral" } as const;

function getReportTime({ report, created_at }: FailedReport): string {
  return listReportDocuments(report)[0]?.occurred_at ?? report.attachments[0]?.created_at ?? created_at;
}

function FailedReportCard({
  failedReport,
  state,
}: {
  failedReport: FailedReport;
  state: TransportState | null;
}): ReactNode {
  const { t } = useTranslation(["dispatch", "common"]);
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const { runAction, isPending, errorMessage } = useServerAction("inline");
  const { status } = failedReport;
  // The toast outlasts the sheet, which closes with its attention item.
  const resolveReport = (resolution: "accepted" | "dismissed"): Promise<void> =>
    runAction(async () => {
      const callable = resolution === "accepted" ? acceptFailedReportCallable : dismissFailedReportCallable;
      await callServer(callable, { failed_report_id: failedReport.id });
      showToast({ message: t(`failedReports.done.${resolution}`) });
    });
  return (
    <Card edgeTone={STATUS_TONES[status]}>
      <View style={styles.row}>
        <AppText variant="smallStrong" style={styles.grow}>
          {[failedReport.author_name, formatDateTime(getReportTime(failedReport))]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
        <Badge label={t(`failedReports.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <ReportContents report={failedReport.report} state={state} />
      {status !== "accepted" && (
        <>
          <Notice
            tone={errorMessage ? "danger" : "warning"}
            message={errorMessage ?? t(`common:failureReason.${failedReport.failure_reason}`)}
          />
          <View style={styles.row}>
            {status === "open" && (
              <Button
                variant="secondary"
                label={t("failedReports.dismiss")}
                isDisabled={isPending}
                onPress={() => resolveReport("dismissed")}
              />
            )}
            <Button
              label={t("failedReports.accept")}
              isLoading={isPending}
              style={styles.grow}
              onPress={() => resolveReport("accepted")}
            />
          </View>
        </>
      )}
    </Card>
  );
}

interface Props {
  transportId: string;
  reference: string;
  onClose: () => void;
}

/** The refused reports of one transport, oldest first, which is the order in which they can be accepted. */
export default function FailedReportsSheet({ transportId, reference, onClose }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const carrierId = useProfile().carrier_id;
  const { bundle } = useTransportBundle(transportId);
  const subscribe = useCallback(
    (listener: WatchListener<FailedReport[]>) =>
      watchTransportFailedReports(carrierId, transportId, listener),
    [carrierId, transportId],
  );
  const { data, status, retryLoading } = useSubscription(subscribe);
  const failedReports =
    data && [...data].sort((left, right) => getReportTime(left).localeCompare(getReportTime(right)));
  return (
    <Sheet isVisible title={t("failedReports.title", { reference })} onClose={onClose}>
      <AppText variant="small" color="secondaryText">
        {t("failedReports.explanation")}
      </AppText>
      {!failedReports && (status === "loading" ? <LoadingState /> : <ErrorState onRetry={retryLoading} />)}
      {failedReports?.length === 0 && (
        <EmptyState icon="checkmark-circle-outline" message={t("failedReports.empty")} />
      )}
      {failedReports?.map((failedReport) => (
        <FailedReportCard key={failedReport.id} failedReport={failedReport} state={bundle} />
      ))}
    </Sheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
