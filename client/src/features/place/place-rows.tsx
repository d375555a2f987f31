import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import type { ReactNode } from 'react';

import { HeightRow } from './height-row';
import { ListCard } from '../../ui/list';
import { NextUpRows } from '../../weather/routines/next-up';

/** The one card under the credit line. */
export function PlaceRows({ place, view }: { place: Place; view: View }): ReactNode {
  return (
    <ListCard>
      <NextUpRows place={place} view={view} />
      <HeightRow place={place} view={view} />
    </ListCard>
  );
}
