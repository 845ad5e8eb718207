import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import IconButton from "../../../components/ui/IconButton";
import MenuRow from "../../../components/ui/MenuRow";
import RowGroup from "../../../components/ui/RowGroup";
import Sheet from "../../../components/ui/Sheet";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useIsWideLayout } from "../../../theme/useIsWideLayout";
import { useIntakeActions } from "../hooks/useIntakeActions";

/** New transport, Scan and Import: buttons in a wide window, a menu on a phone. */
export default function IntakeButtons(): ReactNode {
  const { t } = useTranslation("dispatch");
  const { navigate } = useAppNavigation();
  const isWide = useIsWideLayout();
  const actions = useIntakeActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (actions.length === 0) return null;
  if (isWide) {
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
