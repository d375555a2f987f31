import { useQuery } from '@tanstack/react-query';
import { languageOf } from '@windchill/core/user/settings';

import type { Store } from './store';
import { useStore } from './store-context';

async function readFirstScreen({ user, weather, ports }: Store): Promise<true> {
  const { lastViewed, settings } = (await user.load()).data;
  if (lastViewed) {
    const alerts = weather.alertsQuery(lastViewed, languageOf(settings.language, ports.device.locale()));
    await Promise.all([weather.cachedForecast(lastViewed), weather.restore(alerts.queryKey)]);
  }
  return true;
}

/** Whether the settings and the last place's stored weather have been read, so that one drawing shows it all. */
export function useStarted(): boolean {
  const store = useStore();
  return useQuery({ queryKey: ['started'], queryFn: () => readFirstScreen(store), staleTime: Infinity })
    .isFetched;
}
