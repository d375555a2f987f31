import type { ReactNode } from 'react';

import { PlaceScreen } from '../../features/place/place-screen';
import { lazy, preloadChunk, preloadSearchFirst } from '../../lazy';

const parts = { Chart: lazy('HourlyChart'), Share: lazy('ShareReading', { quiet: true }) };

export default function PlaceRoute(): ReactNode {
  return <PlaceScreen parts={parts} onSettled={preloadChunk} onEmpty={preloadSearchFirst} />;
}
