import { type ComponentType, lazy, type ReactNode, useState } from 'react';

export type LazyPart<Props> = ((props: Props) => ReactNode) & { preload: () => Promise<unknown> };

/** Like `lazy`, which would suspend and flash its fallback even where the code has been preloaded. */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyPart<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded = await load());
  const Lazy = lazy(async () => ({ default: await preload() })) as ComponentType<Props>;

  function Part(props: Props): ReactNode {
    const [Component] = useState(() => loaded ?? Lazy);
    return <Component {...props} />;
  }
  return Object.assign(Part, { preload });
}
