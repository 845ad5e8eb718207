import type { Language } from "@tallyway/domain/model/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ChoiceSheet from "../../../components/ui/ChoiceSheet";
import MenuRow from "../../../components/ui/MenuRow";
import RowGroup from "../../../components/ui/RowGroup";
import { findLanguage } from "../../../i18n/languages";
import { updateOwnProfile } from "../../../services/auth/updateOwnProfile";
import { selectTheme, THEME_PREFERENCES, usePreferencesStore } from "../../../store/preferencesStore";
import LanguageSheet from "../../auth/components/LanguageSheet";

/** The device's preference decides the app's language, so the change also works offline. */
function storeProfileLanguage(language: Language): void {
  updateOwnProfile({ language }).catch(() => undefined);
}

export default function PreferenceRows(): ReactElement {
  const { t, i18n } = useTranslation(["settings", "common"]);
  const theme = usePreferencesStore((state) => state.theme);
  const [openSheet, setOpenSheet] = useState<"language" | "theme" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="language-outline"
          label={t("common:language")}
          value={findLanguage(i18n.language)?.nativeName}
          onPress={() => setOpenSheet("language")}
        />
        <MenuRow
          icon="contrast-outline"
          label={t("theme.title")}
          value={t(`theme.${theme}`)}
          onPress={() => setOpenSheet("theme")}
        />
      </RowGroup>
      <LanguageSheet
        isVisible={openSheet === "language"}
        onClose={closeSheet}
        onSelected={storeProfileLanguage}
      />
      <ChoiceSheet
        isVisible={openSheet === "theme"}
        title={t("theme.title")}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={selectTheme}
        onClose={closeSheet}
      />
    </>
  );
}
