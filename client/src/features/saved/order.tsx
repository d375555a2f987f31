import type { SavedPlace } from '@windchill/core/places/place';
import { createContext, type ReactNode, use, useEffect } from 'react';

import { ChosenAtContext } from './chosen-at';
import { mildestFirst } from './mildest-first';
import type { CachedForecast } from '../../state/forecasts/use-cached-forecasts';
import { useNow } from '../../state/use-now';

const ShownInsteadContext = createContext<Map<SavedPlace | undefined, SavedPlace> | null>(null);

/** The place that a stored place's row shows. Rows stay where they are, since moving them could not follow the slider. */
export function useShownPlace(stored: SavedPlace): SavedPlace {
  return use(ShownInsteadContext)?.get(stored) ?? stored;
}

interface OrderProps {
  saved: SavedPlace[];
  /** Empty for the person's own order. */
  rankBy: CachedForecast[];
  onChange: (order: SavedPlace[] | null) => void;
  children: ReactNode;
}

export function Order({ saved, rankBy, onChange, children }: OrderProps): ReactNode {
  const nowMs = useNow();
  const chosenMs = use(ChosenAtContext)?.ms ?? null;
  const forecasts = rankBy.map(({ forecast }) => forecast);
  const order =
    rankBy.length > 0
      ? mildestFirst(forecasts, nowMs, chosenMs).flatMap((index) => saved[index] ?? [])
      : null;
  useEffect(() => onChange(order), [order, onChange]);
  const instead = order && new Map(order.map((place, row) => [saved[row], place]));
  return <ShownInsteadContext value={instead}>{children}</ShownInsteadContext>;
}
