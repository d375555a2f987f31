import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Settings } from '@windchill/core/user/settings';

import type { Ports } from '../ports';
import { ANSWERS } from './forecasts/answer-cache';
import { createWeatherStore, type WeatherStore } from './forecasts/weather-store';
import { createPlaceStore, type PlaceStore } from './user/place-store';
import { createUserStore, type UserStore } from './user/user-store';

/** All that the app knows and can do, without React, so that background tasks run the same code as screens. */
export interface Store {
  ports: Ports;
  client: QueryClient;
  user: UserStore;
  places: PlaceStore;
  weather: WeatherStore;
  changeSettings(change: Partial<Settings>): void;
  clearCache(): Promise<boolean>;
}

export function createStore(ports: Ports): Store {
  // Queries run even when the device claims to be offline: many are local, and the claim can be wrong.
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  onlineManager.setEventListener(ports.device.watchOnline);
  focusManager.setEventListener(ports.device.watchForeground);

  const user = createUserStore(client, ports);
  return {
    ports,
    client,
    user,
    places: createPlaceStore(client, ports, user),
    weather: createWeatherStore(client, ports, user),
    changeSettings: (change) =>
      void user.change({ settings: { ...user.current().data.settings, ...change } }),
    async clearCache() {
      const cleared = await user.change({}, { clearCache: true });
      if (cleared) void client.resetQueries({ queryKey: [ANSWERS] });
      return cleared;
    },
  };
}
