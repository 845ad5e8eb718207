import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import type { TransportQuery } from "../../dispatch/boardQuery";
import ExportSheet from "./ExportSheet";

export default function ExportButton({ transportQuery }: { transportQuery: TransportQuery }): ReactElement {
  const { t } = useTranslation("exports");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" icon="download-outline" label={t("open")} onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet transportQuery={transportQuery} onClose={() => setIsOpen(false)} />}
    </>
  );
}
