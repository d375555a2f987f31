import { type ComponentProps, type ComponentType, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import type * as Deferred from './deferred';
import { NotLoaded } from './features/shell/not-loaded';
import { createLoader, useLoader } from './state/loader';
import type { Store } from './state/store';
import { useStore } from './state/store-context';

const chunk = createLoader(async () => {
  // The frame that asks for it is painted first, so that the number never waits for this code.
  if (Platform.OS === 'web')
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  return import('./deferred');
});

/** Search has a small chunk of its own: on a weak signal the other takes two of a first visit's seconds. */
const searchChunk = createLoader(() => import('./features/search/search-screen'));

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

export function LazySearch(): ReactNode {
  const store = useStore();
  const code = useLoader(searchChunk);
  useEffect(() => preloadSearchFirst(store), [store]);
  if (code.status === 'loaded') return <code.value.SearchScreen />;
  return <NotLoaded screen failed={code.status === 'failed'} onRetry={searchChunk.load} />;
}

/** Fetches the code of the other screens ahead of need. */
export function preloadChunk(): void {
  searchChunk.load();
  chunk.load();
}

/** For someone with no place yet, what a first search needs gets the link to itself. */
export function preloadSearchFirst({ ports }: Store): void {
  searchChunk.load();
  void ports.places.prefetch().then(chunk.load);
}

/** Waits for the chunk without asking for it. */
export function whenChunkLoaded(): Promise<void> {
  return new Promise((resolve) => chunk.state.subscribe(({ status }) => status === 'loaded' && resolve()));
}
