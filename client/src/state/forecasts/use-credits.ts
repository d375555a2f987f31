import { useQuery } from '@tanstack/react-query';
import type { AlertReport } from '@windchill/core/forecast/alerts';
import { creditsOf } from '@windchill/core/forecast/credits';
import type { Attribution, Forecast } from '@windchill/core/forecast/schema';
import { LANGUAGES } from '@windchill/core/languages';

import { ANSWERS } from './answer-cache';
import type { Store } from '../store';
import { useStore } from '../store-context';

async function readCredits({ client, ports, user, weather }: Store): Promise<Attribution[]> {
  const stored = user.current().status === 'ready' ? await ports.storage.cache.list().catch(() => []) : [];
  for (const place of new Set(stored.map(({ placeKey }) => placeKey))) {
    await weather.restore([ANSWERS, 'forecast', place]);
    for (const language of LANGUAGES) await weather.restore([ANSWERS, 'alerts', place, language]);
  }
  const forecasts = client.getQueriesData<Forecast>({ queryKey: [ANSWERS, 'forecast'] });
  const reports = client.getQueriesData<AlertReport>({ queryKey: [ANSWERS, 'alerts'] });
  return creditsOf([
    ...forecasts.map(([, forecast]) => forecast),
    ...reports.flatMap(([, report]) => report?.alerts ?? []),
  ]);
}

/** The credits that the backend sent with the forecasts and alerts on this device. Undefined while reading. */
export function useCredits(): Attribution[] | undefined {
  const store = useStore();
  return useQuery({ queryKey: ['credits'], queryFn: () => readCredits(store), gcTime: 0 }).data;
}
