import type { Site } from '@windchill/core/places/place';

import type { Series } from './series';
import type { ReportedUse } from '../budget/budget';
import type { Upstream } from '../upstream/guard';

/** Where a provider accounts for its calls. */
export interface Meter {
  /** To be awaited before each call. Throws where the call may not be made. */
  spend: (cost: number) => Promise<void>;
  correct: (use: ReportedUse) => void;
}

export interface WeatherProvider extends Upstream {
  /** Whether its terms allow a call for an app that nobody is using. */
  allowsBackground: boolean;
  /** An earlier answer that the provider's terms tell us to reuse. Makes no call. */
  unexpiredSeries?: (site: Site) => Promise<Series | undefined>;
  /** Resolves to a series that has passed `checkSeries`. */
  fetchSeries: (site: Site, signal: AbortSignal, meter?: Meter) => Promise<Series>;
}
