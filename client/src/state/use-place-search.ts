import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Language } from '@windchill/core/languages';
import type { Town } from '@windchill/core/places/place';

import { useStore } from './store-context';

const PROGRESS_KEY = ['gazetteer-percent'];

export type SearchState =
  | { kind: 'preparing'; percent: number }
  | { kind: 'failed'; retry(): void }
  | { kind: 'idle' }
  /** `text` is what the towns answer, which trails the field for a moment. */
  | { kind: 'found'; text: string; towns: Town[] };

/** Gets the gazetteer ready, and searches it unless `text` is null. */
export function usePlaceSearch(text: string | null, language: Language): SearchState {
  const { ports, client } = useStore();
  const progress = useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: () => 0,
    initialData: 0,
    staleTime: Infinity,
  });
  const gazetteer = useQuery({
    queryKey: ['gazetteer'],
    queryFn: async () => {
      client.setQueryData(PROGRESS_KEY, 0);
      await ports.places.prepare((fraction) => client.setQueryData(PROGRESS_KEY, Math.floor(fraction * 100)));
      return true;
    },
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
  const found = useQuery({
    queryKey: ['search', text, language],
    queryFn: async () => (text === null ? null : { text, towns: await ports.places.search(text, language) }),
    enabled: gazetteer.isSuccess,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (gazetteer.isError) return { kind: 'failed', retry: () => void gazetteer.refetch() };
  if (gazetteer.isPending) return { kind: 'preparing', percent: progress.data };
  if (found.isError) return { kind: 'failed', retry: () => void found.refetch() };
  return found.data && text !== null ? { kind: 'found', ...found.data } : { kind: 'idle' };
}
