import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/ui/AppText";
import ProgressBar from "../../../components/ui/ProgressBar";

type Props = { doneCount: number; totalCount: number | null };

export default function ExportProgress({ doneCount, totalCount }: Props): ReactElement {
  const { t } = useTranslation("exports");
  const phase = doneCount === totalCount ? "writing" : "loading";
  const text =
    totalCount === null
      ? t("progress.listing")
      : t(`progress.${phase}`, { done: doneCount, total: totalCount });
  return (
    <>
      <AppText>{text}</AppText>
      <ProgressBar progress={totalCount ? doneCount / totalCount : 0} label={text} />
    </>
  );
}
