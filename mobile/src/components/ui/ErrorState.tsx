import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState";

type Props = { message?: string; onRetry?: () => unknown };

export default function ErrorState({ message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={message ?? t("errors.generic")}
      actionLabel={t("actions.retry")}
      onAction={onRetry}
    />
  );
}
