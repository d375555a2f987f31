import type { Coordinates } from '@windchill/core/places/place';

import type { Series } from './series';
import type { Upstream } from '../upstream/guard';

export interface ForecastPoint extends Coordinates {
  /** Without one, the provider takes the height of its own terrain model. */
  elevationM?: number;
}

export interface WeatherProvider extends Upstream {
  /** Whether its terms allow a call for an app that nobody is using. */
  allowsBackground: boolean;
  /** An earlier answer that the provider's terms tell us to reuse. Makes no call. */
  unexpiredSeries?: (point: ForecastPoint) => Promise<Series | undefined>;
  /** Resolves to a series that has passed `checkSeries`. */
  fetchSeries: (point: ForecastPoint, signal: AbortSignal) => Promise<Series>;
}
