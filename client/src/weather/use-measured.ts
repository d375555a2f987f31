import { type Measurement, measurementsOf } from '@windchill/core/forecast/measured';
import type { Attribution, Forecast } from '@windchill/core/forecast/schema';
import type { Site } from '@windchill/core/places/place';

import { OBSERVATIONS } from '../state/forecasts/resources';
import { useResource } from '../state/forecasts/use-resource';
import { useNow } from '../state/use-now';

export interface Measured {
  /** Nearest first. Each drops out as its report grows old. */
  stations: Measurement[];
  attribution: Attribution | undefined;
  refresh(): void;
}

/** What the stations near a place measured. It waits for the forecast, which tells the place's height. */
export function useMeasured(site: Site, forecast: Forecast | undefined): Measured {
  const elevationM = site.elevationM ?? forecast?.elevationM;
  const { data, refresh } = useResource(
    OBSERVATIONS,
    { ...site, elevationM },
    { fetch: forecast !== undefined },
  );
  return {
    stations: measurementsOf(data?.stations ?? [], elevationM, useNow()),
    attribution: data?.attribution,
    refresh: () => void (forecast && refresh()),
  };
}
