import type { SavedPlace } from '@windchill/core/places/place';
import { createContext, type ReactNode, use } from 'react';

import { ChosenAtContext } from './chosen-at';
import { mildestFirst } from './mildest-first';
import type { CachedForecast } from '../../state/forecasts/use-cached-forecasts';
import { useNow } from '../../state/use-now';

const ShownInsteadContext = createContext<Map<SavedPlace | undefined, SavedPlace | undefined> | null>(null);

/** The place that a stored place's row shows. Rows stay where they are, since moving them could not follow the slider. */
export function useShownPlace(stored: SavedPlace): SavedPlace {
  return use(ShownInsteadContext)?.get(stored) ?? stored;
}

interface OrderProps {
  saved: SavedPlace[];
  /** Empty for the person's own order. */
  rankBy: CachedForecast[];
  children: ReactNode;
}

export function Order({ saved, rankBy, children }: OrderProps): ReactNode {
  const nowMs = useNow();
  const chosenMs = use(ChosenAtContext)?.ms ?? null;
  const order = mildestFirst(
    rankBy.map(({ forecast }) => forecast),
    nowMs,
    chosenMs,
  );
  const instead = order.length > 0 ? new Map(order.map((index, row) => [saved[row], saved[index]])) : null;
  return <ShownInsteadContext value={instead}>{children}</ShownInsteadContext>;
}
