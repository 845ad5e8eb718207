import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import useSWR from "swr";
import AppText from "../../../components/ui/AppText";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import MenuRow from "../../../components/ui/MenuRow";
import Notice from "../../../components/ui/Notice";
import RowGroup from "../../../components/ui/RowGroup";
import { useIsOnline } from "../../../store/networkStore";
import { countTransports } from "../../dispatch/api/transportQueries";
import type { TransportQuery } from "../../dispatch/boardQuery";
import { describeServerError } from "../../dispatch/describeServerError";
import { EXPORT_FORMATS, type ExportFormat } from "../exportFormats";

type Props = { transportQuery: TransportQuery; onSelect: (format: ExportFormat) => unknown };

export default function ExportFormatList({ transportQuery, onSelect }: Props): ReactElement {
  const { t } = useTranslation(["exports", "common"]);
  const isOnline = useIsOnline();
  const {
    data: count,
    error,
    mutate,
  } = useSWR(isOnline ? ["exportCount", transportQuery] : null, () => countTransports(transportQuery));
  if (!isOnline)
    return <Notice tone="warning" icon="cloud-offline-outline" message={t("common:errors.offline")} />;
  if (count === undefined)
    return error ? (
      <ErrorState message={describeServerError(error)} onRetry={() => mutate()} />
    ) : (
      <LoadingState />
    );
  if (count === 0) return <EmptyState icon="funnel-outline" message={t("empty")} />;

  const availableFormats = EXPORT_FORMATS.filter(({ maxCount }) => count <= maxCount);
  return (
    <>
      <AppText>{t("matches", { count })}</AppText>
      {availableFormats.length > 0 && (
        <RowGroup>
          {availableFormats.map((format) => (
            <MenuRow
              key={format.extension}
              icon={format.icon}
              label={t(`${format.extension}.label`)}
              description={t(`${format.extension}.description`, { maxCount: format.maxCount })}
              onPress={() => onSelect(format)}
            />
          ))}
        </RowGroup>
      )}
      {EXPORT_FORMATS.filter(({ maxCount }) => count > maxCount).map(({ extension, icon, maxCount }) => (
        <Notice
          key={extension}
          icon={icon}
          title={t(`${extension}.label`)}
          message={t("tooMany.transports", { maxCount })}
        />
      ))}
    </>
  );
}
