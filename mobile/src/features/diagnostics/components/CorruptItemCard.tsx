import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import DiscardButton from "./DiscardButton";

type Props = { itemId: string };

export default function CorruptItemCard({ itemId }: Props): ReactElement {
  const { t } = useTranslation("sync");
  return (
    <Card edgeTone="danger" accessibilityLabel={t("corrupt.title")}>
      <AppText variant="rowTitle">{t("corrupt.title")}</AppText>
      <AppText variant="small" color="danger">
        {t("corrupt.message")}
      </AppText>
      <DiscardButton itemId={itemId} loss="report" />
    </Card>
  );
}
