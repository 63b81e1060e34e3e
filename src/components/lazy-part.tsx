import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

export type LazyPart<Props> = ((props: Props) => ReactNode) & { preload: () => Promise<unknown> };

/**
 * A component whose code is fetched when it is first drawn, with `Waiting` in its place until then.
 * React's own `lazy` would keep that stand-in for at least 300 ms, however soon the code came.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Waiting: ComponentType<Props> = () => null,
): LazyPart<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded = await load());

  function Part(props: Props): ReactNode {
    const [{ Component, error }, setOutcome] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: loaded });
    useEffect(() => {
      if (Component) return;
      preload().then(
        (arrived) => setOutcome({ Component: arrived }),
        (failure: unknown) => setOutcome({ error: failure }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : <Waiting {...props} />;
  }
  return Object.assign(Part, { preload });
}
