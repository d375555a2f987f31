import type { Present } from '@windchill/core/forecast/present';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Place } from '@windchill/core/places/place';
import type { ComponentType } from 'react';

import type { HourlyChartProps } from '../../weather/chart/hourly-chart';

/** What the route hands in, because it loads later or belongs to another feature. */
export interface PlaceParts {
  Chart: ComponentType<HourlyChartProps>;
  Share: ComponentType<{ place: Place; forecast: Forecast; present: Present }>;
}
