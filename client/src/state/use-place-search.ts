import type { Language } from '@windchill/core/languages';
import type { SearchAnswer } from '@windchill/core/places/search-answer';
import { useEffect, useState } from 'react';
import { useStore as useWatched } from 'zustand';

import { useLoader } from './loader';
import type { ListDownload } from './place-list';
import { useStore } from './store-context';

export interface Found extends SearchAnswer {
  /** What the rows answer, which trails the field for a moment. */
  text: string;
  /** Only the large towns were searched, so the lack of a row proves nothing. */
  isPartial: boolean;
}

export interface PlaceSearchState extends ListDownload {
  status: 'loading' | 'ready' | 'failed';
  found?: Found;
  retry(): void;
}

/** Gets the gazetteer ready, and searches as much of it as there is, unless `text` is null. */
export function usePlaceSearch(text: string | null, language: Language): PlaceSearchState {
  const { ports, placeList, user } = useStore();
  const list = useLoader(placeList).status;
  const download = useWatched(placeList.download);
  const [outcome, setOutcome] = useState<Found | 'failed'>();
  const [attempt, setAttempt] = useState(0);
  const isPartial = list !== 'loaded';
  const canSearch = text !== null && (!isPartial || download.percent !== undefined);

  if (text === null && outcome) setOutcome(undefined);

  useEffect(() => {
    if (!canSearch) return;
    let wanted = true;
    const search = isPartial ? ports.places.searchLargeTowns : ports.places.search;
    search(text, language, user.current().data.lastViewed ?? undefined).then(
      (answer) => {
        const rows = answer.rows.filter(({ isGuess }) => !(isPartial && isGuess));
        if (wanted) setOutcome({ ...answer, rows, text, isPartial });
      },
      () => wanted && setOutcome(isPartial ? undefined : 'failed'),
    );
    return () => {
      wanted = false;
    };
  }, [canSearch, isPartial, list, attempt, text, language, ports, user]);

  const hasFailed = list === 'failed' || outcome === 'failed';
  return {
    ...download,
    status: hasFailed ? 'failed' : isPartial || outcome?.isPartial ? 'loading' : 'ready',
    found: outcome === 'failed' ? undefined : outcome,
    retry() {
      if (download.lacksCode) void user.reload();
      placeList.load();
      setAttempt(attempt + 1);
    },
  };
}
