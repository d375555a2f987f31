import { type View, viewOf } from '@windchill/core/forecast/view';
import type { Site } from '@windchill/core/places/place';
import { useState } from 'react';
import type { Trouble } from '../state/forecasts/trouble';

import { type ForecastState, useCachedForecast, useForecast } from '../state/forecasts/use-forecast';
import { useNow } from '../state/use-now';

/** A refusal can come within a frame, which would look as if nothing had been tried. */
const LEAST_PROGRESS_MS = 600;

export type Weather = Pick<ForecastState, 'fetching' | 'refresh'> &
  (
    | { kind: 'loading'; view?: undefined; trouble?: undefined }
    | { kind: 'unavailable'; view?: undefined; trouble: Trouble }
    /** `trouble` is why the view may not be the latest. */
    | { kind: 'ready'; view: View; trouble: Trouble | null }
  );

/** A place's weather, kept fresh and moving with the clock for as long as it is on screen. */
export function useWeather(site: Site): Weather {
  const nowMs = useNow();
  const { forecast, trouble, ...query } = useForecast(site);
  const [justAsked, setJustAsked] = useState(false);
  const fetching = query.fetching || justAsked;

  function refresh(): ReturnType<Weather['refresh']> {
    setJustAsked(true);
    setTimeout(() => setJustAsked(false), LEAST_PROGRESS_MS);
    return query.refresh();
  }

  if (forecast) return { kind: 'ready', view: viewOf(forecast, nowMs), trouble, fetching, refresh };
  return trouble && !fetching
    ? { kind: 'unavailable', trouble, fetching, refresh }
    : { kind: 'loading', fetching, refresh };
}

/** Follows what the device has for a place, and never fetches. */
export function useStoredView(site: Site): View | undefined {
  const nowMs = useNow();
  const forecast = useCachedForecast(site);
  return forecast && viewOf(forecast, nowMs);
}
