import { LIMITS } from "@tallyway/domain/limits";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import EmptyState from "../../../components/ui/EmptyState";
import HeroCard from "../../../components/ui/HeroCard";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import { useSessionStore } from "../../../store/sessionStore";
import ImportReview from "../components/ImportReview";
import { MAX_FILE_MEGABYTES, pickSpreadsheet, type Spreadsheet } from "../pickSpreadsheet";

export default function ImportTransportsScreen(): ReactElement {
  const { t } = useTranslation(["imports", "common"]);
  const principalsById = useSessionStore((session) => session.principals);
  const principals = Object.values(principalsById).filter(
    ({ licence_flags }) => licence_flags.digital_intake,
  );
  const [principalId, setPrincipalId] = useState<string | null>(null);
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);
  const principal = principals.length === 1 ? principals[0] : principals.find(({ id }) => id === principalId);

  async function chooseFile(): Promise<void> {
    const result = principal ? await pickSpreadsheet(() => setIsReading(true)) : t("principalRequired");
    setIsReading(false);
    setErrorMessage(typeof result === "string" ? result : null);
    setSpreadsheet(typeof result === "string" ? null : result);
  }

  function downloadTemplate(): void {
    import("../saveTemplate")
      .then(({ saveTemplate }) => saveTemplate())
      .catch(() => setErrorMessage(t("common:errors.generic")));
  }

  if (spreadsheet && principal)
    return (
      <ImportReview spreadsheet={spreadsheet} principal={principal} onBack={() => setSpreadsheet(null)} />
    );
  if (principals.length === 0) {
    return (
      <Screen title={t("title")}>
        <EmptyState icon="lock-closed-outline" message={t("notLicensed")} />
      </Screen>
    );
  }
  return (
    <Screen title={t("title")}>
      <HeroCard
        icon="grid-outline"
        title={t("start.title")}
        subtitle={t("start.limits", { rows: LIMITS.maxImportRows, megabytes: MAX_FILE_MEGABYTES })}
      >
        {principals.length > 1 && (
          <ChoiceGroup
            label={t("principal")}
            options={principals.map(({ id, name }) => ({ value: id, label: name }))}
            value={principalId}
            onChange={setPrincipalId}
          />
        )}
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
        <Button
          variant="main"
          icon="folder-open-outline"
          label={t("start.chooseFile")}
          isLoading={isReading}
          onPress={chooseFile}
        />
      </HeroCard>
      <Section title={t("start.layoutTitle")}>
        <AppText color="secondaryText">{t("start.layout")}</AppText>
        <AppText color="secondaryText">{t("start.repeat")}</AppText>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t("start.template")}
          onPress={downloadTemplate}
        />
      </Section>
    </Screen>
  );
}
