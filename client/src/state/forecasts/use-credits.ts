import { creditsOf } from '@windchill/core/forecast/credits';
import { partsOf } from '@windchill/core/forecast/merge';
import type { Attribution } from '@windchill/core/forecast/schema';
import { useState } from 'react';

import { ALERTS, FORECAST } from './resources';
import type { WeatherStore } from './weather-store';
import { createLoader, useLoader } from '../loader';
import { useStore } from '../store-context';

async function readCredits(weather: WeatherStore): Promise<Attribution[]> {
  const forecasts = await weather.allCached(FORECAST);
  const reports = await weather.allCached(ALERTS);
  return creditsOf([...forecasts.flatMap(partsOf), ...reports.flatMap(({ alerts }) => alerts)]);
}

/** The credits that the backend sent with the forecasts and alerts on this device. Undefined while reading. */
export function useCredits(): Attribution[] | undefined {
  const { weather } = useStore();
  const [loader] = useState(() => createLoader(() => readCredits(weather)));
  const credits = useLoader(loader);
  return credits.status === 'loaded' ? credits.value : undefined;
}
