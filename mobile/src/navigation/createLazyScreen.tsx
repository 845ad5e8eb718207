import type { ComponentType, ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { createLazyComponent } from "../components/createLazyComponent";
import LoadingState from "../components/ui/LoadingState";
import CrashFallback from "./CrashFallback";
import type { RouteDefinition } from "./routeTypes";

export function createLazyScreen(loadScreen: RouteDefinition["loadScreen"]): ComponentType {
  const LazyComponent = createLazyComponent(loadScreen, <LoadingState />);
  return function LazyScreen(): ReactElement {
    return (
      <ErrorBoundary FallbackComponent={CrashFallback}>
        <LazyComponent />
      </ErrorBoundary>
    );
  };
}
