import {
  type QueryClient,
  QueryObserver,
  queryOptions,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import type * as Deferred from './deferred';
import { NotLoaded } from './features/shell/not-loaded';

// A query, not React.lazy: that keeps a failure for good, and holds even loaded code back for 300 ms.
const chunk = queryOptions({
  queryKey: ['deferred'],
  async queryFn() {
    // The frame that asks for it is painted first, so that the number never waits for this code.
    if (Platform.OS === 'web')
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    return import('./deferred');
  },
  staleTime: Infinity,
  structuralSharing: false,
  refetchOnReconnect: true,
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
    return <Loader name={name} quiet={quiet} props={props} />;
  };
}

function Loader({
  name,
  quiet,
  props,
}: {
  name: keyof typeof Deferred;
  quiet: boolean;
  props: object;
}): ReactNode {
  const { data, isError, refetch } = useQuery(chunk);
  if (!data)
    return (
      <NotLoaded screen={name.endsWith('Screen')} failed={isError && !quiet} onRetry={() => void refetch()} />
    );
  const Component = data[name] as ComponentType;
  return <Component {...props} />;
}

/** Gives the function that fetches the chunk ahead of need. */
export function usePreload(): () => void {
  const client = useQueryClient();
  return () => void client.prefetchQuery(chunk);
}

/** Waits for the chunk without asking for it. */
export function whenChunkLoaded(client: QueryClient): Promise<void> {
  return new Promise((resolve) => {
    new QueryObserver(client, { ...chunk, enabled: false }).subscribe(
      ({ isSuccess }) => isSuccess && resolve(),
    );
  });
}
