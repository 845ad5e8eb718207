import { LIMITS } from "@tallyway/domain/limits";
import type { Principal } from "@tallyway/domain/model/companies";
import { ImportError } from "@tallyway/domain/spreadsheets/importErrors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import SelectField from "../../../components/ui/SelectField";
import { useIsOnline } from "../../../store/networkStore";
import { useProfile } from "../../../store/sessionStore";
import { useImportPlan } from "../hooks/useImportPlan";
import { useImportRun } from "../hooks/useImportRun";
import type { Spreadsheet } from "../pickSpreadsheet";
import ColumnMapping from "./ColumnMapping";
import ImportPreview from "./ImportPreview";
import ImportProgress from "./ImportProgress";
import ImportQuestions from "./ImportQuestions";

type Props = { spreadsheet: Spreadsheet; principal: Principal; onBack: () => void };

export default function ImportReview({ spreadsheet, principal, onBack }: Props): ReactElement {
  const { t } = useTranslation(["imports", "common"]);
  const isOnline = useIsOnline();
  const plan = useImportPlan(spreadsheet, {
    carrierId: useProfile().carrier_id ?? "",
    timeZone: principal.time_zone,
  });
  const { sheet, result } = plan;
  const { orders = [], ignoredColumns = [] } = result instanceof ImportError ? {} : { ...result };
  const requests = orders.flatMap((order) => order.request ?? []);
  const errors = orders.flatMap((order) => order.errors);
  const { run, startRun } = useImportRun(principal.id, requests);
  const otherSheetNames = spreadsheet.sheets.flatMap((other) => (other === sheet ? [] : other.name));
  const heldBackCount = orders.length - requests.length;

  if (run) return <ImportProgress run={run} heldBackCount={heldBackCount} onContinue={startRun} />;
  return (
    <Screen
      title={spreadsheet.fileName}
      subtitle={principal.name}
      onBack={onBack}
      footer={
        <Button
          variant="main"
          icon="cloud-upload-outline"
          label={t("submit", { count: requests.length })}
          isDisabled={requests.length === 0 || !isOnline}
          onPress={startRun}
        />
      }
    >
      {!isOnline && <Notice tone="warning" message={t("common:errors.offline")} />}
      {otherSheetNames.length > 0 && (
        <>
          <SelectField
            label={t("sheet")}
            options={spreadsheet.sheets.map(({ name }) => ({ value: name, label: name }))}
            value={sheet.name}
            onChange={(name) =>
              plan.selectSheet(spreadsheet.sheets.find((other) => other.name === name) ?? sheet)
            }
          />
          <Notice tone="warning" message={t("preview.otherSheets", { names: otherSheetNames.join(", ") })} />
        </>
      )}
      {result instanceof ImportError && (
        <Notice tone="danger" message={t(`errors.${result.code}`, { rows: LIMITS.maxImportRows })} />
      )}
      {ignoredColumns.length > 0 && (
        <Notice tone="warning" message={t("preview.ignoredColumns", { names: ignoredColumns.join(", ") })} />
      )}
      {errors.length > 0 && (
        <Notice tone="danger" message={t("preview.heldBack", { count: heldBackCount })} />
      )}
      <ImportQuestions plan={plan} errors={errors} />
      <ColumnMapping key={sheet.name} plan={plan} />
      <ImportPreview requests={requests} errors={errors} timeZone={principal.time_zone} />
    </Screen>
  );
}
