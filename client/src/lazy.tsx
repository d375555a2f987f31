import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import type * as Deferred from './deferred';
import { NotLoaded } from './features/shell/not-loaded';
import { createLoader, useLoader } from './state/loader';

const chunk = createLoader(async () => {
  // The frame that asks for it is painted first, so that the number never waits for this code.
  if (Platform.OS === 'web')
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  return import('./deferred');
});

type PropsOf<Name extends keyof typeof Deferred> = ComponentProps<(typeof Deferred)[Name]> & object;

/**
 * A component of the lazy chunk, by its exported name. A name that ends in "Screen" loads as a whole screen.
 * A `quiet` one leaves it to its neighbours to say that the chunk failed.
 */
export function lazy<Name extends keyof typeof Deferred>(
  name: Name,
  { quiet = false } = {},
): ComponentType<PropsOf<Name>> {
  return function Lazy(props): ReactNode {
    return <FromChunk name={name} quiet={quiet} props={props} />;
  };
}

interface FromChunkProps {
  name: keyof typeof Deferred;
  quiet: boolean;
  props: object;
}

function FromChunk({ name, quiet, props }: FromChunkProps): ReactNode {
  const code = useLoader(chunk);
  if (code.status !== 'loaded') {
    const failed = code.status === 'failed' && !quiet;
    return <NotLoaded screen={name.endsWith('Screen')} failed={failed} onRetry={chunk.load} />;
  }
  const Component = code.value[name] as ComponentType;
  return <Component {...props} />;
}

/** Fetches the chunk ahead of need. */
export const preloadChunk: () => void = chunk.load;

/** Waits for the chunk without asking for it. */
export function whenChunkLoaded(): Promise<void> {
  return new Promise((resolve) => chunk.state.subscribe(({ status }) => status === 'loaded' && resolve()));
}
