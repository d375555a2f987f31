import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { AlertReport } from '@windchill/core/forecast/alerts';
import { type Language, LANGUAGES } from '@windchill/core/languages';
import type { Coordinates } from '@windchill/core/places/place';
import { useEffect, useMemo } from 'react';

import { ALERTS } from './resources';
import { useStore } from '../store-context';

const combine = (results: UseQueryResult<AlertReport>[]): AlertReport[] =>
  results.flatMap(({ data }) => data ?? []);

/** The reports that the device has from before a change of language. It never fetches. */
export function useOtherLanguageAlerts({ lat, lon }: Coordinates, own: Language): AlertReport[] {
  const { weather } = useStore();
  const others = useMemo(
    () => LANGUAGES.filter((language) => language !== own).map((language) => ({ lat, lon, language })),
    [lat, lon, own],
  );
  useEffect(() => {
    for (const params of others) void weather.cached(ALERTS, params);
  }, [weather, others]);
  const queries = others.map((params) => ({ ...weather.query(ALERTS, params), enabled: false }));
  return useQueries({ queries, combine });
}
