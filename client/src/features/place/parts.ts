import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import type { ComponentType } from 'react';

import type { HourlyChartProps } from '../../weather/chart/hourly-chart';

/** What the route hands in, because it loads later or belongs to another feature. */
export interface PlaceParts {
  Chart: ComponentType<HourlyChartProps>;
  Share: ComponentType<{ place: Place; view: View }>;
}
