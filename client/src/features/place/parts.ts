import type { ComponentType } from 'react';

import type { HourlyChartProps } from '../../ui/chart/hourly-chart';

/** What the route hands in, because it loads later or belongs to another feature. */
export interface PlaceParts {
  Chart: ComponentType<HourlyChartProps>;
}
