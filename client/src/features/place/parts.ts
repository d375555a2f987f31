import type { Forecast } from '@windchill/core/forecast';
import type { Place } from '@windchill/core/place';
import type { Present } from '@windchill/core/present';
import type { ComponentType } from 'react';

import type { HourlyChartProps } from '../../ui/chart/hourly-chart';

/** What the route hands in, because it loads later or belongs to another feature. */
export interface PlaceParts {
  Chart: ComponentType<HourlyChartProps>;
  Share: ComponentType<{ place: Place; forecast: Forecast; present: Present }>;
}
