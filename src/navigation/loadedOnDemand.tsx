import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type OnDemand<Props> = ComponentType<Props & { whileLoading?: ReactNode }> & {
  /** Fetches the code now, so that nothing stands in for the component when it is shown. */
  preload?: () => Promise<unknown>;
};

/**
 * A component whose code is fetched when first shown. Unlike `lazy`, it appears as soon as the code
 * does: React keeps each Suspense fallback up for at least 300 ms.
 */
export function loadedOnDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): OnDemand<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded ??= await load());

  function LoadedOnDemand({
    whileLoading,
    ...props
  }: Props & { whileLoading?: ReactNode }): ReactNode {
    const [{ Component, failure }, setOutcome] = useState<{
      Component?: ComponentType<Props>;
      failure?: Error;
    }>({ Component: loaded });
    useEffect(() => {
      if (Component) return;
      preload().then(
        arrived => setOutcome({ Component: arrived }),
        (error: Error) => setOutcome({ failure: error }),
      );
    }, [Component]);

    if (failure) throw failure;
    return Component ? <Component {...(props as Props)} /> : whileLoading;
  }
  return Object.assign(LoadedOnDemand, { preload });
}
