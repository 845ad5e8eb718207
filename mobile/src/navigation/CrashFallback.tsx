import { NavigationContext } from "@react-navigation/native";
import { useContext, type ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import Screen from "../components/Screen";
import ErrorState from "../components/ui/ErrorState";

/** Replaces a screen that threw. The queue lives outside the screen tree and keeps sending. */
export default function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const canGoBack = useContext(NavigationContext)?.canGoBack();
  return (
    <Screen title={t("crash.title")} variant={canGoBack ? "pushed" : "tab"}>
      <ErrorState message={t("crash.message")} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
