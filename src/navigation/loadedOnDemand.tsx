import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type OnDemand<Props> = ComponentType<Props & { whileLoading?: ReactNode }>;

/**
 * A component whose code is fetched when first shown. Unlike `lazy`, it appears as soon as the code
 * does: React keeps each Suspense fallback up for at least 300 ms.
 */
export function loadedOnDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): OnDemand<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function LoadedOnDemand({ whileLoading, ...props }) {
    const [{ Component, failure }, setOutcome] = useState<{
      Component?: ComponentType<Props>;
      failure?: Error;
    }>({ Component: loaded });
    useEffect(() => {
      if (Component) return;
      load().then(
        arrived => setOutcome({ Component: (loaded = arrived) }),
        (error: Error) => setOutcome({ failure: error }),
      );
    }, [Component]);

    if (failure) throw failure;
    return Component ? <Component {...(props as Props)} /> : whileLoading;
  };
}
