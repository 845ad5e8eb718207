import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";

type ComponentModule = { default: ComponentType };

/**
 * Returns a component that calls `loadModule` when it first mounts. Unlike `React.lazy`, it retries a failed
 * import on the next mount, and it avoids the 300 ms for which Suspense keeps a fallback on screen.
 */
export function createLazyComponent(
  loadModule: () => Promise<ComponentModule>,
  fallback: ReactNode,
): ComponentType {
  let cachedModule: ComponentModule | undefined;
  const loadAndCacheModule = async (): Promise<ComponentModule> => (cachedModule ??= await loadModule());

  return function LazyComponent(): ReactNode {
    const { showBoundary } = useErrorBoundary();
    const [loadedModule, setLoadedModule] = useState(cachedModule);
    useEffect(() => {
      if (!loadedModule) loadAndCacheModule().then(setLoadedModule, showBoundary);
    }, [loadedModule, showBoundary]);
    return loadedModule ? <loadedModule.default /> : fallback;
  };
}
