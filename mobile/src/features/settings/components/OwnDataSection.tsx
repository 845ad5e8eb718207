import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import MenuRow from "../../../components/ui/MenuRow";
import Notice from "../../../components/ui/Notice";
import RowGroup from "../../../components/ui/RowGroup";
import Section from "../../../components/ui/Section";
import { describeAuthError } from "../../auth/describeAuthError";
import { exportOwnData } from "../api";
import DeleteAccountSheet from "./DeleteAccountSheet";

export default function OwnDataSection(): ReactElement {
  const { t } = useTranslation("settings");
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  async function startExport(): Promise<void> {
    setErrorMessage(null);
    setIsExporting(true);
    await exportOwnData().catch((error) => setErrorMessage(describeAuthError(error)));
    setIsExporting(false);
  }

  return (
    <Section title={t("privacy.yourData")}>
      <RowGroup>
        <MenuRow
          icon="download-outline"
          label={t("export.action")}
          description={t(isExporting ? "export.running" : "export.description")}
          isDisabled={isExporting}
          onPress={startExport}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label={t("deletion.action")}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </RowGroup>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {isDeleteSheetOpen && <DeleteAccountSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </Section>
  );
}
