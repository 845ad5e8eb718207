import type { Language } from "@tallyway/domain/model/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import ChoiceSheet from "../../../components/ui/ChoiceSheet";
import { getActiveLanguage } from "../../../i18n/i18n";
import { APP_LANGUAGES } from "../../../i18n/languages";
import { selectLanguage } from "../../../store/preferencesStore";

const OPTIONS = APP_LANGUAGES.map(({ code, nativeName }) => ({ value: code, label: nativeName }));

type Props = { isVisible: boolean; onClose: () => void; onSelected?: (language: Language) => void };

export default function LanguageSheet({ onSelected, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();

  function handleChange(language: Language): void {
    selectLanguage(language).then(
      () => onSelected?.(language),
      () => showToast({ tone: "danger", message: t("errors.unreachable") }),
    );
  }

  return (
    <ChoiceSheet
      {...sheetProps}
      title={t("language")}
      options={OPTIONS}
      value={getActiveLanguage()}
      onChange={handleChange}
    />
  );
}
