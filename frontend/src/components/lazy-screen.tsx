import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { ErrorState, LoadingState } from './states';

export type LazyScreen<Props> = ComponentType<Props> & { preload(): void };

/**
 * A screen that a browser fetches on first use. Unlike `React.lazy`, it draws at once after `preload`, is not held back
 * by Suspense's delay, and can try again after a failed fetch.
 */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyScreen<Props> {
  let loaded: { Screen: ComponentType<Props> } | null = null;
  const fetchScreen = async (): Promise<typeof loaded> => (loaded ??= { Screen: await load() });

  function Lazy(props: Props): ReactElement {
    const [state, setState] = useState<typeof loaded | 'failed'>(loaded);
    useEffect(() => {
      if (state === null) fetchScreen().then(setState, () => setState('failed'));
    }, [state]);

    if (state === null) return <LoadingState />;
    if (state !== 'failed') return <state.Screen {...props} />;
    return (
      <ErrorState
        title="Couldn’t load this screen"
        message="Check the connection and try again."
        onRetry={() => setState(null)}
      />
    );
  }

  return Object.assign(Lazy, { preload: () => void fetchScreen().catch(() => undefined) });
}
