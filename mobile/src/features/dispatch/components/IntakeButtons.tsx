import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import Button from "../../../components/ui/Button";
import IconButton from "../../../components/ui/IconButton";
import MenuRow from "../../../components/ui/MenuRow";
import RowGroup from "../../../components/ui/RowGroup";
import Sheet from "../../../components/ui/Sheet";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useIntakeActions } from "../hooks/useIntakeActions";

/** Fits the sidebar, the title, the search field and three buttons with long translations. */
const MIN_TOOLBAR_WINDOW_WIDTH = 1260;

/** New transport, Scan and Import: buttons where they fit, otherwise a menu. */
export default function IntakeButtons(): ReactNode {
  const { t } = useTranslation("dispatch");
  const { navigate } = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const actions = useIntakeActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (actions.length === 0) return null;
  if (width / fontScale >= MIN_TOOLBAR_WINDOW_WIDTH) {
    return [...actions]
      .reverse()
      .map(({ route, icon }) => (
        <Button
          key={route}
          variant={route === "EditTransport" ? "primary" : "secondary"}
          icon={icon}
          label={t(`intake.${route}`)}
          onPress={() => navigate(route)}
        />
      ));
  }
  return (
    <>
      <IconButton variant="filled" icon="add" label={t("intake.title")} onPress={() => setIsMenuOpen(true)} />
      <Sheet isVisible={isMenuOpen} title={t("intake.title")} onClose={() => setIsMenuOpen(false)}>
        <RowGroup>
          {actions.map(({ route, icon }) => (
            <MenuRow
              key={route}
              icon={icon}
              label={t(`intake.${route}`)}
              onPress={() => {
                setIsMenuOpen(false);
                navigate(route);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
