import type { ComponentType, ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { createLazyComponent } from "../components/createLazyComponent";
import LoadingState from "../components/ui/LoadingState";
import CrashFallback from "./CrashFallback";

export function createLazyScreen(loadScreen: () => Promise<{ default: ComponentType }>): ComponentType {
  const LazyComponent = createLazyComponent(loadScreen, <LoadingState />);
  return function LazyScreen(): ReactElement {
    return (
      <ErrorBoundary FallbackComponent={CrashFallback}>
        <LazyComponent />
      </ErrorBoundary>
    );
  };
}
