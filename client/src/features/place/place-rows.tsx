import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import type { ReactNode } from 'react';

import { HeightRow } from './height-row';
import { MeasuredRows } from './measured-rows';
import { ListCard } from '../../ui/list';
import { NextUpRows } from '../../weather/routines/next-up';
import type { Measured } from '../../weather/use-measured';

interface PlaceRowsProps {
  place: Place;
  view: View;
  measured: Measured;
}

/** The one card under the credit line. */
export function PlaceRows({ place, view, measured }: PlaceRowsProps): ReactNode {
  return (
    <ListCard>
      <MeasuredRows measured={measured} view={view} />
      <NextUpRows place={place} view={view} />
      <HeightRow place={place} view={view} />
    </ListCard>
  );
}
